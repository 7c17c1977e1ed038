import * as z from "zod/mini";

import { requireChild, requireVisible } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { id, note, positiveAmount, requiredText } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { alreadySo, refuse, refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { tell } from "../news/tell.ts";
import { type MoneyRequest, REQUEST_KINDS, type ToldRequest } from "../records/ledger.ts";
import { isParent } from "../records/roles.ts";
import { countAfter, writeEntry } from "./counts.ts";
import { answers, requireSound } from "./entries.ts";
import { told } from "./news.ts";
import type { NewRow } from "./post.ts";

function about({ childId, kind, amountMinor, note }: MoneyRequest): {
  childId: string;
  request: ToldRequest;
} {
  return { childId, request: { kind, amountMinor, note } };
}

/** The first decision wins. */
function close(
  scope: CommandScope,
  requestId: string,
  outcome: Pick<MoneyRequest, "status" | "reason">,
): MoneyRequest {
  const request = requireVisible(scope, "moneyRequests", requestId);
  if (request.status !== "waiting")
    (request.status === outcome.status ? alreadySo : refuse)("money_request_closed", {
      by: request.decidedBy,
    });
  return scope.draft.update("moneyRequests", request, { ...outcome, decidedBy: scope.actor.id });
}

export const requestMoney = command({
  summary: "Ask a parent to record a deposit, or to pay out cash",
  method: "POST",
  path: "/money-requests",
  who: "anyone",
  input: z.object({
    id,
    childId: z.optional(id),
    kind: z.enum(REQUEST_KINDS),
    amountMinor: positiveAmount,
    note: requiredText(LIMITS.noteLength),
  }),
  rule(scope, input) {
    const { draft, actor, family, today, now } = scope;
    if (!input.childId && isParent(actor)) refuseField("childId", "required");
    const { id: childId } = requireChild(scope, input.childId ?? actor.id);
    draft.requireUnused("moneyRequests", input.id);
    requireWithinLimit(input.amountMinor, family.currency);
    const limit = LIMITS.openMoneyRequests;
    if (draft.find("moneyRequests", { status: "waiting", childId }).length >= limit)
      refuse("limit_money_requests", { limit });
    const { rowCount } = draft.require("balances", childId);
    const request = draft.add("moneyRequests", {
      ...input,
      childId,
      rowCount,
      date: today,
      createdAt: now,
      status: "waiting",
    });
    tell(scope, "parents", { kind: "moneyRequested", ...about(request) });
  },
});

export const withdrawMoneyRequest = command({
  summary: "Withdraw a money request that is still waiting",
  method: "DELETE",
  path: "/money-requests/:id",
  who: "anyone",
  input: z.object({ id }),
  rule(scope, input) {
    const request = close(scope, input.id, { status: "withdrawn" });
    tell(scope, "child and parents", { kind: "moneyRequestWithdrawn", ...about(request) });
  },
});

export const approveMoneyRequest = command({
  summary: "Approve a money request, at another amount if wanted, and record it",
  method: "POST",
  path: "/money-requests/:id/approve",
  who: "parent",
  input: z.object({ id, amountMinor: z.optional(positiveAmount), counted: answers.counted }),
  rule(scope, input) {
    const request = close(scope, input.id, { status: "approved" });
    const amountMinor = input.amountMinor ?? request.amountMinor;
    const isCash = request.kind === "cash";
    const row: NewRow = {
      id: derivedId(request.id, "approval"),
      childId: request.childId,
      ...(isCash
        ? { type: "adjustment", kind: "cash", amountMinor: -amountMinor }
        : { type: "deposit", amountMinor }),
      note: request.note,
      date: scope.today,
      createdBy: scope.actor.id,
    };
    requireSound(scope, row);
    // The child had the money when they told of it, so a count since then may hold it. Cash is handed over only now.
    const asked = { date: request.date, place: request.rowCount };
    const count = countAfter(scope.draft.require("balances", request.childId), [asked]);
    if (count && !isCash && input.counted !== false) {
      row.date = request.date;
      if (count.date === row.date) row.counted = true;
    }
    const entry = writeEntry(scope, { rows: [row], advance: true, counted: input.counted });
    tell(scope, "child", { kind: "moneyRequestApproved", ...about(request), entry: told(entry) });
  },
});

export const declineMoneyRequest = command({
  summary: "Decline a money request",
  method: "POST",
  path: "/money-requests/:id/decline",
  who: "parent",
  input: z.object({ id, reason: note }),
  rule(scope, input) {
    const reason = input.reason || undefined;
    const request = close(scope, input.id, { status: "declined", reason });
    tell(scope, "child", { kind: "moneyRequestDeclined", ...about(request), reason });
  },
});
