import { inThreeLanguages } from "./languages.ts";

export const choreStatuses = inThreeLanguages({
  en: {
    open: "To do",
    done: "Done",
    approved: "Approved",
    rejected: "Not yet",
    missed: "Missed",
    skipped: "Skipped",
  },
  de: {
    open: "Zu tun",
    done: "Erledigt",
    approved: "Bestätigt",
    rejected: "Noch nicht",
    missed: "Verpasst",
    skipped: "Fällt aus",
  },
  da: {
    open: "Skal laves",
    done: "Færdig",
    approved: "Godkendt",
    rejected: "Ikke endnu",
    missed: "Ikke nået",
    skipped: "Sprunget over",
  },
});
