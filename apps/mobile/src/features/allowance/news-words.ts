import type { AllowanceNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const ALLOWANCE_NEWS_WORDS: NewsWording<AllowanceNews> = {};
