export * from "./colors.ts";
export * from "./measures.ts";
export * from "./tailwind.ts";
export * from "./type.ts";
export * from "./piggy-bank.ts";
export * from "./element-rules.ts";
