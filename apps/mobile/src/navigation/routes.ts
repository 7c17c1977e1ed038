import type { Day } from "@pocket/rules";

export type TabRoutes = Record<"Overview" | "Calendar" | "Goals" | "Settings", undefined>;

export type FamilyRoutes = {
  Home: undefined;
  Queue: undefined;
  Child: { childId: string };
  Entry: { childId: string; type: "spend" | "deposit" };
  Allowance: { childId: string };
  GoalEditor: { childId: string };
  ChoreEditor: { id?: string; date?: Day };
  Approvals: undefined;
  ChildEditor: { id?: string };
  Occurrence: { id: string };
  Statement: { childId: string };
  Adjustment: { childId: string };
  Member: { id: string };
};

export type SignedOutRoutes = { Welcome: undefined; SignIn: { mode: "signUp" | "signIn" | "join" } };

type Routes = FamilyRoutes & SignedOutRoutes;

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
