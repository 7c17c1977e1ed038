export * from "./leap.ts";
export * from "./currency.ts";
export * from "./protocol.ts";
