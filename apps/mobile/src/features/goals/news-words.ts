import type { GoalNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const GOAL_NEWS_WORDS: NewsWording<GoalNews> = {};
