import type { ReactElement } from "react";

import { HomeTabs } from "./HomeTabs.tsx";
import type { FamilyRoutes } from "./routes.ts";
import { type Screens, StackOf } from "./stack.tsx";
import { AllowanceScreen } from "../screens/allowance/AllowanceScreen.tsx";
import { ApprovalsScreen } from "../screens/approvals/ApprovalsScreen.tsx";
import { ChildEditorScreen } from "../screens/child-editor/ChildEditorScreen.tsx";
import { ChildScreen } from "../screens/child/ChildScreen.tsx";
import { ChoreEditorScreen } from "../screens/chore-editor/ChoreEditorScreen.tsx";
import { EntryScreen } from "../screens/entry/EntryScreen.tsx";
import { GoalEditorScreen } from "../screens/goal-editor/GoalEditorScreen.tsx";
import { MemberScreen } from "../screens/member/MemberScreen.tsx";
import { PaywallProvider } from "../screens/paywall/paywall.tsx";
import { QueueScreen } from "../screens/queue/QueueScreen.tsx";
import { Announcements } from "../shell/Announcements.tsx";
import { AdjustmentScreen } from "../screens/adjustment/AdjustmentScreen.tsx";
import { OccurrenceScreen } from "../screens/occurrence/OccurrenceScreen.tsx";
import { StatementScreen } from "../screens/statement/StatementScreen.tsx";

const SCREENS: Screens<FamilyRoutes> = {
  Home: HomeTabs,
  Queue: QueueScreen,
  Child: ChildScreen,
  Entry: EntryScreen,
  Allowance: AllowanceScreen,
  GoalEditor: GoalEditorScreen,
  ChoreEditor: ChoreEditorScreen,
  Approvals: ApprovalsScreen,
  ChildEditor: ChildEditorScreen,
  Occurrence: OccurrenceScreen,
  Statement: StatementScreen,
  Adjustment: AdjustmentScreen,
  Member: MemberScreen,
};

export function FamilyNavigator(): ReactElement {
  return (
    <PaywallProvider>
      <StackOf screens={SCREENS} />
      <Announcements />
    </PaywallProvider>
  );
}
