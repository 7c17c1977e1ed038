import { inThreeLanguages } from "./languages.ts";

export const settings = inThreeLanguages({ en: {}, de: {}, da: {} });
