import type { ReactElement } from "react";

import { AdjustmentScreen } from "../features/ledger/entry/AdjustmentScreen.tsx";
import { AllowanceScreen } from "../features/allowance/AllowanceScreen.tsx";
import { ApprovalsScreen } from "../features/home/approvals/ApprovalsScreen.tsx";
import { AwayScreen } from "../features/chores/away/AwayScreen.tsx";
import { ChildEditorScreen } from "../features/family/ChildEditorScreen.tsx";
import { ChildScreen } from "../features/home/child/ChildScreen.tsx";
import { ChoreEditorScreen } from "../features/chores/editor/ChoreEditorScreen.tsx";
import { ChoresScreen } from "../features/chores/ChoresScreen.tsx";
import { EntryDetailScreen } from "../features/ledger/detail/EntryDetailScreen.tsx";
import { CorrectionScreen } from "../features/ledger/entry/CorrectionScreen.tsx";
import { EntryScreen } from "../features/ledger/entry/EntryScreen.tsx";
import { GoalEditorScreen } from "../features/goals/GoalEditorScreen.tsx";
import { CoparentScreen } from "../features/family/CoparentScreen.tsx";
import { MemberScreen } from "../features/family/MemberScreen.tsx";
import { OccurrenceScreen } from "../features/chores/occurrence/OccurrenceScreen.tsx";
import { PaywallProvider } from "../features/subscription/paywall.tsx";
import { QueueScreen } from "../features/queue/QueueScreen.tsx";
import { AccountScreen } from "../features/account/AccountScreen.tsx";
import { FamilyEditorScreen } from "../features/family/settings/FamilyEditorScreen.tsx";
import { PasswordScreen } from "../features/account/PasswordScreen.tsx";
import { StatementScreen } from "../features/ledger/statement/StatementScreen.tsx";
import { Announcements } from "../features/news/Announcements.tsx";
import { HomeTabs } from "./HomeTabs.tsx";
import type { FamilyRoutes } from "../routes/index.ts";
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
