import { derivedId } from "@pocket/rules";
import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

/** Everything random in a simulation, ids included, comes from here, so a seed replays it. */
export function diceFor(seed: number) {
  const generator = xoroshiro128plus(seed);
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  let idCount = 0;
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <T>(items: readonly T[]): T => items[between(0, Math.max(0, items.length - 1))],
    bytes: (count: number) => Uint8Array.from({ length: count }, () => between(0, 255)),
    id: () => derivedId(String(seed), String(idCount++)),
  };
}
