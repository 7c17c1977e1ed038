import type { ReactElement } from "react";

import { Announcements } from "../features/news/index.ts";
import { RefusedWrites } from "../features/queue/index.ts";
import { PaywallProvider } from "../features/subscription/index.ts";
import { MEMBER_ADDRESSES, type MemberRoutes, type Screens } from "../routes/index.ts";
import { HomeTabs } from "./HomeTabs.tsx";
import { MEMBER_SCREENS } from "./member-screens.ts";
import { StackOf } from "./stack.tsx";

const SCREENS: Screens<MemberRoutes & { Home: undefined }> = { Home: HomeTabs, ...MEMBER_SCREENS };

/** A family that was created just now goes on to its first child. */
export function FamilyNavigator({ isNew }: { isNew: boolean }): ReactElement {
  return (
    <PaywallProvider>
      <StackOf screens={SCREENS} addresses={MEMBER_ADDRESSES} goesOnTo={isNew ? "ChildEditor" : undefined} />
      <Announcements />
      <RefusedWrites />
    </PaywallProvider>
  );
}
