import * as z from "zod/mini";

import { always, command, type Scope } from "../core/command.ts";
import { amountOrZero, id, note } from "../core/fields.ts";
import { alreadySo, refuse } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { tell } from "../news/tell.ts";
import { DAYS_HELD_AT_MOST, type HeldPayday } from "../records/allowance.ts";
import { type Day, plusDays } from "../time/days.ts";
import { allowanceId } from "./edit.ts";
import { choresFor, payInFull, writePayout } from "./payout.ts";
import { scoreOf } from "./score.ts";

/** The day on which it pays in full by itself, so that a forgetful parent costs the child nothing. */
export function heldUntil({ date }: Pick<HeldPayday, "date">): Day {
  return plusDays(date, DAYS_HELD_AT_MOST);
}

function releaseInFull(scope: Scope, held: HeldPayday): void {
  scope.draft.remove("heldPaydays", held);
  payInFull(scope, held);
}

export function releaseOverdue(scope: Scope): void {
  const overdue = scope.draft.find("heldPaydays").filter((held) => heldUntil(held) <= scope.today);
  for (const held of overdue.sort((a, b) => (a.date < b.date ? -1 : 1))) releaseInFull(scope, held);
}

/** Pays once the rest is approved or skipped. A tick that comes after the payday is not enough. */
export function releaseIfEarned(scope: Scope, held: HeldPayday): void {
  const chores = choresFor(scope, held.childId, held.scored);
  const owed = [...new Set([...held.owed, ...scoreOf(chores).left.map(({ id }) => id)])];
  if (chores.every(({ id, status }) => status === "approved" || !owed.includes(id)))
    releaseInFull(scope, held);
  else if (owed.length > held.owed.length) scope.draft.update("heldPaydays", held, { owed });
}

function refuseDecided({ draft }: Scope, heldId: string, wantedMinor: number): never {
  const withheld = draft.find("allowances").find((each) => each.withheld?.id === heldId)?.withheld;
  const paid = draft.get("transactions", heldId);
  if (!withheld && !paid?.coversUntil) refuse("not_found");
  const details = { by: withheld?.by ?? paid?.createdBy, amountMinor: paid?.amountMinor ?? 0 };
  return (details.amountMinor === wantedMinor ? alreadySo : refuse)("payday_decided", details);
}

export const releasePayday = command({
  summary: "Decide a held payday: pay all of it, a part or nothing",
  method: "POST",
  path: "/held-paydays/:id/release",
  who: "parent",
  input: z.object({ id, amountMinor: amountOrZero, reason: note }),
  allowedWhenExpired: always,
  rule(scope, { id: heldId, amountMinor, ...input }) {
    const { draft, family, actor } = scope;
    const held = draft.get("heldPaydays", heldId);
    if (!held) return refuseDecided(scope, heldId, amountMinor);
    requireWithinLimit(amountMinor, family.currency);
    const { childId, date, amountMinor: fullMinor } = held;
    const reason = input.reason || undefined;
    draft.remove("heldPaydays", held);
    if (amountMinor > 0) writePayout(scope, { ...held, amountMinor }, { createdBy: actor.id, note: reason });
    else
      draft.update("allowances", draft.require("allowances", allowanceId(childId)), {
        withheld: { id: heldId, by: actor.id },
      });
    tell(scope, "child and parents", {
      kind: "paydayReleased",
      childId,
      date,
      amountMinor,
      fullMinor,
      reason,
    });
  },
});
