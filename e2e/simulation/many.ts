import { simulate } from "./simulate.ts";

const [first = 1, last = first] = process.argv.slice(2).map(Number);
const totals = { seeds: 0, failed: 0, queued: 0, accepted: 0 };

for (let seed = first; seed <= last; seed++, totals.seeds++) {
  try {
    const { queued, accepted } = await simulate(seed);
    totals.queued += queued;
    totals.accepted += accepted;
  } catch (error) {
    console.error(`Seed ${seed}:`, first === last ? error : error.message.split("\n")[0]);
    totals.failed++;
    process.exitCode = 1;
  }
}
console.log(totals);
