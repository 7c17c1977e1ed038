import * as goals from "./commands.ts";

export const GOAL_COMMANDS = { ...goals };
