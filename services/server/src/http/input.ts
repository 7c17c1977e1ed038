import { checkInput, Refused } from "@pocket/rules";
import type * as z from "zod/mini";

export function read<Schema extends z.ZodMiniType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input ?? {});
  if (!checked.ok) throw new Refused(checked.refusals[0]);
  return checked.value;
}
