import { DAY_MS } from "@pocket/rules";

import type { HomeNames } from "./addresses.ts";
import { type Authority, newLeaf } from "./certificates.ts";

const RENEWED_AFTER_MS = 30 * DAY_MS;

export interface Leaf {
  names: HomeNames;
  madeAt: number;
  tls: { cert: string; key: string };
}

export interface Renewal {
  current(): Leaf;
  renew(): Promise<Leaf>;
  /** Gives a new leaf if the machine has other names or addresses, a month has passed, or the clock was put back. */
  renewIfDue(): Promise<Leaf | undefined>;
}

/** A leaf lives in memory only. Devices trust the root, so they notice nothing of a new one. */
export async function renewalOf(
  authority: Authority,
  names: () => HomeNames,
  now: () => Date,
): Promise<Renewal> {
  const make = async (named = names(), at = now()): Promise<Leaf> => ({
    names: named,
    madeAt: Number(at),
    tls: await newLeaf(authority, named.all, at),
  });
  let leaf = await make();
  // Those who ask at the same time share one.
  let renewing: Promise<Leaf> | undefined;
  const renew = (): Promise<Leaf> =>
    (renewing ??= make()
      .then((made) => (leaf = made))
      .finally(() => (renewing = undefined)));
  return {
    current: () => leaf,
    renew,
    async renewIfDue() {
      const age = Number(now()) - leaf.madeAt;
      const isDue = age < 0 || age >= RENEWED_AFTER_MS || names().all.join() !== leaf.names.all.join();
      return isDue ? renew() : undefined;
    },
  };
}
