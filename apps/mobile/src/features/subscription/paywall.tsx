import { restorePlan, useIsOnline, useMe, useOwnFamily, useSession, useSessionEvents } from "@pocket/client";
import { billing } from "@pocket/device";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";

import { PaywallSheet } from "./PaywallSheet.tsx";

const OpenPaywallContext = createContext<() => void>(() => {});

export function PaywallProvider({ children }: { children: ReactNode }): ReactElement {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  useSessionEvents(({ type }) => type === "subscriptionNeeded" && open());
  useUnrecordedPurchase();
  return (
    <OpenPaywallContext value={open}>
      {children}
      <PaywallSheet visible={visible} onClose={() => setVisible(false)} />
    </OpenPaywallContext>
  );
}

export function useOpenPaywall(): () => void {
  return useContext(OpenPaywallContext);
}

/** Wraps a handler that leads to a write. While the subscription has expired, the paywall opens in its place. */
export function useWhenSubscribed(): (handler: () => void) => () => void {
  const openPaywall = useOpenPaywall();
  const isExpired = useOwnFamily().subscriptionStatus === "expired";
  return useCallback((handler) => (isExpired ? openPaywall : handler), [isExpired, openPaywall]);
}

/** The store may have taken a payment whose receipt never reached the server. */
function useUnrecordedPurchase(): void {
  const session = useSession();
  const isOwner = useMe().role === "parent";
  const isRecorded = useOwnFamily().subscriptionStatus === "active";
  const isDue = useIsOnline() && isOwner && !isRecorded;
  useEffect(() => {
    if (isDue)
      void billing.status().then((status) => {
        if (status === "active") void restorePlan(session, billing);
      });
  }, [isDue, session]);
}
