import { inThreeLanguages } from "../languages.ts";

export const allowanceErrors = inThreeLanguages({
  en: {
    bad_percent: "Give a whole number from 1 to 100.",
    start_too_early: "The earliest start is {{date}}.",
    month_day_too_late: "Pick a day from 1 to 28.",
    goal_required: "Pick a goal, or make one.",
  },
  de: {
    bad_percent: "Gib eine ganze Zahl von 1 bis 100 an.",
    start_too_early: "Frühester Beginn ist der {{date}}.",
    month_day_too_late: "Wähle einen Tag von 1 bis 28.",
    goal_required: "Wähle ein Ziel oder lege eins an.",
  },
  da: {
    bad_percent: "Skriv et helt tal fra 1 til 100.",
    start_too_early: "Tidligste start er {{date}}.",
    month_day_too_late: "Vælg en dag fra 1 til 28.",
    goal_required: "Vælg et mål, eller opret et.",
  },
});
