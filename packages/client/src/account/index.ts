export { Account } from "./account.ts";
export * from "./hooks.ts";
export * from "./join-link.ts";
export type { LeftBehind } from "./left-behind.ts";
export type { Profile } from "./profiles.ts";
export { isOwnMachine } from "./server-address.ts";
export * from "./subscription.ts";
