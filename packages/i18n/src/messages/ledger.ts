import { inThreeLanguages } from "./languages.ts";

export const ledger = inThreeLanguages({ en: {}, de: {}, da: {} });
