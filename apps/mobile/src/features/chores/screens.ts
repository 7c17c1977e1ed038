import type { ChoreRoutes } from "../../routes/chores.ts";
import type { Screens } from "../../routes/index.ts";
import { AwayScreen } from "./away/AwayScreen.tsx";
import { ChoresScreen } from "./ChoresScreen.tsx";
import { ChoreEditorScreen } from "./editor/ChoreEditorScreen.tsx";
import { OccurrenceScreen } from "./occurrence/OccurrenceScreen.tsx";
import { RoutinesScreen } from "./routines/RoutinesScreen.tsx";
import { StartersScreen } from "./starters/StartersScreen.tsx";

export { CalendarScreen } from "./calendar/CalendarScreen.tsx";

export const CHORE_SCREENS: Screens<ChoreRoutes> = {
  Chores: ChoresScreen,
  ChoreEditor: ChoreEditorScreen,
  Occurrence: OccurrenceScreen,
  Away: AwayScreen,
  Starters: StartersScreen,
  Routines: RoutinesScreen,
};
