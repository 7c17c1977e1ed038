import { inThreeLanguages } from "./languages.ts";

export const errors = inThreeLanguages({ en: {}, de: {}, da: {} });
