export { PaydayLine } from "./PaydayLine.tsx";
export { paydayWords } from "./payday-words.ts";
