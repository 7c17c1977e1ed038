export { decimalsOf, isCurrency, largestEntryMinor } from "./currency.ts";
export * from "./typed-amount.ts";
