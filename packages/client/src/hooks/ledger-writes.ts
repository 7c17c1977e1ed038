import type { Answers, Balance, Change, CommandInput, Refusal } from "@pocket/rules";

import { DONE, type Outcome } from "../outcome.ts";
import { correctUnsent, undoUnsent } from "./ledger-unsent.ts";
import { usePreviewer } from "./preview.ts";
import { useSession } from "./providers.tsx";
import { useIsParent, useRecords } from "./records.ts";

type MoneyCommand =
  | "recordEntry"
  | "recordCount"
  | "correctEntry"
  | "undoEntry"
  | "transferMoney"
  | "approveMoneyRequest"
  | "buyGoal";

export type MoneyWrite = { [Name in MoneyCommand]: { name: Name; input: CommandInput<Name> } }[MoneyCommand];

function answered(write: MoneyWrite, answers: Answers): MoneyWrite {
  const given = Object.entries(answers).filter(([, answer]) => answer !== undefined);
  return { ...write, input: { ...write.input, ...Object.fromEntries(given) } } as MoneyWrite;
}

function balanceChanges(changes: readonly Change[]): { before: Balance; after: Balance }[] {
  return changes.flatMap(({ collection, before, after }) =>
    collection === "balances" && before && after ? { before, after } : [],
  );
}

function countQuestionIn(changes: readonly Change[]): Refusal | undefined {
  for (const { collection, after } of changes)
    if (collection === "news" && after?.about.kind === "mayBeCounted")
      return { code: "may_be_counted", details: { date: after.about.countedOn } };
  return undefined;
}

function debtIn(changes: readonly Change[]): { childId: string; shortMinor: number } | undefined {
  const { after } =
    balanceChanges(changes).find(
      ({ before, after }) => after.availableMinor < Math.min(0, before.availableMinor),
    ) ?? {};
  return after && { childId: after.childId, shortMinor: -after.availableMinor };
}

export interface MoneyWrites {
  /** The balances that the writes would change, as they would be. None, if one would be refused. */
  balancesAfter: (writes: readonly MoneyWrite[], answers: Answers) => Balance[];
  /**
   * Sends the writes, which are of one command, or none if one is refused or needs a parent's answer first. The refusal
   * `may_be_counted` asks for `counted`, and any with `shortMinor` in its details asks for `advance`.
   */
  send: (writes: readonly MoneyWrite[], answers: Answers) => Promise<Outcome>;
}

/** The real rule finds the questions, on the device's records. */
export function useMoneyWrites(): MoneyWrites {
  const session = useSession();
  const isParent = useIsParent();
  const rows = useRecords("transactions");
  const previewOf = usePreviewer();
  const tryOut = (write: MoneyWrite, answers: Answers): ReturnType<typeof previewOf> => {
    const { name, input } = answered(write, answers);
    return previewOf(name, input);
  };

  function obstacleTo(write: MoneyWrite, answers: Answers): Outcome | undefined {
    const asGiven = tryOut(write, answers);
    const lenient = isParent && (asGiven.ok ? asGiven : tryOut(write, { ...answers, advance: true }));
    const refusal = asGiven.ok ? undefined : asGiven.refusals[0];
    // The session opens the paywall.
    if (refusal?.code === "subscription_expired") return undefined;
    if (!lenient || !lenient.ok) return asGiven.ok ? undefined : asGiven;
    const debt = answers.advance ? undefined : debtIn(lenient.value.changes);
    const question =
      countQuestionIn(lenient.value.changes) ??
      (debt && { code: "undo_overdraws" as const, ...refusal, details: { ...refusal?.details, ...debt } });
    return question && { ok: false, refusals: [question] };
  }

  async function submit({ name, input }: MoneyWrite): Promise<Outcome> {
    const lead = rows.get(input.id);
    if (lead && name === "undoEntry" && (await undoUnsent(session, lead))) return DONE;
    if (lead && name === "correctEntry" && (await correctUnsent(session, lead, input))) return DONE;
    return session.submit(name, input);
  }

  return {
    balancesAfter(writes, answers) {
      const previews = writes.map((write) => tryOut(write, answers));
      if (!previews.every((each) => each.ok)) return [];
      return previews.flatMap(({ value }) => balanceChanges(value.changes).map(({ after }) => after));
    },
    async send(writes, answers) {
      const obstacle = writes.map((write) => obstacleTo(write, answers)).find(Boolean);
      if (obstacle) return obstacle;
      const [first, ...others] = writes.map((each) => answered(each, answers));
      if (!first) return DONE;
      if (others.length === 0) return submit(first);
      return session.queueAll(
        first.name,
        [first, ...others].map(({ input }) => input),
      );
    },
  };
}
