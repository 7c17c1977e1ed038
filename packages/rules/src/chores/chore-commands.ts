import * as z from "zod/mini";

import { requireChild, requireVisible } from "../core/access.ts";
import { command, type CommandScope, requireSeen } from "../core/command.ts";
import { id, note } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { refuse, Refused, refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { type ChoreFields, choreFields, choreTerms, type ChoreTerms, termsFault } from "./form.ts";
import { dayOfChange, startPlan } from "./plan.ts";
import type { Chore } from "../records/chores.ts";
import { endChore, replan } from "./replan.ts";
import { nextScheduledDays } from "./schedule.ts";
import { isParent } from "../records/roles.ts";

const expect = z.optional(z.object({ revision: z.int() }));
const changes = z.extend(z.partial(choreFields), { id, expect });
const includeCurrent = z.optional(z.boolean());

function requireSoundTerms(scope: CommandScope, terms: ChoreTerms): void {
  if (!isParent(scope.actor) && (terms.assignment !== "one" || !terms.needsApproval)) refuse("parents_only");
  const fault = termsFault(terms);
  if (fault) throw new Refused(fault);
  for (const childId of terms.childIds) requireChild(scope, childId);
  requireWithinLimit(terms.rewardMinor, scope.family.currency, "rewardMinor");
}

function requireRoomToStart(scope: CommandScope, terms: ChoreTerms): void {
  if (nextScheduledDays(terms, dayOfChange(scope), 1).length === 0) refuseField("endDate", "never_due");
  const limit = LIMITS.activeChores;
  if (scope.draft.find("chores", { state: "active" }).length >= limit) refuse("limit_chores", { limit });
}

/** A chore that the actor may change: any for a parent, and their own proposal for a child. */
function requireOwn(scope: CommandScope, input: { id: string; expect?: { revision: number } }): Chore {
  const chore = requireVisible(scope, "chores", input.id);
  if (!isParent(scope.actor) && chore.active) {
    refuse(chore.createdBy === scope.actor.id && input.expect ? "proposal_decided" : "parents_only", {
      by: chore.decidedBy,
    });
  }
  requireSeen(input.expect, chore, chore.editedBy);
  return chore;
}

function requireProposal(scope: CommandScope, input: { id: string; expect?: { revision: number } }): Chore {
  const chore = requireVisible(scope, "chores", input.id);
  if (chore.state !== "proposed") refuse("proposal_decided", { by: chore.decidedBy });
  return requireOwn(scope, input);
}

function revise(
  scope: CommandScope,
  current: Chore,
  given: Partial<ChoreFields>,
  includeCurrent = false,
): Chore {
  const { title = current.title, rewardMinor = current.rewardMinor } = given;
  const { repeat = current.repeat, dueDate = current.dueDate } = given;
  const terms = choreTerms({ ...given, title, rewardMinor, repeat, dueDate }, dayOfChange(scope), {
    current,
    includeCurrent,
  });
  requireSoundTerms(scope, terms);
  return { ...current, ...terms, editedBy: scope.actor.id, revision: current.revision + 1 };
}

export const addChore = command({
  summary: "Plan a chore; a child's is a proposal until a parent accepts it",
  method: "POST",
  path: "/chores",
  who: "anyone",
  input: z.extend(choreFields, { id }),
  rule(scope, input) {
    const { draft, actor, family } = scope;
    const terms = choreTerms(input, dayOfChange(scope));
    requireSoundTerms(scope, terms);
    draft.requireUnused("chores", input.id);
    const chore = {
      ...terms,
      id: input.id,
      familyId: family.id,
      createdBy: actor.id,
      editedBy: actor.id,
      revision: 1,
    };

    if (isParent(actor)) {
      requireRoomToStart(scope, terms);
      return startPlan(scope, draft.add("chores", { ...chore, state: "active", active: true }));
    }
    const limit = LIMITS.openProposals;
    const proposals = draft.find("chores", { state: "proposed", childId: actor.id });
    if (proposals.length >= limit) refuse("limit_proposals", { limit });
    draft.add("chores", { ...chore, state: "proposed", active: false });
  },
});

export const editChore = command({
  summary: "Change a chore and its open occurrences after today, or a proposal",
  method: "PATCH",
  path: "/chores/:id",
  who: "anyone",
  input: z.extend(changes, { includeCurrent }),
  rule(scope, input) {
    const current = requireOwn(scope, input);
    if (current.state === "declined") refuse("proposal_decided", { by: current.decidedBy });
    const next = revise(scope, current, input, input.includeCurrent);
    if (current.active) replan(scope, current, next, input.includeCurrent ?? false);
    scope.draft.update("chores", current, next);
  },
});

export const deleteChore = command({
  summary: "Delete a chore and its open occurrences after today, or withdraw a proposal",
  method: "DELETE",
  path: "/chores/:id",
  who: "anyone",
  input: z.object({ id, includeCurrent, expect }),
  rule(scope, input) {
    endChore(scope, requireOwn(scope, input), input.includeCurrent ?? false);
  },
});

export const acceptProposal = command({
  summary: "Accept a child's proposal, with changes if wanted",
  method: "POST",
  path: "/chores/:id/accept",
  who: "parent",
  input: changes,
  rule(scope, input) {
    const { draft, actor, today } = scope;
    const proposal = requireProposal(scope, input);
    const revised = revise(scope, proposal, input);
    // Given wholly to a sibling, it would leave its child's sight without an answer.
    if (!revised.childIds.includes(proposal.createdBy)) refuseField("childIds", "proposer_required");
    requireRoomToStart(scope, revised);
    const chore = draft.update("chores", proposal, {
      ...revised,
      state: "active",
      active: true,
      proposedRewardMinor: proposal.rewardMinor,
      decidedBy: actor.id,
      decidedOn: today,
    });
    startPlan(scope, chore);
  },
});

export const declineProposal = command({
  summary: "Decline a child's proposal",
  method: "POST",
  path: "/chores/:id/decline",
  who: "parent",
  input: z.object({ id, reason: note, expect }),
  rule(scope, input) {
    const { draft, actor, today } = scope;
    const decision = { decidedBy: actor.id, decidedOn: today, reason: input.reason || undefined };
    draft.update("chores", requireProposal(scope, input), { state: "declined", ...decision });
  },
});
