import { useCommand, useNameOf, useToday, useUndecided } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown } from "@pocket/rules";
import { EmptyState } from "@pocket/ui";
import type { ReactElement } from "react";

import { DecisionCard } from "./DecisionCard.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { useReport } from "../../shell/refusals.tsx";

export function ApprovalsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const nameOf = useNameOf();
  const approve = useCommand("approveOccurrence");
  const reject = useCommand("rejectOccurrence");
  const accept = useCommand("acceptProposal");
  const decline = useCommand("declineProposal");
  const { done, proposals } = useUndecided();
  return (
    <Screen title={t("approvals.title")}>
      {done.length + proposals.length === 0 && (
        <EmptyState icon="checkAll" tone="positive" title={t("approvals.empty")} />
      )}
      {done.map((each) => (
        <DecisionCard
          key={each.id}
          title={each.title}
          rewardMinor={each.rewardMinor}
          about={`${nameOf(each.childId)} · ${format.relativeDay(each.date, today)}`}
          onApprove={() => report(approve(asShown(each)))}
          onReject={(reason) => report(reject({ ...asShown(each), reason }))}
        />
      ))}
      {proposals.map(({ id, revision, title, rewardMinor, childId, repeat }) => (
        <DecisionCard
          key={id}
          title={title}
          rewardMinor={rewardMinor}
          about={[nameOf(childId), t("approvals.proposal"), t(`chores.repeats.${repeat}`)].join(" · ")}
          onApprove={() => report(accept({ id, expect: { revision } }))}
          onReject={(reason) => report(decline({ id, reason, expect: { revision } }))}
        />
      ))}
    </Screen>
  );
}
