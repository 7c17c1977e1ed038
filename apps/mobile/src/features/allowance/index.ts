export { AllowanceSummary } from "./AllowanceSummary.tsx";
export { HeldPaydays } from "./held/HeldPaydays.tsx";
export { ALLOWANCE_NEWS_WORDS } from "./news-words.ts";
export { PaydayLine } from "./PaydayLine.tsx";
export { regularAmount, regularName } from "./regulars/regular-words.ts";
export { ALLOWANCE_WRITE_WORDS } from "./write-words.ts";
