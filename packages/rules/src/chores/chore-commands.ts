import * as z from "zod/mini";

import { requireChild, requireVisible } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { expected, isSameValue, requireUnchanged } from "../core/edit.ts";
import { day, id, note } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { alreadySo, refuse, Refused, refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { tell } from "../news/tell.ts";
import type { Chore } from "../records/chores.ts";
import { isParent } from "../records/roles.ts";
import { latest } from "../time/days.ts";
import { type ChoreFields, choreFields, choreTerms, type ChoreTerms, termsFault } from "./form.ts";
import { tellOfPlan } from "./news.ts";
import { nextOpenDay, planAfterEdit } from "./one-off.ts";
import { startPlan } from "./plan.ts";
import { dayOfChange, storePlan } from "./planner.ts";
import { ended, occurrencesInReach } from "./replan.ts";
import { isScheduled, nextScheduledDays } from "./schedule.ts";

const changes = z.extend(z.partial(choreFields), { id, expect: expected });
const includeCurrent = z.optional(z.boolean());

type Target = { id: string; expect?: Record<string, unknown> };

function requireSoundTerms(scope: CommandScope, terms: ChoreTerms): void {
  if (!isParent(scope.actor) && (terms.assignment !== "one" || !terms.needsApproval)) refuse("parents_only");
  const fault = termsFault(terms);
  if (fault) throw new Refused(fault);
  for (const childId of terms.childIds) requireChild(scope, childId);
  requireWithinLimit(terms.rewardMinor, scope.family.currency, "rewardMinor");
}

/** The chore as it becomes active, with the first turn on its first day. */
function started(scope: CommandScope, chore: Omit<Chore, "state" | "active" | "turnsFrom">): Chore {
  const [turnsFrom = refuseField("endDate", "never_due")] = nextScheduledDays(chore, dayOfChange(scope), 1);
  const limit = LIMITS.activeChores;
  if (scope.draft.find("chores", { state: "active" }).length >= limit) refuse("limit_chores", { limit });
  return { ...chore, turnsFrom, firstTurn: undefined, state: "active", active: true };
}

/** A chore that the actor may change: any for a parent, and their own proposal for a child. */
function requireOwn(scope: CommandScope, input: Target): Chore {
  const chore = requireVisible(scope, "chores", input.id);
  if (!isParent(scope.actor) && chore.active) {
    refuse(chore.createdBy === scope.actor.id && input.expect ? "proposal_decided" : "parents_only", {
      by: chore.decidedBy,
    });
  }
  requireUnchanged(input, chore, chore.editedBy);
  return chore;
}

function requireProposal(scope: CommandScope, input: Target, wanted: Chore["state"]): Chore {
  const { state, decidedBy: by } = requireVisible(scope, "chores", input.id);
  if (state !== "proposed") (state === wanted ? alreadySo : refuse)("proposal_decided", { by });
  return requireOwn(scope, input);
}

/** The chore with the given fields. It is the same chore when they change nothing. */
function revised(scope: CommandScope, current: Chore, given: Partial<ChoreFields>): Chore {
  const { title = current.title, rewardMinor = current.rewardMinor } = given;
  const { repeat = current.repeat, dueDate = current.dueDate } = given;
  const next = { ...current, ...choreTerms({ ...given, title, rewardMinor, repeat, dueDate }, current) };
  requireSoundTerms(scope, next);
  return isSameValue(next, current)
    ? current
    : { ...next, editedBy: scope.actor.id, revision: current.revision + 1 };
}

export const addChore = command({
  summary: "Plan a chore; a child's is a proposal until a parent accepts it",
  method: "POST",
  path: "/chores",
  who: "anyone",
  input: z.extend(choreFields, { id }),
  rule(scope, input) {
    const { draft, actor, family } = scope;
    const terms = choreTerms(input);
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

    if (isParent(actor))
      return tellOfPlan(scope, startPlan(scope, draft.add("chores", started(scope, chore))));
    const limit = LIMITS.openProposals;
    const proposals = draft.find("chores", { state: "proposed", childId: actor.id });
    if (proposals.length >= limit) refuse("limit_proposals", { limit });
    draft.add("chores", { ...chore, turnsFrom: terms.dueDate, state: "proposed", active: false });
    tell(scope, "parents", { kind: "choreProposed", ...proposalFacts(chore) });
  },
});

function proposalFacts(chore: Pick<Chore, "id" | "title" | "rewardMinor" | "createdBy">): {
  choreId: string;
  childId: string;
  title: string;
  rewardMinor: number;
} {
  return { choreId: chore.id, childId: chore.createdBy, title: chore.title, rewardMinor: chore.rewardMinor };
}

export const editChore = command({
  summary: "Change a chore and its open occurrences after today, or a proposal",
  method: "PATCH",
  path: "/chores/:id",
  who: "anyone",
  input: z.extend(changes, { includeCurrent, turn: z.optional(z.object({ date: day, childId: id })) }),
  rule(scope, input) {
    const { includeCurrent, turn } = input;
    const before = requireOwn(scope, input);
    if (before.state === "declined") refuse("proposal_decided", { by: before.decidedBy });
    if (!before.active) return void scope.draft.update("chores", before, revised(scope, before, input));

    const existing = occurrencesInReach(scope, before);
    // The day on which it began to repeat is not the day on which it is wanted once.
    const since = dayOfChange(scope);
    const namesNoDay = !input.dueDate || (input.dueDate === before.dueDate && input.dueDate < since);
    const keepsNextDay = input.repeat === "none" && before.repeat !== "none" && namesNoDay;
    const dueDate = keepsNextDay
      ? (nextOpenDay(existing, since)?.date ?? nextScheduledDays(before, since, 1)[0] ?? since)
      : input.dueDate;
    const chore = revised(scope, before, { ...input, dueDate });
    if (turn && !(chore.childIds.includes(turn.childId) && isScheduled(chore, turn.date)))
      refuseField("turn", "invalid");
    if (chore === before && !includeCurrent && !turn) return;
    const plan = planAfterEdit(scope, { before, chore, existing, includeCurrent, turn });
    tellOfPlan(scope, storePlan(scope, before, plan));
  },
});

export const deleteChore = command({
  summary: "Delete a chore and its open occurrences after today, or withdraw a proposal",
  method: "DELETE",
  path: "/chores/:id",
  who: "anyone",
  input: z.object({ id, includeCurrent, expect: expected }),
  rule(scope, input) {
    if (isParent(scope.actor) && (scope.draft.get("chores", input.id)?.state ?? "ended") === "ended")
      alreadySo("not_found");
    const chore = requireOwn(scope, input);
    tellOfPlan(scope, storePlan(scope, chore, ended(scope, chore, input.includeCurrent)));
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
    const proposal = requireProposal(scope, input, "active");
    const terms = revised(scope, proposal, input);
    // Given wholly to a sibling, it would leave its child's sight without an answer.
    if (!terms.childIds.includes(proposal.createdBy)) refuseField("childIds", "proposer_required");
    const keepsItsDate = terms.repeat === "none" && terms.dueDate === proposal.dueDate;
    const chore = started(scope, {
      ...terms,
      dueDate: keepsItsDate ? latest(terms.dueDate, dayOfChange(scope)) : terms.dueDate,
      proposedRewardMinor: proposal.rewardMinor,
      decidedBy: actor.id,
      decidedOn: today,
      editedBy: actor.id,
      revision: proposal.revision + 1,
    });
    tellOfPlan(scope, startPlan(scope, draft.update("chores", proposal, chore)), [proposal.createdBy]);
    tell(scope, "child", {
      kind: "proposalAccepted",
      ...proposalFacts(chore),
      changed: terms !== proposal || undefined,
      formerRewardMinor: chore.rewardMinor === proposal.rewardMinor ? undefined : proposal.rewardMinor,
    });
  },
});

export const declineProposal = command({
  summary: "Decline a child's proposal",
  method: "POST",
  path: "/chores/:id/decline",
  who: "parent",
  input: z.object({ id, reason: note, expect: expected }),
  rule(scope, input) {
    const { draft, actor, today } = scope;
    const proposal = requireProposal(scope, input, "declined");
    const reason = input.reason || undefined;
    draft.update("chores", proposal, { state: "declined", decidedBy: actor.id, decidedOn: today, reason });
    tell(scope, "child", { kind: "proposalDeclined", ...proposalFacts(proposal), reason });
  },
});
