import { countGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod/mini";

import { LIMITS } from "./limits.ts";
import { isRefusalCode, type Refusal, type RefusalCode, type RefusalDetails } from "./refusal.ts";

/** Makes a failed zod check into the given refusal. */
export function failsWith(
  code: RefusalCode,
  details?: RefusalDetails,
): { error: string; params?: RefusalDetails } {
  return { error: code, params: details };
}

// PostgreSQL stores no NUL, and UTF-8 cannot hold half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
// The longest emoji has 15 code units. Beyond that, marks are being stacked on one letter.
const MOST_UNITS_PER_CHARACTER = 16;

export function text(limit: number): z.ZodMiniString<string> {
  const fits = (value: string): boolean =>
    value.length <= limit ||
    (value.length <= limit * MOST_UNITS_PER_CHARACTER && countGraphemes(value) <= limit);
  return z.string().check(
    z.trim(),
    z.refine((value) => !UNSTORABLE.test(value), failsWith("bad_character")),
    z.refine(fits, failsWith("too_long", { limit })),
  );
}

export function requiredText(limit: number): z.ZodMiniString<string> {
  return text(limit).check(z.minLength(1, failsWith("required")));
}

export const id = z.uuid().check(z.toLowerCase());
export const note = z.nullish(text(LIMITS.noteLength));
export const weekday = z.int().check(z.gte(1), z.lte(7));
export const month = z.string().check(z.regex(/^20\d\d-(0[1-9]|1[0-2])$/, failsWith("bad_date")));
export const day = z.iso.date(failsWith("bad_date")).check(z.startsWith("20", failsWith("bad_date")));

export const dayRange = z
  .object({ from: day, until: day })
  .check(z.refine(({ from, until }) => from <= until, { ...failsWith("end_before_start"), path: ["until"] }));

/** Minor units. The upper limit depends on the currency, so rules check it. */
export const signedAmount = z.int().check(z.refine((value) => value !== 0, failsWith("amount_zero")));
export const positiveAmount = z.int().check(z.gt(0, failsWith("amount_zero")));
export const amountOrZero = z.int().check(z.gte(0, failsWith("amount_sign")));

export type Checked<T> = { ok: true; value: T } | { ok: false; refusals: [Refusal, ...Refusal[]] };

function toRefusal(issue: z.core.$ZodIssue): Refusal {
  const fallback = issue.input === undefined ? "required" : "invalid";
  return {
    code: isRefusalCode(issue.message) ? issue.message : fallback,
    field: issue.path.join(".") || undefined,
    details: issue.code === "custom" ? issue.params : undefined,
  };
}

/** The one place where input is read, for forms, the queue and the server alike. */
export function checkInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = z.safeParse(schema, input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  return { ok: false, refusals: result.error.issues.map(toRefusal) as [Refusal, ...Refusal[]] };
}

/** In an edit, a field that is left out keeps its value, and null or an empty text clears it. */
export function edited<T>(given: T | null | undefined, current: T | undefined): T | undefined {
  if (given === undefined) return current;
  return given === null || given === "" ? undefined : given;
}
