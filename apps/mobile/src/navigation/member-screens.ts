import { ACCOUNT_SCREENS } from "../features/account/screens.ts";
import { ALLOWANCE_SCREENS } from "../features/allowance/screens.ts";
import { CHORE_SCREENS } from "../features/chores/screens.ts";
import { FAMILY_SCREENS } from "../features/family/screens.ts";
import { GOAL_SCREENS } from "../features/goals/screens.ts";
import { HOME_SCREENS } from "../features/home/screens.ts";
import { LEDGER_SCREENS } from "../features/ledger/screens.ts";
import { NEWS_SCREENS } from "../features/news/screens.ts";
import { QUEUE_SCREENS } from "../features/queue/screens.ts";
import type { MemberRoutes, Screens } from "../routes/index.ts";

export const MEMBER_SCREENS: Screens<MemberRoutes> = {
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
