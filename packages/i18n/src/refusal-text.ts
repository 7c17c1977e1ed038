import { decimalsOf, isRefusalCode, type OccurrenceStatus, type Refusal } from "@pocket/rules";

import type { Formats } from "./formats.ts";
import type { Messages } from "./messages/index.ts";
import { translatorFor } from "./translator.ts";

export type NameOf = (memberId: string) => string | undefined;

export function refusalText({ code, details = {} }: Refusal, format: Formats, nameOf: NameOf): string {
  const t = translatorFor(format.locale);
  const shown = (name: string, value: string | number | undefined): string | number | undefined => {
    if (name.endsWith("Minor")) return format.money(Number(value));
    if (name === "date") return format.day(String(value));
    if (name === "status") return t(`terms.statuses.${value as OccurrenceStatus}`).toLowerCase();
    return name === "by" ? nameOf(String(value)) : value;
  };
  const replace = Object.fromEntries(
    Object.entries(details).map(([name, value]) => [name, shown(name, value)]),
  );
  replace.example = format.editableAmount(Math.floor(12.5 * 10 ** decimalsOf(format.currency)));
  // A newer server may send a code that this app does not know.
  const key =
    `errors.${(isRefusalCode(code) ? code : "invalid") satisfies keyof Messages["errors"]}` as "errors.invalid";
  return t(key, { replace, context: (replace.by ? "named" : undefined) as undefined });
}
