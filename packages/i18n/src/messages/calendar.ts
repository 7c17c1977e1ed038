import { inThreeLanguages } from "./languages.ts";

export const calendar = inThreeLanguages({
  en: {
    previous: "Previous month",
    next: "Next month",
    nothing: "No chores on this day.",
  },
  de: {
    previous: "Voriger Monat",
    next: "Nächster Monat",
    nothing: "Keine Aufgaben an diesem Tag.",
  },
  da: {
    previous: "Forrige måned",
    next: "Næste måned",
    nothing: "Ingen opgaver denne dag.",
  },
});
