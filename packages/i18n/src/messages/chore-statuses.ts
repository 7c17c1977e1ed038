import { inThreeLanguages } from "./languages.ts";

export const choreStatuses = inThreeLanguages({
  en: {
    open: "Open",
    done: "Done",
    approved: "Approved",
    rejected: "Rejected",
    missed: "Missed",
    skipped: "Skipped",
  },
  de: {
    open: "Offen",
    done: "Erledigt",
    approved: "Bestätigt",
    rejected: "Abgelehnt",
    missed: "Verpasst",
    skipped: "Ausgelassen",
  },
  da: {
    open: "Åben",
    done: "Udført",
    approved: "Godkendt",
    rejected: "Afvist",
    missed: "Misset",
    skipped: "Sprunget over",
  },
});
