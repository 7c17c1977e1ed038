// Loaded into a server before its own code. It moves `Date` by the milliseconds in the file CLOCK_SHIFT, which it
// takes at the start and at each SIGALRM.
import { readFileSync, rmSync } from "node:fs";
import process from "node:process";

const RealDate = Date;
let shiftMs = 0;

function takeShift() {
  shiftMs = Number(readFileSync(process.env.CLOCK_SHIFT, "utf8"));
  rmSync(process.env.CLOCK_SHIFT);
}

const now = () => RealDate.now() + shiftMs;
globalThis.Date = new Proxy(RealDate, {
  construct: (target, values, newTarget) =>
    Reflect.construct(target, values.length ? values : [now()], newTarget),
  get: (target, name) => (name === "now" ? now : target[name]),
});
takeShift();
process.on("SIGALRM", takeShift);
