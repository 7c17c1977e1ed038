import { inThreeLanguages } from "./languages.ts";

export const board = inThreeLanguages({
  en: {
    title: "Week board",
  },
  de: {
    title: "Wochenplan",
  },
  da: {
    title: "Ugeplan",
  },
});
