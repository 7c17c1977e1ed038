import { useIsParent, useOwnFamily, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isTrialsLastDay } from "@pocket/rules";
import { Notice } from "@pocket/ui";
import type { ReactElement } from "react";

import { whatEnded } from "./ended-words.ts";
import { useOpenPaywall } from "./paywall.tsx";

/** So that nobody learns of the trial's end from a refused tap, with or without notifications. */
export function SubscriptionNotice(): ReactElement | null {
  const t = useText();
  const openPaywall = useOpenPaywall();
  const isParent = useIsParent();
  const family = useOwnFamily();
  const isLastDay = useSessionState(({ cache }) => !!cache && isTrialsLastDay(family, cache.syncedAt));
  const isExpired = family.subscriptionStatus === "expired";
  if (!isExpired && !(isLastDay && isParent)) return null;
  return (
    <Notice
      tone="warning"
      icon="subscription"
      message={t(isExpired ? whatEnded(family) : "paywall.trialEnding")}
      action={{ label: t(isParent ? "paywall.choose" : "common.more"), onPress: openPaywall }}
    />
  );
}
