import * as children from "./child-commands.ts";
import * as family from "./family-commands.ts";

export const FAMILY_COMMANDS = { ...family, ...children };

export { codeFor, drawJoinCode, endCode, groupedCode, liveCode, WRONG_PINS_A_CODE } from "./codes.ts";
export { ACCOUNT_INPUTS, type AccountInput, pin } from "./fields.ts";
export { admitCoparent, foundFamily } from "./founding.ts";
export * from "./names.ts";
export * from "./pin.ts";
export type * from "./replies.ts";
export * from "./trial.ts";
