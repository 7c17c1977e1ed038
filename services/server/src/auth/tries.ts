import { type RefusalCode, refuse, Refused } from "@pocket/rules";

import type { Services } from "../services.ts";
import { sha256 } from "./tokens.ts";

const WINDOW_MINUTES = 15;
const WRONG_GUESSES = 20;

/**
 * Limits wrong guesses, in the database so that the limit holds across restarts and servers. A try is counted
 * before it runs, so parallel guesses cannot slip past, and given back unless it ends in `wrongGuess`.
 */
export async function limitTries<T>(
  { database, now }: Services,
  about: string,
  wrongGuess: RefusalCode,
  attempt: () => Promise<T>,
): Promise<T> {
  const subject = sha256(about);
  const add = (step: number): Promise<{ count: number }> =>
    database.write(async (tx) => {
      const lapsed = new Date(now().getTime() - WINDOW_MINUTES * 60_000).toISOString();
      await tx.deleteFrom("tries").where("since", "<", lapsed).execute();
      return tx
        .insertInto("tries")
        .values({ subject, count: Math.max(0, step), since: now().toISOString() })
        .onConflict((conflict) =>
          conflict.column("subject").doUpdateSet((row) => ({ count: row("tries.count", "+", step) })),
        )
        .returning("count")
        .executeTakeFirstOrThrow();
    });

  let isWrong = false;
  const { count } = await add(1);
  try {
    return count > WRONG_GUESSES ? refuse("too_many_tries", { minutes: WINDOW_MINUTES }) : await attempt();
  } catch (error) {
    isWrong = error instanceof Refused && error.refusal.code === wrongGuess;
    throw error;
  } finally {
    if (!isWrong) await add(-1);
  }
}
