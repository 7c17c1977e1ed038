import type { ReactElement } from "react";

import { AdjustmentScreen } from "../screens/adjustment/AdjustmentScreen.tsx";
import { AllowanceScreen } from "../screens/allowance/AllowanceScreen.tsx";
import { ApprovalsScreen } from "../screens/approvals/ApprovalsScreen.tsx";
import { AwayScreen } from "../screens/away/AwayScreen.tsx";
import { ChildEditorScreen } from "../screens/child-editor/ChildEditorScreen.tsx";
import { ChildScreen } from "../screens/child/ChildScreen.tsx";
import { ChoreEditorScreen } from "../screens/chore-editor/ChoreEditorScreen.tsx";
import { ChoresScreen } from "../screens/chores/ChoresScreen.tsx";
import { EntryDetailScreen } from "../screens/entry-detail/EntryDetailScreen.tsx";
import { CorrectionScreen } from "../screens/entry/CorrectionScreen.tsx";
import { EntryScreen } from "../screens/entry/EntryScreen.tsx";
import { GoalEditorScreen } from "../screens/goal-editor/GoalEditorScreen.tsx";
import { CoparentScreen } from "../screens/member/CoparentScreen.tsx";
import { MemberScreen } from "../screens/member/MemberScreen.tsx";
import { OccurrenceScreen } from "../screens/occurrence/OccurrenceScreen.tsx";
import { PaywallProvider } from "../screens/paywall/paywall.tsx";
import { QueueScreen } from "../screens/queue/QueueScreen.tsx";
import { AccountScreen } from "../screens/settings/AccountScreen.tsx";
import { FamilyEditorScreen } from "../screens/settings/FamilyEditorScreen.tsx";
import { PasswordScreen } from "../screens/settings/PasswordScreen.tsx";
import { StatementScreen } from "../screens/statement/StatementScreen.tsx";
import { Announcements } from "../shell/Announcements.tsx";
import { HomeTabs } from "./HomeTabs.tsx";
import type { FamilyRoutes } from "./routes.ts";
import { type Screens, StackOf } from "./stack.tsx";

const SCREENS: Screens<FamilyRoutes> = {
  Home: HomeTabs,
  Queue: QueueScreen,
  Child: ChildScreen,
  Entry: EntryScreen,
  EntryDetail: EntryDetailScreen,
  Correction: CorrectionScreen,
  Adjustment: AdjustmentScreen,
  Statement: StatementScreen,
  Allowance: AllowanceScreen,
  GoalEditor: GoalEditorScreen,
  Chores: ChoresScreen,
  ChoreEditor: ChoreEditorScreen,
  Occurrence: OccurrenceScreen,
  Away: AwayScreen,
  Approvals: ApprovalsScreen,
  ChildEditor: ChildEditorScreen,
  Member: MemberScreen,
  Coparent: CoparentScreen,
  FamilyEditor: FamilyEditorScreen,
  Account: AccountScreen,
  Password: PasswordScreen,
};

/** A family that was created just now goes on to its first child. */
export function FamilyNavigator({ isNew }: { isNew: boolean }): ReactElement {
  return (
    <PaywallProvider>
      <StackOf screens={SCREENS} goesOnTo={isNew ? "ChildEditor" : undefined} />
      <Announcements />
    </PaywallProvider>
  );
}
