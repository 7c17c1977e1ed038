import * as z from "zod/mini";

import { failsWith, id, requiredText, text } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { isCurrency } from "../money/currency.ts";
import { joinCode } from "./codes.ts";
import { LOCALES } from "../records/family.ts";
import { plainTyping } from "../core/typing.ts";

export const displayName = requiredText(LIMITS.nameLength);
export const color = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));
export const locale = z.enum(LOCALES);
export const currency = z
  .string()
  .check(z.trim(), z.toUpperCase(), z.refine(isCurrency, failsWith("bad_currency")));
/** Only the server knows the zones, and it checks the name. */
export const timeZone = z.string().check(
  z.trim(),
  z.overwrite((typed: string) =>
    plainTyping(typed).normalize("NFD").replace(/\p{M}/gu, "").replace(/\s+/g, "_"),
  ),
  z.regex(/^[A-Za-z][\w+/-]{0,63}$/, failsWith("bad_time_zone")),
);

const email = text(254).check(z.toLowerCase(), z.regex(z.regexes.unicodeEmail, failsWith("bad_email")));

const password = z.string().check(
  z.minLength(1, failsWith("required")),
  z.refine(
    ({ length }) => length <= LIMITS.passwordMaxLength,
    failsWith("too_long", { limit: LIMITS.passwordMaxLength }),
  ),
);

const newPassword = password.check(
  z.refine(
    ({ length }) => length >= LIMITS.passwordMinLength,
    failsWith("password_short", { limit: LIMITS.passwordMinLength }),
  ),
);

export const pin = z.string().check(
  z.overwrite((typed: string) => plainTyping(typed).replace(/\s/g, "")),
  z.regex(/^\d{4}$/, failsWith("bad_pin")),
);

/** What the device sends in place of the PIN. The server treats it as the secret. */
const pinHash = requiredText(200);

/** The inputs of the calls that come before, or stand outside, a family's commands. */
export const ACCOUNT_INPUTS = {
  emailAuth: z.discriminatedUnion("mode", [
    z.object({
      mode: z.literal("signUp"),
      email,
      password: newPassword,
      displayName: z.nullish(text(LIMITS.nameLength)),
      /** An invitation, with which the new account joins its family at once. */
      code: z.optional(joinCode),
      locale: z.optional(locale),
    }),
    z.object({ mode: z.literal("signIn"), email, password }),
  ]),
  joinAsChild: z.object({ code: joinCode, pinHash, locale: z.optional(locale) }),
  lookUpCode: z.object({ code: joinCode }),
  createFamily: z.object({ id, name: displayName, currency, locale, timeZone }),
  joinAsCoparent: z.object({ code: joinCode, locale: z.optional(locale) }),
  askForReset: z.object({ email, locale: z.optional(locale) }),
  resetPassword: z.object({ email, code: joinCode, password: newPassword }),
  changePassword: z.object({ currentPassword: password, password: newPassword }),
  changeEmail: z.object({ currentPassword: password, email }),
};

export type AccountInput<Name extends keyof typeof ACCOUNT_INPUTS> = z.output<(typeof ACCOUNT_INPUTS)[Name]>;
