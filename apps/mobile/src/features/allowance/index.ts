export { PaydayLine } from "./PaydayLine.tsx";
export { paydayWords } from "./payday-words.ts";
export { ALLOWANCE_NEWS_WORDS } from "./news-words.ts";
export { ALLOWANCE_WRITE_WORDS } from "./write-words.ts";
