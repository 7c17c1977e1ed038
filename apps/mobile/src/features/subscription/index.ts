export { SubscriptionNotice } from "./SubscriptionNotice.tsx";
export { PaywallProvider, useOpenPaywall, useWhenSubscribed } from "./paywall.tsx";
