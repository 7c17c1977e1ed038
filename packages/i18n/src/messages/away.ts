import { inThreeLanguages } from "./languages.ts";

export const away = inThreeLanguages({
  en: {
    title: "Away",
    isAway: "{{name}} is away",
    explained:
      "While a child is away, their chores are skipped and their turns pass to the next child at home. Past days count too.",
    add: "Add days away",
  },
  de: {
    title: "Abwesend",
    isAway: "{{name}} ist weg",
    explained:
      "Ist ein Kind weg, fallen seine Aufgaben aus, und das nächste Kind zu Hause ist an der Reihe. Das geht auch rückwirkend.",
    add: "Abwesenheit eintragen",
  },
  da: {
    title: "Bortrejst",
    isAway: "{{name}} er væk",
    explained:
      "Når et barn er væk, springes dets opgaver over, og turen går videre til næste barn hjemme. Det gælder også bagud i tid.",
    add: "Tilføj fravær",
  },
});
