import { inThreeLanguages } from "./languages.ts";

export const paywall = inThreeLanguages({ en: {}, de: {}, da: {} });
