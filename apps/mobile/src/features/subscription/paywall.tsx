import {
  recordOwnPurchase,
  useIsOnline,
  useMe,
  useOwnFamily,
  useSession,
  useSessionEvents,
} from "@pocket/client";
import { billing } from "@pocket/device";
import { isOwner } from "@pocket/rules";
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
  const isActive = useOwnFamily().subscriptionStatus === "active";
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive !== wasActive) {
    setWasActive(isActive);
    // The owner may have subscribed on another device.
    if (isActive) setVisible(false);
  }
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
  const isRecorded = useOwnFamily().subscriptionStatus === "active";
  const me = useMe();
  const isDue = useIsOnline() && isOwner(me) && !isRecorded;
  useEffect(() => {
    if (isDue) void recordOwnPurchase(session, billing);
  }, [isDue, session]);
}
