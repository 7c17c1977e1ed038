import { inThreeLanguages } from "./languages.ts";

export const overview = inThreeLanguages({ en: {}, de: {}, da: {} });
