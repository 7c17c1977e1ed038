import type { LedgerNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const LEDGER_NEWS_WORDS: NewsWording<LedgerNews> = {};
