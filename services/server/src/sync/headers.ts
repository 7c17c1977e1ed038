import {
  checkInput,
  type CommandName,
  commandNamed,
  type Day,
  DEVICE_DATE_HEADER,
  fields,
  PROTOCOL,
  PROTOCOL_HEADER,
  refuse,
  refuseField,
} from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { requireCaller } from "../auth/tokens.ts";
import type { Services } from "../services.ts";

// People can sign in and out, take their data and have it deleted, whichever side is outdated.
const COMMANDS_OF_ANY_RELEASE: CommandName[] = [
  "signOutDevices",
  "deleteChild",
  "removeCoparent",
  "deleteFamily",
];
const ROUTES_OF_ANY_RELEASE =
  /^\w+ \/(auth\/|health$|openapi\.json$|\*$|exports\/)|\/export$|^DELETE \/account$/;

function servesAnyRelease({ method, routeOptions: { url } }: FastifyRequest): boolean {
  return (
    ROUTES_OF_ANY_RELEASE.test(`${method} ${url}`) ||
    COMMANDS_OF_ANY_RELEASE.map(commandNamed).some((entry) => entry.method === method && entry.path === url)
  );
}

/** Answers 426 to an app of another release, also on a route that this release does not have. */
export function requireSameProtocol(app: FastifyInstance, services: Services): void {
  app.addHook("onRequest", (request, _reply, done) => {
    const stated = request.headers[PROTOCOL_HEADER];
    if (stated === undefined || Number(stated) === PROTOCOL || servesAnyRelease(request)) return done();
    requireCaller(services, request)
      .then(() => {
        if (!/^\d+$/.test(String(stated))) refuseField("App-Protocol", "invalid");
        refuse(Number(stated) < PROTOCOL ? "app_outdated" : "server_outdated");
      })
      .catch(done);
  });
}

/** A date that cannot be read, such as a reset phone's 1970, counts as the earliest: it vouches for no leap. */
export function deviceDateOf({ headers }: FastifyRequest): Day | undefined {
  if (headers[DEVICE_DATE_HEADER] === undefined) return undefined;
  const checked = checkInput(fields.day, headers[DEVICE_DATE_HEADER]);
  return checked.ok ? checked.value : "2000-01-01";
}
