import type { CodeInfo, Day, LedgerFilter } from "@pocket/rules";

export type TabRoutes = Record<"Overview" | "Calendar" | "Goals" | "Settings", undefined>;

export type FamilyRoutes = {
  Home: undefined;
  Queue: undefined;
  Child: { childId: string; filter?: LedgerFilter };
  Entry: { childId: string; type: "spend" | "deposit" };
  EntryDetail: { id: string; isUndone?: boolean };
  Correction: { id: string };
  Adjustment: { childId: string; takeOffMinor?: number; note?: string };
  Statement: { childId: string };
  Allowance: { childId: string };
  GoalEditor: { childId: string; id?: string };
  Chores: undefined;
  ChoreEditor: { id?: string; date?: Day; childId?: string };
  Occurrence: { id: string };
  Away: undefined;
  Approvals: undefined;
  ChildEditor: { id?: string } | undefined;
  Member: { id: string };
  Coparent: undefined;
  FamilyEditor: undefined;
  Account: undefined;
  Password: undefined;
};

export type NoFamilyRoutes = { CreateFamily: undefined; JoinFamily: undefined };

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: { mode: "signUp" | "signIn" };
  Reset: { email: string };
  JoinCode: undefined;
  JoinPin: { code: string; child: CodeInfo };
};

type Routes = FamilyRoutes & NoFamilyRoutes & SignedOutRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
