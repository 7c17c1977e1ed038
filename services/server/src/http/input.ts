import { checkInput, fields, refuse, Refused } from "@pocket/rules";
import type { FastifyRequest } from "fastify";
import type * as z from "zod/mini";

export function read<Schema extends z.ZodMiniType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input ?? {});
  if (!checked.ok) throw new Refused(checked.refusals[0]);
  return checked.value;
}

/** A parameter that is left blank, as in `?before=`, counts as absent. */
export function readQuery<Schema extends z.ZodMiniType>(
  schema: Schema,
  { query }: FastifyRequest,
): z.output<Schema> {
  return read(
    schema,
    Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== "")),
  );
}

/** A path whose id is malformed names no record. */
export function readPathId(text: string): string {
  const checked = checkInput(fields.id, text);
  return checked.ok ? checked.value : refuse("not_found");
}

export function idIn({ params }: FastifyRequest): string {
  return readPathId((params as { id: string }).id);
}
