import { inThreeLanguages } from "./languages.ts";

export const goals = inThreeLanguages({
  en: {
    add: "New goal",
    target: "Target",
    progress: "{{saved}} of {{target}}",
    achieved: "Achieved",
    move: "Move money",
    in: "Put in",
    out: "Take out",
    bought: "Mark bought",
    deleteBody: "Its money goes back to the balance.",
  },
  de: {
    add: "Neues Ziel",
    target: "Zielbetrag",
    progress: "{{saved}} von {{target}}",
    achieved: "Erreicht",
    move: "Geld bewegen",
    in: "Einzahlen",
    out: "Herausnehmen",
    bought: "Gekauft",
    deleteBody: "Das Geld geht zurück ins Guthaben.",
  },
  da: {
    add: "Nyt mål",
    target: "Målbeløb",
    progress: "{{saved}} af {{target}}",
    achieved: "Nået",
    move: "Flyt penge",
    in: "Læg i",
    out: "Tag ud",
    bought: "Markér som købt",
    deleteBody: "Pengene går tilbage til saldoen.",
  },
});
