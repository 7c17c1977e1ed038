import { inThreeLanguages } from "./languages.ts";

export const calendar = inThreeLanguages({ en: {}, de: {}, da: {} });
