import { ACCOUNT_SCREENS, SIGNED_OUT_SCREENS } from "../features/account/screens.ts";
import { ALLOWANCE_SCREENS } from "../features/allowance/screens.ts";
import { CalendarScreen, CHORE_SCREENS } from "../features/chores/screens.ts";
import { FAMILY_SCREENS, NO_FAMILY_SCREENS, SettingsScreen } from "../features/family/screens.ts";
import { GOAL_SCREENS, GoalsScreen } from "../features/goals/screens.ts";
import { HOME_SCREENS } from "../features/home/screens.ts";
import { LEDGER_SCREENS } from "../features/ledger/screens.ts";
import { NEWS_SCREENS } from "../features/news/screens.ts";
import { QUEUE_SCREENS } from "../features/queue/screens.ts";
import type { Routes, Screens, TabRoutes } from "../routes/index.ts";

export type OtherRoutes = Omit<Routes & TabRoutes, "Home" | "Overview">;

/** Every screen but the overview, which the app opens on. */
export const OTHER_SCREENS: Screens<OtherRoutes> = {
  Calendar: CalendarScreen,
  Goals: GoalsScreen,
  Settings: SettingsScreen,
  ...SIGNED_OUT_SCREENS,
  ...NO_FAMILY_SCREENS,
  ...ACCOUNT_SCREENS,
  ...ALLOWANCE_SCREENS,
  ...CHORE_SCREENS,
  ...FAMILY_SCREENS,
  ...GOAL_SCREENS,
  ...HOME_SCREENS,
  ...LEDGER_SCREENS,
  ...NEWS_SCREENS,
  ...QUEUE_SCREENS,
};
