import { inThreeLanguages } from "./languages.ts";

export const news = inThreeLanguages({ en: {}, de: {}, da: {} });
