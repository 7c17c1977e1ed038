import { useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { asShown, type Occurrence } from "@pocket/rules";
import { showToast } from "@pocket/ui";

import { useReport } from "../../../frame/refusals.tsx";
import { useOwingWords } from "../../ledger/index.ts";

/** Undoes exactly these approvals. It first names those who would owe, in a toast, as the rows may be gone. */
function useUndoApprovals(): (approved: Occurrence[]) => Promise<boolean> {
  const t = useText();
  const report = useReport();
  const owingWords = useOwingWords();
  const session = useSession();

  function debtsAfter(approved: Occurrence[]): [childId: string, owedMinor: number][] {
    const { balances } = session.store.getState().records;
    const left = new Map<string, number>();
    for (const { childId = "", rewardMinor } of approved.filter((each) => each.rewardMinor > 0))
      left.set(childId, (left.get(childId) ?? balances.get(childId)?.availableMinor ?? 0) - rewardMinor);
    return [...left].flatMap(([childId, minor]) => (minor < 0 ? [[childId, -minor]] : []));
  }

  return async function undo(approved, mayOwe: string[] = []): Promise<boolean> {
    const inputs = approved.map((each) => ({
      ...asShown(each),
      advance: mayOwe.includes(each.childId ?? ""),
    }));
    const undoing = session.queueAll("undoApproval", inputs);
    const outcome = await undoing;
    if (outcome.ok || outcome.refusals[0].code !== "undo_overdraws") return report(undoing);
    const debts = debtsAfter(approved);
    const sentences = debts.map(([childId, shortMinor]) => owingWords({ childId, shortMinor }));
    const onPress = (): unknown =>
      undo(
        approved,
        debts.map(([childId]) => childId),
      );
    showToast({
      tone: "warning",
      title: t("ledger.alreadyUsed"),
      message: sentences.join("\n"),
      action: { label: t("chores.undoAnyway"), onPress },
    });
    return false;
  };
}

/** Says that these were approved, and offers to undo it. */
export function useApprovalToast(): (approved: Occurrence[]) => void {
  const t = useText();
  const session = useSession();
  const undo = useUndoApprovals();
  return (occurrences) => {
    // As this member's approval left them, whatever sync brings before the tap.
    const approved = occurrences.flatMap(
      ({ id }) => session.store.getState().records.occurrences.get(id) ?? [],
    );
    showToast({
      message: t("approvals.approved", { count: occurrences.length }),
      action: { label: t("common.undo"), onPress: () => undo(approved) },
    });
  };
}

/** Approves occurrences as they are shown. `childId` names who did one that nobody has claimed. */
export function useApprove(): (occurrences: Occurrence[], childId?: string) => Promise<boolean> {
  const report = useReport();
  const announce = useApprovalToast();
  const session = useSession();
  return async (occurrences, childId) => {
    const inputs = occurrences.map((each) => ({ ...asShown(each), childId }));
    const isApproved = await report(session.queueAll("approveOccurrence", inputs));
    if (isApproved) announce(occurrences);
    return isApproved;
  };
}
