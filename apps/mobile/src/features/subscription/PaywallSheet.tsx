import { useMe, useNameOf, useOwnFamily } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isChild, isOwner } from "@pocket/rules";
import { EmptyState, Sheet } from "@pocket/ui";
import type { ReactElement } from "react";

import { whatEnded } from "./ended-words.ts";
import { PlanChoice } from "./PlanChoice.tsx";

export function PaywallSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const t = useText();
  const me = useMe();
  const family = useOwnFamily();
  const owner = useNameOf()(family.ownerUserId) ?? "";
  const isExpired = family.subscriptionStatus === "expired";
  return (
    <Sheet visible={visible} onClose={onClose} title={t("paywall.title")}>
      {isOwner(me) ? (
        <PlanChoice onSubscribed={onClose} />
      ) : (
        <EmptyState
          icon="subscription"
          title={isChild(me) ? t("paywall.askAParent") : t("paywall.askOwner", { name: owner })}
          message={t(isExpired ? whatEnded(family) : "paywall.ownerOnly")}
        />
      )}
    </Sheet>
  );
}
