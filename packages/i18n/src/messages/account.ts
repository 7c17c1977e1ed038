import { inThreeLanguages } from "./languages.ts";

export const account = inThreeLanguages({ en: {}, de: {}, da: {} });
