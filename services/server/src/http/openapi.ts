import { fileURLToPath } from "node:url";

import swagger from "@fastify/swagger";
import {
  COMMAND_NAMES,
  commandNamed,
  CURRENCY_HEADER,
  DEVICE_DATE_HEADER,
  IDEMPOTENCY_HEADER,
  MADE_ON_HEADER,
  PROTOCOL,
  PROTOCOL_HEADER,
} from "@pocket/rules";
import Fastify, { type FastifySchema } from "fastify";
import { generateSchema, programFromConfig } from "typescript-json-schema";
import * as z from "zod/mini";

import { apiRoutes } from "../app.ts";
import type { Services } from "../services.ts";
import { OTHER_ROUTES, type RouteDescription } from "./other-routes.ts";

// This runs in the build, so neither the server nor the app carries a reply's schema or the compiler.

const COMMAND_ROUTES: Record<string, RouteDescription> = Object.fromEntries(
  COMMAND_NAMES.map(commandNamed).map(({ method, path, summary, input }) => [
    `${method} ${path}`,
    { summary, input, reply: "Done" },
  ]),
);

/** Each reply and each type that one names, as JSON Schema. */
function replySchemas(): Record<string, object> {
  const [tsconfig = "", replies = ""] = ["../../tsconfig.json", "replies.ts"].map((path) =>
    fileURLToPath(new URL(path, import.meta.url)),
  );
  const settings = { required: true, ignoreErrors: true, defaultNumberType: "integer" } as const;
  const derived = generateSchema(programFromConfig(tsconfig, [replies]), "Replies", settings, [replies]);
  // A component's name has no room for the signs in `Record<string, number>`.
  const nameOf = (type: string): string => decodeURIComponent(type).replace(/\W+/g, "_").replace(/_$/, "");
  const named = Object.entries({ ...derived?.properties, ...derived?.definitions });
  return JSON.parse(
    JSON.stringify(Object.fromEntries(named.map(([type, schema]) => [nameOf(type), schema]))),
    (key, value) =>
      key === "$ref" ? `#/components/schemas/${nameOf(value.replace("#/definitions/", ""))}` : value,
  );
}

function texts(names: string[]): object {
  return { type: "object", properties: Object.fromEntries(names.map((name) => [name, { type: "string" }])) };
}

function json(description: string, name: string): object {
  return {
    description,
    content: { "application/json": { schema: { $ref: `#/components/schemas/${name}` } } },
  };
}

function schemaOf(method: string, path: string): FastifySchema {
  const command = COMMAND_ROUTES[`${method} ${path}`];
  const described = command ?? OTHER_ROUTES[`${method} ${path}`];
  if (!described) return {};
  const { summary, input, reply, isOpen } = described;
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name = ""]) => name);
  const fields = input && z.toJSONSchema(input, { io: "input", unrepresentable: "any" });
  for (const name of inPath) delete fields?.properties?.[name];
  if (fields?.required) fields.required = fields.required.filter((name) => !inPath.includes(name));
  const ownHeaders = command ? [IDEMPOTENCY_HEADER, MADE_ON_HEADER, CURRENCY_HEADER] : [];
  return {
    summary,
    ...(isOpen && { security: [] }),
    headers: texts([...ownHeaders, DEVICE_DATE_HEADER, PROTOCOL_HEADER]),
    [method === "GET" ? "querystring" : "body"]: fields,
    response: {
      200:
        reply === "CSV"
          ? { description: "The file", content: { "text/csv": { schema: { type: "string" } } } }
          : json("Success", reply),
      default: json("A refusal", "ErrorReply"),
    },
  };
}

/** Every route that the server has, with the schema that checks its input and that of its reply's type. */
export async function openApiDocument(): Promise<object> {
  const app = Fastify();
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Pocket Money", version: String(PROTOCOL) },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } }, schemas: replySchemas() },
      security: [{ token: [] }],
    },
    transform: ({ url, route }) => ({ url, schema: schemaOf(String(route.method), url) }),
  });
  // No request is made, so the routes need no services.
  apiRoutes(app, { database: {} } as Services);
  await app.ready();
  return app.swagger();
}
