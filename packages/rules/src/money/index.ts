export { decimalsOf, largestEntryMinor } from "./currency.ts";
export * from "./typed-amount.ts";
