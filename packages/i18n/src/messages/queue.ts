import { inThreeLanguages } from "./languages.ts";

export const queue = inThreeLanguages({
  en: {
    transactions: "Money entry",
    occurrences: "Chore",
    chores: "Chore",
    absences: "Chore",
    goals: "Goal",
    family: "Family and allowance",
  },
  de: {
    transactions: "Buchung",
    occurrences: "Aufgabe",
    chores: "Aufgabe",
    absences: "Aufgabe",
    goals: "Ziel",
    family: "Familie und Taschengeld",
  },
  da: {
    transactions: "Postering",
    occurrences: "Opgave",
    chores: "Opgave",
    absences: "Opgave",
    goals: "Mål",
    family: "Familie og lommepenge",
  },
});
