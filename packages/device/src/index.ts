import { LocalBilling } from "./local-billing.ts";
import { notifier } from "./notifier";
import { LocalPushGateway } from "./push-gateway.ts";

export { device, ownServerUrl } from "./device.ts";
export { canShare, copyText, download, feelSuccess, guardUnload, shareText } from "./handoff";
export { printPage } from "./print";
export type { PushGateway } from "./push-gateway.ts";
export { regionalDefaults } from "./region.ts";
export { updates } from "./updates";

export const billing = new LocalBilling();
export const pushGateway = new LocalPushGateway(notifier);
