import { inThreeLanguages } from "./languages.ts";

export const chores = inThreeLanguages({ en: {}, de: {}, da: {} });
