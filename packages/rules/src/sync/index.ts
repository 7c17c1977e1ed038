export * from "../time/leap.ts";
export * from "./currency.ts";
export * from "./protocol.ts";
