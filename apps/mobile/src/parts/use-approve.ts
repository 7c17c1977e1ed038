import { useCommand } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { asShown, type Occurrence } from "@pocket/rules";
import { showToast } from "@pocket/ui";

import { useReport } from "../shell/refusals.tsx";

/** Says that these were approved, and offers to undo it. */
export function useApprovalToast(): (approved: Occurrence[]) => void {
  const t = useText();
  const report = useReport();
  const undoApproval = useCommand("undoApproval");
  return (approved) =>
    showToast({
      message: t("approvals.approved", { count: approved.length }),
      action: {
        label: t("common.undo"),
        onPress: () => approved.forEach(({ id }) => void report(undoApproval({ id }))),
      },
    });
}

/** Approves occurrences as they are shown, and stops at a refusal. `childId` names who did one that nobody has claimed. */
export function useApprove(): (occurrences: Occurrence[], childId?: string) => Promise<void> {
  const report = useReport();
  const announce = useApprovalToast();
  const approve = useCommand("approveOccurrence");
  return async (occurrences, childId) => {
    for (const each of occurrences) if (!(await report(approve({ ...asShown(each), childId })))) return;
    announce(occurrences);
  };
}
