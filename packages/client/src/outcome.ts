import type { Checked, Refusal } from "@pocket/rules";

/** A value, or the reasons why there is none. */
export type Outcome<T = void> = Checked<T>;
export type Failure = Extract<Outcome, { ok: false }>;

export const DONE: Outcome = { ok: true, value: undefined };

export function failure(refusal: Refusal): Failure {
  return { ok: false, refusals: [refusal] };
}
