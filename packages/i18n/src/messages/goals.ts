import { inThreeLanguages } from "./languages.ts";

export const goals = inThreeLanguages({ en: {}, de: {}, da: {} });
