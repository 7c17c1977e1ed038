import { inThreeLanguages } from "./languages.ts";

export const approvals = inThreeLanguages({
  en: {
    title: "Approvals",
    approve: "Approve",
    reject: "Reject",
    reason: "Reason (optional)",
    proposal: "Suggested chore",
    empty: "Nothing is waiting",
  },
  de: {
    title: "Freigaben",
    approve: "Bestätigen",
    reject: "Ablehnen",
    reason: "Grund (optional)",
    proposal: "Vorgeschlagene Aufgabe",
    empty: "Nichts wartet",
  },
  da: {
    title: "Godkendelser",
    approve: "Godkend",
    reject: "Afvis",
    reason: "Grund (valgfri)",
    proposal: "Foreslået opgave",
    empty: "Intet venter",
  },
});
