import { plusDays } from "@pocket/rules";
import fc from "fast-check";
import type { JSONSchema } from "zod/v4/core";

import { TODAY } from "../../testing/scenarios.ts";

type Schema = JSONSchema.JSONSchema;

// prettier-ignore
const AWKWARD = [
  null, "", " ", "\0", "\ud800", "__proto__", "constructor", "' or 1=1 --", "x".repeat(5000),
  "2026-02-30", "2099-12-31", "2000-01-01", "9999-12-31",
  0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e300, [], [[]], {}, true,
];

const anything = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.integer(),
);

export function fieldsOf(schema: Schema): Record<string, Schema> {
  return Object.assign({}, ...(schema.oneOf ?? [schema]).map(({ properties }) => properties));
}

/** Values that a schema is likely to let through, so that it is the rule that judges them. */
function fitting(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const { type, format, minimum = -Infinity, maximum = Infinity } = schema;
  const choices =
    schema.anyOf ?? schema.oneOf ?? (Array.isArray(type) && type.map((each) => ({ type: each })));
  if (choices) return fc.oneof(...choices.map((each) => fitting(each as Schema, ids)));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (format === "uuid") return fc.oneof(fc.constantFrom(...ids), fc.uuid());
  if (format === "date")
    return fc
      .oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -800, max: 800 }))
      .map((days) => plusDays(TODAY, days));
  switch (type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "string":
      return fc.string({ unit: "grapheme", minLength: 1, maxLength: 12 });
    case "integer":
    case "number":
      return fc
        .oneof(fc.integer({ min: -3, max: 32 }), fc.integer({ min: -20_000, max: 20_000 }), fc.integer())
        .map((number) => Math.min(maximum, Math.max(minimum, number)));
    case "array":
      return fc.array(fitting((schema.items ?? {}) as Schema, ids), { maxLength: 3 });
    case "object": {
      const fields = Object.entries(fieldsOf(schema)).map(([name, own]) => [name, fitting(own, ids)]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    default:
      return anything;
  }
}

/** A valid input with one field changed, mostly to what fits it. `ids` are those of records that exist. */
export function changed(valid: object, fields: Record<string, Schema>, ids: string[]): fc.Arbitrary<object> {
  const changes = Object.entries({ ...fields, unknown: {} }).map(([name, schema]) =>
    fc
      .oneof(
        { arbitrary: fitting(schema, ids), weight: 5 },
        { arbitrary: anything, weight: 3 },
        { arbitrary: fc.constant(undefined), weight: 1 },
      )
      .map((value) => ({ ...valid, [name]: value })),
  );
  return fc.oneof(...changes);
}
