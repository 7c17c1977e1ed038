import { ACCOUNT_INPUTS, COMMAND_NAMES, commandNamed } from "@pocket/rules";
import * as z from "zod/mini";

const ACCOUNT_ROUTES = [
  { path: "/auth/email", summary: "Sign up or sign in", input: ACCOUNT_INPUTS.emailAuth },
  { path: "/auth/code", summary: "Look up a child's join code", input: ACCOUNT_INPUTS.lookUpCode },
  { path: "/auth/join", summary: "Join as a child", input: ACCOUNT_INPUTS.joinAsChild },
  { path: "/auth/password", summary: "Change one's password", input: ACCOUNT_INPUTS.changePassword },
  { path: "/families", summary: "Create a family", input: ACCOUNT_INPUTS.createFamily },
  { path: "/families/join", summary: "Join as the co-parent", input: ACCOUNT_INPUTS.joinAsCoparent },
].map((route) => ({ ...route, method: "POST" }));

/** Every write, from the schemas that check it. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { path, method, summary, input } of [...ACCOUNT_ROUTES, ...COMMAND_NAMES.map(commandNamed)]) {
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name = ""]) => name);
    const schema = z.toJSONSchema(input, { io: "input", unrepresentable: "any" });
    for (const name of names) delete schema.properties?.[name];
    schema.required &&= schema.required.filter((name) => !names.includes(name));
    (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {})[method.toLowerCase()] = {
      summary,
      parameters: names.map((name) => ({
        name,
        in: "path",
        required: true,
        schema: { type: "string", format: "uuid" },
      })),
      requestBody: { content: { "application/json": { schema } } },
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
