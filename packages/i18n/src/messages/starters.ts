import { inThreeLanguages } from "./languages.ts";

export const starters = inThreeLanguages({
  en: {
    title: "Chore ideas",
  },
  de: {
    title: "Aufgaben-Ideen",
  },
  da: {
    title: "Idéer til opgaver",
  },
});
