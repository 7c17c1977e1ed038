import { oneAtATime } from "@pocket/rules";
import { sql } from "kysely";

import type { Database } from "../../db/database.ts";

const UNDO = Symbol();

/** Runs `act` with all of the server's work inside one transaction, which is then rolled back. */
export async function undone(database: Database, act: () => Promise<void>): Promise<void> {
  const real = { ...database };
  const inTurn = oneAtATime();
  await real
    .write(async (tx) => {
      const nested: Database["write"] = (work) =>
        inTurn(async () => {
          await sql`savepoint nested`.execute(tx);
          return work(tx).catch(async (error: unknown) => {
            await sql`rollback to nested`.execute(tx);
            throw error;
          });
        });
      Object.assign(database, { write: nested, read: nested, peek: nested, scrub: async () => {} });
      await act().finally(() => inTurn(async () => Object.assign(database, real)));
      throw UNDO;
    })
    .catch((error: unknown) => {
      if (error !== UNDO) throw error;
    });
}
