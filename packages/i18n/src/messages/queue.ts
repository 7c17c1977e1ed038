import { inThreeLanguages } from "./languages.ts";

export const queue = inThreeLanguages({ en: {}, de: {}, da: {} });
