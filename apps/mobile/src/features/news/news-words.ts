import { groupedBy, type Happening, type News } from "@pocket/rules";

import type { NewsWording, NewsWords, Wording } from "../../frame/wording.ts";
import { ALLOWANCE_NEWS_WORDS } from "../allowance/index.ts";
import { CHORE_NEWS_WORDS } from "../chores/index.ts";
import { FAMILY_NEWS_WORDS } from "../family/index.ts";
import { GOAL_NEWS_WORDS } from "../goals/index.ts";
import { LEDGER_NEWS_WORDS } from "../ledger/index.ts";

const TITLES_A_NOTIFICATION = 4;

const NEWS_WORDS: NewsWording<Happening> = {
  ...ALLOWANCE_NEWS_WORDS,
  ...CHORE_NEWS_WORDS,
  ...FAMILY_NEWS_WORDS,
  ...GOAL_NEWS_WORDS,
  ...LEDGER_NEWS_WORDS,
};

export function newsWords(news: News, wording: Wording): Omit<NewsWords, "details"> & { details: string } {
  const { details = [], ...words } = NEWS_WORDS[news.about.kind].one(news as never, wording);
  return { ...words, details: details.filter(Boolean).join(" · ") };
}

/** One notification for all that one sync brought. */
export function notificationWords(batch: [News, ...News[]], wording: Wording): [title: string, body: string] {
  const { title, details } = newsWords(batch[0], wording);
  if (batch.length === 1) return [title, details];

  const alike = groupedBy(batch, ({ about, by }) => about.kind + by);
  const lines = [...alike.values()].flatMap((group) => {
    const summary = group.length > 1 && NEWS_WORDS[group[0].about.kind].many?.(group as never, wording);
    return summary || group.map((news) => newsWords(news, wording).title);
  });
  if (lines.length === 1) return [lines.join(), wording.t("news.seeAll")];
  return [
    wording.t("news.several", { count: batch.length }),
    lines.slice(0, TITLES_A_NOTIFICATION).join("\n"),
  ];
}
