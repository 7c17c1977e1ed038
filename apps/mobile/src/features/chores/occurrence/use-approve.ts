import { useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { asShown, type Occurrence } from "@pocket/rules";
import { showToast } from "@pocket/ui";

import { useReport } from "../../../frame/refusals.tsx";

/** Says that these were approved, and offers to undo it. */
export function useApprovalToast(): (approved: Occurrence[]) => void {
  const t = useText();
  const report = useReport();
  const session = useSession();
  return (approved) =>
    showToast({
      message: t("approvals.approved", { count: approved.length }),
      action: {
        label: t("common.undo"),
        onPress: () => report(session.queueAll("undoApproval", approved)),
      },
    });
}

/** Approves occurrences as they are shown. `childId` names who did one that nobody has claimed. */
export function useApprove(): (occurrences: Occurrence[], childId?: string) => Promise<void> {
  const report = useReport();
  const announce = useApprovalToast();
  const session = useSession();
  return async (occurrences, childId) => {
    const inputs = occurrences.map((each) => ({ ...asShown(each), childId }));
    if (await report(session.queueAll("approveOccurrence", inputs))) announce(occurrences);
  };
}
