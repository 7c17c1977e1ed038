import type { COMMANDS } from "@pocket/rules";
import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import { caller, newFamily } from "./family.ts";
import type { TestServer } from "./index.ts";
import { allowanceSamples } from "./samples/allowance.ts";
import { choreSamples } from "./samples/chores.ts";
import { familySamples } from "./samples/family.ts";
import { ledgerSamples } from "./samples/ledger.ts";
import type { Samples } from "./samples/sample.ts";

/** Every row of every table. */
export function everyRow(database: Database): Promise<Record<string, object[]>> {
  return database.read(async (tx) => {
    const tables: Record<string, object[]> = {};
    for (const { name } of await tx.introspection.getTables())
      tables[name] = (await sql<object>`select * from ${sql.table(name)}`.execute(tx)).rows;
    return tables;
  });
}

/** A family with a record in every state, a caller in every role, and a valid input about Ava for every command. */
export async function busyFamily(server: TestServer) {
  const { familyId, parent, ava, addChild, addCoparent } = await newFamily(server);
  const [ben, tom, other] = [await addChild("Ben"), await addCoparent(), await newFamily(server)];
  const cast = { parent, tom, ava, ben };
  const samples: Samples<typeof COMMANDS> = {
    ...(await familySamples(cast)),
    ...(await allowanceSamples(cast, (rule) => server.tamper(familyId, rule))),
    ...(await ledgerSamples(cast)),
    ...(await choreSamples(cast)),
    readNews: ["200 200 200 200 200 401 always", { ids: [ava.id] }],
  };
  const inputs = Object.fromEntries(Object.entries(samples).map(([name, [, input]]) => [name, input]));
  const callers = {
    owner: parent,
    coparent: tom.call,
    child: ava.call,
    sibling: ben.call,
    stranger: other.parent,
    nobody: caller(server),
  };
  return { familyId, ava, ben, tom, callers, inputs, samples };
}
