import { ACCOUNT_INPUTS, COMMAND_NAMES, commandNamed, fields, ledgerQuery } from "@pocket/rules";
import * as z from "zod/mini";

import { totalsQuery } from "../history/routes.ts";
import { syncQuery } from "../sync/routes.ts";

const NOTHING = z.object({});

/** The routes outside the command table. The input of a GET is its query. */
export const OTHER_ROUTES = (
  [
    ["POST", "/auth/email", "Sign up or sign in", ACCOUNT_INPUTS.emailAuth],
    ["POST", "/auth/code", "Look up a child's join code", ACCOUNT_INPUTS.lookUpCode],
    ["POST", "/auth/join", "Join as a child", ACCOUNT_INPUTS.joinAsChild],
    [
      "POST",
      "/auth/password",
      "Change one's password, which signs out one's other devices",
      ACCOUNT_INPUTS.changePassword,
    ],
    ["POST", "/auth/reset-code", "Have a reset code sent by email", ACCOUNT_INPUTS.askForReset],
    [
      "POST",
      "/auth/reset",
      "Set a new password with a reset code, and sign in",
      ACCOUNT_INPUTS.resetPassword,
    ],
    ["POST", "/auth/sign-out", "End the caller's token", NOTHING],
    ["DELETE", "/account", "Delete an account that belongs to no family", NOTHING],
    ["POST", "/families", "Create a family", ACCOUNT_INPUTS.createFamily],
    ["POST", "/families/join", "Join as the co-parent", ACCOUNT_INPUTS.joinAsCoparent],
    [
      "POST",
      "/children/:id/export",
      "Make a link to a child's ledger as CSV, valid for five minutes",
      NOTHING,
    ],
    ["GET", "/sync", "What has changed after a cursor, or a snapshot", syncQuery],
    ["GET", "/children/:id/transactions", "A page of a child's ledger, newest first", ledgerQuery],
    ["GET", "/children/:id/totals", "A child's monthly totals", totalsQuery],
    ["GET", "/transactions/:id", "One ledger row", NOTHING],
    ["GET", "/occurrences", "The occurrences of at most 93 days", fields.dayRange],
    ["GET", "/occurrences/:id", "One occurrence", NOTHING],
    ["GET", "/health", "Whether the database answers", NOTHING],
  ] as const
).map(([method, path, summary, input]) => ({ method, path, summary, input }));

/** Every route, from the schemas that check it. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { path, method, summary, input } of [...OTHER_ROUTES, ...COMMAND_NAMES.map(commandNamed)]) {
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name = ""]) => name);
    const schema = z.toJSONSchema(input, { io: "input", unrepresentable: "any" });
    for (const name of names) delete schema.properties?.[name];
    schema.required &&= schema.required.filter((name) => !names.includes(name));
    const inPath = names.map((name) => ({
      name,
      in: "path",
      required: true,
      schema: { type: "string", format: "uuid" },
    }));
    const inQuery = Object.entries(schema.properties ?? {}).map(([name, own]) => ({
      name,
      in: "query",
      required: schema.required?.includes(name),
      schema: own,
    }));
    (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {})[method.toLowerCase()] = {
      summary,
      ...(method === "GET"
        ? { parameters: [...inPath, ...inQuery] }
        : { parameters: inPath, requestBody: { content: { "application/json": { schema } } } }),
      responses: { 200: { description: "Done" }, default: { description: "A refusal: { code, message }" } },
    };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Pocket Money", version: "1" },
    components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    security: [{ token: [] }],
    paths,
  };
}
