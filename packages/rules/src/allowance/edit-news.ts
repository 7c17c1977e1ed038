import type { CommandScope } from "../core/command.ts";
import { isSameValue } from "../core/edit.ts";
import { reversalId } from "../ledger/post.ts";
import { byItself, tell } from "../news/tell.ts";
import { type Allowance, type AllowanceNews, pausesOf, savingsOf } from "../records/allowance.ts";
import { type Day, plusDays } from "../time/days.ts";
import { comingPauses, freesNoDay, pausedThrough, pausesBeyond } from "./pauses.ts";
import { nextPaydays } from "./paydays.ts";
import { isSameRhythm, rhythmOf } from "./rhythm.ts";

function* whatChanged(scope: CommandScope, next: Allowance, current?: Allowance): Generator<AllowanceNews> {
  const { draft, family, today } = scope;
  const { amountMinor, pending, paused, tiedToChores = false } = next;
  const firstFrom = (day?: Day): Day | undefined =>
    nextPaydays(next, family.currency, 2, day).find(({ isBridge }) => !isBridge)?.date;
  const isSameTerms =
    current?.amountMinor === amountMinor &&
    isSameRhythm(current, next) &&
    current.startDate === next.startDate &&
    current.pending?.from === pending?.from;
  if (!isSameTerms)
    yield { kind: "allowanceSet", amountMinor, ...rhythmOf(next), from: firstFrom(pending?.from) };

  const planned = pausesBeyond(comingPauses(next, today), current ? pausesOf(current) : []);
  for (const days of planned) yield { kind: "allowancePaused", days };
  if (paused && !current?.paused) yield { kind: "allowancePaused" };
  if (current && planned.length === 0 && !freesNoDay(current, next, today))
    yield { kind: "allowanceResumed", next: nextPaydays(next, family.currency, 1)[0]?.date };

  if (tiedToChores !== (current?.tiedToChores ?? false)) yield { kind: "allowanceTied", tied: tiedToChores };
  if (!isSameValue(savingsOf(next), current ? savingsOf(current) : [])) {
    const goalNames = savingsOf(next).flatMap(({ goalId }) => draft.get("goals", goalId)?.name ?? []);
    yield { kind: "savingsChanged", goalNames };
  }
}

/** A pause that was made offline does not take back what was paid before it arrived. Its maker is told. */
function tellOfLatePause(scope: CommandScope, next: Allowance, current: Allowance): void {
  const { draft, actor, madeOn, today } = scope;
  if ((current.lastPaidFor ?? "") <= madeOn) return;
  const { childId } = next;
  const planned = pausesBeyond(pausesOf(next), pausesOf(current));
  const stopsAll = next.paused && !current.paused;
  if (!stopsAll && planned.length === 0) return;
  const since = { from: plusDays(madeOn, 1), until: today };
  const rows = draft.find("transactions", { childId, type: "allowance", date: since });
  for (const { id: entryId, date, amountMinor, reversesId } of rows) {
    const stands = !reversesId && !draft.get("transactions", reversalId(entryId));
    if (!stands || !(stopsAll || pausedThrough(planned, date))) continue;
    const late = { kind: "pauseTooLate", childId, entryId, date, amountMinor } as const;
    tell(byItself(scope), { memberId: actor.id }, late);
  }
}

export function tellOfEdit(scope: CommandScope, next: Allowance, current?: Allowance): void {
  for (const about of whatChanged(scope, next, current))
    tell(scope, "child", { ...about, childId: next.childId });
  if (current) tellOfLatePause(scope, next, current);
}
