import type { NavigatorScreenParams } from "@react-navigation/native";
import type { ComponentType } from "react";

import { ACCOUNT_ADDRESSES, type AccountRoutes, type SignedOutRoutes } from "./account.ts";
import { ALLOWANCE_ADDRESSES, type AllowanceRoutes } from "./allowance.ts";
import { CHORE_ADDRESSES, type ChoreRoutes } from "./chores.ts";
import { FAMILY_ADDRESSES, type FamilyRoutes, type NoFamilyRoutes } from "./family.ts";
import { GOAL_ADDRESSES, type GoalRoutes } from "./goals.ts";
import { HOME_ADDRESSES, type HomeRoutes } from "./home.ts";
import { LEDGER_ADDRESSES, type LedgerRoutes } from "./ledger.ts";
import { NEWS_ADDRESSES, type NewsRoutes } from "./news.ts";
import { QUEUE_ADDRESSES, type QueueRoutes } from "./queue.ts";
import type { Addresses } from "./address.ts";

export type TabRoutes = Record<"Overview" | "Calendar" | "Goals" | "Settings", undefined>;

/** What a member of a family can open over the tabs. */
export type MemberRoutes = AccountRoutes &
  AllowanceRoutes &
  ChoreRoutes &
  FamilyRoutes &
  GoalRoutes &
  HomeRoutes &
  LedgerRoutes &
  NewsRoutes &
  QueueRoutes;

export const MEMBER_ADDRESSES: Addresses<MemberRoutes> = {
  ...ACCOUNT_ADDRESSES,
  ...ALLOWANCE_ADDRESSES,
  ...CHORE_ADDRESSES,
  ...FAMILY_ADDRESSES,
  ...GOAL_ADDRESSES,
  ...HOME_ADDRESSES,
  ...LEDGER_ADDRESSES,
  ...NEWS_ADDRESSES,
  ...QUEUE_ADDRESSES,
};

export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & MemberRoutes &
  NoFamilyRoutes &
  SignedOutRoutes;

/** A screen's component for each route. */
export type Screens<Params> = { [Name in keyof Params]: ComponentType<{ route: { params: Params[Name] } }> };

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
