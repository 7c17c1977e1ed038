import { type RefusalCode, refuse, Refused } from "@pocket/rules";

import type { Services } from "../services.ts";
import { sha256 } from "./tokens.ts";

const WINDOW_MINUTES = 15;

/** How many counted tries each subject gets in one window. */
export type TryLimits = Record<string, number>;

/**
 * One address runs out long before the account does, so a stranger's guesses do not lock its owner out. Guesses count
 * against one password, so a new one ends a lockout.
 */
export function passwordLimits(email: string, passwordHash: string, ip: string): TryLimits {
  const guessed = `password/${email}/${passwordHash}`;
  return { [`${guessed}/${ip}`]: 10, [guessed]: 100, [`passwords/${ip}`]: 100 };
}

export function signUpLimits(ip: string): TryLimits {
  return { [`sign-ups/${ip}`]: 500 };
}

export function codeLimits(ip: string): TryLimits {
  return { [`code/${ip}`]: 20 };
}

async function add({ database, now }: Services, limits: TryLimits, step: 1 | -1): Promise<void> {
  const inMinutes = (minutes: number): string => new Date(now().getTime() + minutes * 60_000).toISOString();
  const lapsed = inMinutes(-WINDOW_MINUTES);
  await database.write(async (tx) => {
    // Those that a wrong clock dated ahead would otherwise count for years.
    await tx
      .deleteFrom("tries")
      .where((row) => row.or([row("since", "<", lapsed), row("since", ">", inMinutes(WINDOW_MINUTES))]))
      .execute();
    for (const [about, limit] of Object.entries(limits)) {
      const { count, since } = await tx
        .insertInto("tries")
        .values({ subject: sha256(about), count: Math.max(0, step), since: now().toISOString() })
        .onConflict((conflict) =>
          conflict.column("subject").doUpdateSet((row) => ({ count: row("tries.count", "+", step) })),
        )
        .returning(["count", "since"])
        .executeTakeFirstOrThrow();
      if (step > 0 && count > limit)
        refuse("too_many_tries", {
          minutes: Math.max(1, Math.ceil((Date.parse(since) - Date.parse(lapsed)) / 60_000)),
        });
    }
    await tx
      .deleteFrom("tries")
      .where("subject", "in", Object.keys(limits).map(sha256))
      .where("count", "<=", 0)
      .execute();
  });
}

/** Counts in the database, so that a limit holds across restarts and servers. A try past the limit is not counted. */
export function countTry(services: Services, limits: TryLimits): Promise<void> {
  return add(services, limits, 1);
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Runs `work` once all earlier work on any of the subjects has ended. */
function inLine<T>(subjects: string[], work: () => Promise<T>): Promise<T> {
  const result = Promise.all(subjects.map((subject) => lastInLine.get(subject))).then(work);
  const ended: Promise<unknown> = Promise.allSettled([result]).then(() => {
    for (const subject of subjects) if (lastInLine.get(subject) === ended) lastInLine.delete(subject);
  });
  for (const subject of subjects) lastInLine.set(subject, ended);
  return result;
}

/**
 * A try is counted before it runs, so parallel guesses cannot slip past, and given back unless it ends in `wrongGuess`.
 * Tries on one subject take turns, so that right ones never add up to a limit.
 */
export function limitTries<T>(
  services: Services,
  limits: TryLimits,
  wrongGuess: RefusalCode,
  attempt: () => Promise<T>,
): Promise<T> {
  return inLine(Object.keys(limits), async () => {
    let isWrong = false;
    await countTry(services, limits);
    try {
      return await attempt();
    } catch (error) {
      isWrong = error instanceof Refused && error.refusal.code === wrongGuess;
      throw error;
    } finally {
      if (!isWrong) await add(services, limits, -1);
    }
  });
}
