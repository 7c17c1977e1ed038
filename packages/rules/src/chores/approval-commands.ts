import * as z from "zod/mini";

import { command } from "../core/command.ts";
import { amountOrZero, id, note } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { refuseField } from "../core/refusal.ts";
import { post } from "../ledger/post.ts";
import { takeBack } from "../ledger/write.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { beginAction, doerOf, finishAction, occurrenceTarget, requireOccurrence } from "./actions.ts";
import { FRESH_START, openOrMissed } from "./occurrence.ts";
import { TRANSITIONS } from "./transitions.ts";

/** Names the child when a parent acts on an occurrence that is up for grabs. */
const childId = z.optional(id);

function rewardRef(occurrenceId: string, rewardCount = 0): string {
  return rewardCount === 1 ? occurrenceId : `${occurrenceId}#${rewardCount}`;
}

export const markDone = command({
  summary: "Mark an occurrence as done",
  method: "POST",
  path: "/occurrences/:id/done",
  who: TRANSITIONS.done.who,
  input: z.extend(occurrenceTarget, { childId }),
  rule(scope, input) {
    const { status, childId: holder } = requireOccurrence(scope, input.id);
    if (status === "done" && (input.childId ?? holder) === holder) return;
    const occurrence = beginAction(scope, "done", input);
    finishAction(
      scope,
      occurrence,
      { action: "done" },
      {
        ...FRESH_START,
        status: occurrence.selfApproving ? "approved" : "done",
        doneAt: scope.now,
        childId: doerOf(scope, occurrence, input.childId),
        offeredTo: undefined,
      },
    );
  },
});

export const takeBackDone = command({
  summary: "Take back Done before a parent has decided",
  method: "POST",
  path: "/occurrences/:id/take-back",
  who: TRANSITIONS.takeBack.who,
  input: occurrenceTarget,
  rule(scope, input) {
    const occurrence = beginAction(scope, "takeBack", input);
    const status = openOrMissed(occurrence.date, scope.today);
    finishAction(scope, occurrence, { action: "takeBack" }, { ...FRESH_START, status });
  },
});

export const approveOccurrence = command({
  summary: "Approve an occurrence and pay its reward",
  method: "POST",
  path: "/occurrences/:id/approve",
  who: TRANSITIONS.approve.who,
  input: z.extend(occurrenceTarget, { childId, rewardMinor: z.optional(amountOrZero), reason: note }),
  rule(scope, input) {
    const { actor, family, today } = scope;
    const occurrence = beginAction(scope, "approve", input);
    const doer = doerOf(scope, occurrence, input.childId);
    const { rewardMinor = occurrence.rewardMinor } = input;
    const reason = input.reason || undefined;
    requireWithinLimit(rewardMinor, family.currency, "rewardMinor");
    if (rewardMinor < occurrence.rewardMinor && !reason) refuseField("reason", "reason_required");

    let { rewardCount } = occurrence;
    if (rewardMinor > 0) {
      rewardCount = (rewardCount ?? 0) + 1;
      // An occurrence that left the plan and came back has forgotten its undone rewards.
      while (scope.draft.get("transactions", derivedId(rewardRef(occurrence.id, rewardCount)))) rewardCount++;
      const refId = rewardRef(occurrence.id, rewardCount);
      post(scope, {
        id: derivedId(refId),
        refId,
        childId: doer,
        type: "reward",
        amountMinor: rewardMinor,
        date: today,
        note: occurrence.title,
        occurrenceId: occurrence.id,
        choreDate: occurrence.date,
        createdBy: actor.id,
      });
    }
    const formerRewardMinor = rewardMinor === occurrence.rewardMinor ? undefined : occurrence.rewardMinor;
    finishAction(
      scope,
      occurrence,
      { action: "approve", reason, formerRewardMinor },
      {
        status: "approved",
        childId: doer,
        offeredTo: undefined,
        request: undefined,
        decidedBy: actor.id,
        approvalId: derivedId(scope.commandId, "approval"),
        reason,
        rewardMinor,
        rewardCount,
      },
    );
  },
});

export const rejectOccurrence = command({
  summary: "Reject an occurrence that was marked done",
  method: "POST",
  path: "/occurrences/:id/reject",
  who: TRANSITIONS.reject.who,
  input: z.extend(occurrenceTarget, { reason: note }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "reject", input);
    const reason = input.reason || undefined;
    finishAction(
      scope,
      occurrence,
      { action: "reject", reason },
      { status: "rejected", decidedBy: scope.actor.id, reason },
    );
  },
});

export const undoApproval = command({
  summary: "Undo an approval and its reward, so that the occurrence waits for a decision again",
  method: "POST",
  path: "/occurrences/:id/undo",
  who: TRANSITIONS.undoApproval.who,
  input: z.extend(occurrenceTarget, { advance: z.optional(z.boolean()) }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "undoApproval", input);
    if (occurrence.rewardMinor > 0) {
      const reward = scope.draft.require(
        "transactions",
        derivedId(rewardRef(occurrence.id, occurrence.rewardCount)),
      );
      takeBack(scope, reward, input.advance);
    }
    finishAction(
      scope,
      occurrence,
      { action: "undoApproval" },
      {
        ...FRESH_START,
        status: "done",
        doneAt: occurrence.doneAt ?? scope.now,
        rewardMinor: occurrence.history?.at(-1)?.formerRewardMinor ?? occurrence.rewardMinor,
      },
    );
  },
});
