import { useMe, useNameOf, useOwnFamily } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, Sheet } from "@pocket/ui";
import type { ReactElement } from "react";

import { PlanChoice } from "./PlanChoice.tsx";

export function PaywallSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const t = useText();
  const { role } = useMe();
  const { subscriptionStatus, ownerUserId } = useOwnFamily();
  const owner = useNameOf()(ownerUserId) ?? "";
  const isExpired = subscriptionStatus === "expired";
  return (
    <Sheet visible={visible} onClose={onClose} title={t("paywall.title")}>
      {role === "parent" ? (
        <PlanChoice onSubscribed={onClose} />
      ) : (
        <EmptyState
          icon="subscription"
          title={role === "child" ? t("paywall.askAParent") : t("paywall.askOwner", { name: owner })}
          message={t(isExpired ? "paywall.expired" : "paywall.ownerOnly")}
        />
      )}
    </Sheet>
  );
}
