import type { ReactElement } from "react";

import { SIGNED_OUT_SCREENS } from "../features/account/screens.ts";
import { SIGNED_OUT_ADDRESSES } from "../routes/account.ts";
import { StackOf } from "./stack.tsx";

export function SignedOutNavigator(): ReactElement {
  return <StackOf screens={SIGNED_OUT_SCREENS} addresses={SIGNED_OUT_ADDRESSES} />;
}
