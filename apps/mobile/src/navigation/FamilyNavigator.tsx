import type { ReactElement } from "react";

import { Announcements } from "../features/news/index.ts";
import { RefusedWrites } from "../features/queue/index.ts";
import { PaywallProvider } from "../features/subscription/index.ts";
import { MEMBER_ADDRESSES } from "../routes/index.ts";
import { HomeTabs } from "./HomeTabs.tsx";
import { StackOf } from "./stack.tsx";

/** A family that was created just now goes on to its first child. */
export function FamilyNavigator({ isNew }: { isNew: boolean }): ReactElement {
  return (
    <PaywallProvider>
      <StackOf home={HomeTabs} addresses={MEMBER_ADDRESSES} goesOnTo={isNew ? "ChildEditor" : undefined} />
      <Announcements />
      <RefusedWrites />
    </PaywallProvider>
  );
}
