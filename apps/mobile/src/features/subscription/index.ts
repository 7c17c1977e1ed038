export { SubscriptionNotice } from "./SubscriptionNotice.tsx";
export { useOpenPaywall, useWhenSubscribed } from "./paywall.tsx";
