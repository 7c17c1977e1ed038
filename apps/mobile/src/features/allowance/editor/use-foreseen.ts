import { usePreview } from "@pocket/client";
import { type Allowance, allowanceId, type CommandInput, editBetween, type Payday } from "@pocket/rules";

import { ifReadable } from "../typed-numbers.ts";
import { allowanceFields, type AllowanceValues, type Edited } from "./allowance-values.ts";

type AllowanceWrite =
  | { name: "setAllowance"; input: CommandInput<"setAllowance"> }
  | { name: "editAllowance"; input: CommandInput<"editAllowance"> };

/** What saving sends: a new allowance whole, and otherwise only what was changed. */
export function allowanceWrite(
  childId: string,
  { values, seen }: { values: AllowanceValues; seen: AllowanceValues },
  edited: Edited,
): AllowanceWrite {
  const fields = allowanceFields(values, edited);
  // An amount that was seen empty was typed before there was an allowance.
  if (edited.current && seen.amountMinor)
    return {
      name: "editAllowance",
      input: { childId, ...editBetween(allowanceFields(seen, edited), fields) },
    };
  const expect = { revision: edited.current?.revision ?? null };
  return { name: "setAllowance", input: { childId, ...fields, startDate: values.startDate, expect } };
}

export interface Foreseen {
  allowance: Allowance;
  paidNow: Pick<Payday, "date" | "amountMinor">[];
}

/** What saving these values would lead to, by the real rule. Nothing, if they would be refused. */
export function useForeseen(
  childId: string,
  form: { values: AllowanceValues; seen: AllowanceValues },
  edited: Edited,
): Foreseen | undefined {
  const write = ifReadable(() => allowanceWrite(childId, form, edited));
  const preview = usePreview(write?.name ?? "editAllowance", write?.input);
  const allowance = preview?.ok && preview.value.records.allowances.get(allowanceId(childId));
  if (!allowance) return undefined;
  const paidNow = preview.value.changes.flatMap(({ collection, after }) =>
    collection === "transactions" && after?.type === "allowance" ? [after] : [],
  );
  return { allowance, paidNow };
}
