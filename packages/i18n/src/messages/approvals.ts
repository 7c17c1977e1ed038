import { inThreeLanguages } from "./languages.ts";

export const approvals = inThreeLanguages({ en: {}, de: {}, da: {} });
