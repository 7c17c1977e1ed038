import { ALLOWANCE_REFUSALS } from "../refusals/allowance.ts";
import { CHORE_REFUSALS } from "../refusals/chores.ts";
import { FAMILY_REFUSALS } from "../refusals/family.ts";
import { GENERAL_REFUSALS } from "../refusals/general.ts";
import { LEDGER_REFUSALS } from "../refusals/ledger.ts";
import { SYNC_REFUSALS } from "../refusals/sync.ts";

/**
 * Every way in which a request is refused: its HTTP status, and a message whose blanks `details` fills.
 * Those with status 400 a device gives by itself.
 */
const REFUSALS = {
  ...ALLOWANCE_REFUSALS,
  ...CHORE_REFUSALS,
  ...FAMILY_REFUSALS,
  ...GENERAL_REFUSALS,
  ...LEDGER_REFUSALS,
  ...SYNC_REFUSALS,
};

export type RefusalCode = keyof typeof REFUSALS;
export const REFUSAL_CODES = Object.keys(REFUSALS) as RefusalCode[];

/** Names that end in `Minor` are amounts, `date` is a day, and `by` is a member's id. */
export type RefusalDetails = Record<string, string | number | undefined>;

export interface Refusal {
  code: RefusalCode;
  /** The input field at fault, as a dotted path. */
  field?: string;
  details?: RefusalDetails;
  /** What was asked for holds already, or someone was quicker. Nothing is lost, so it is no error to show. */
  alreadySo?: true;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusalMessage(refusal));
    this.refusal = refusal;
  }
}

export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, details });
}

export function alreadySo(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, details, alreadySo: true });
}

export function refuseField(field: string, code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, field, details });
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === "string" && Object.hasOwn(REFUSALS, code);
}

export function refusalStatus(code: RefusalCode): number {
  return REFUSALS[code][0];
}

/** For people who call the API. The app translates by code. */
export function refusalMessage({ code, field, details }: Refusal): string {
  const text = REFUSALS[code][1].replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name]));
  return field ? `${field}: ${text}` : text;
}
