import type { ChoreNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const CHORE_NEWS_WORDS: NewsWording<ChoreNews> = {};
