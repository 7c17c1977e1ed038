import { simulate } from "./simulate.ts";
import { QUEUEABLE } from "./wishes/index.ts";

const [first = 1, last = first] = process.argv.slice(2).map(Number);
const totals = { seeds: 0, failed: 0 };
const neverLanded = new Set(QUEUEABLE);

for (let seed = first; seed <= last; seed++, totals.seeds++) {
  try {
    const { counts, landed } = await simulate(seed);
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    for (const name of landed) neverLanded.delete(name);
  } catch (error) {
    console.error(`Seed ${seed}:`, first === last ? error : error.message.split("\n")[0]);
    totals.failed++;
    process.exitCode = 1;
  }
}
console.log({ ...totals, neverLanded: [...neverLanded].join(" ") });
