import { inThreeLanguages } from "./languages.ts";

export const allowance = inThreeLanguages({ en: {}, de: {}, da: {} });
