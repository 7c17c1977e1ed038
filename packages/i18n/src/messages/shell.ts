import { inThreeLanguages } from "./languages.ts";

export const shell = inThreeLanguages({ en: {}, de: {}, da: {} });
