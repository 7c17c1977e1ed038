import { compareNews, type News, NEWS_KEPT_DAYS, plusDays } from "@pocket/rules";
import { useMemo } from "react";

import { useSession } from "../hooks/providers.tsx";
import { useRecords, useToday } from "../hooks/records.ts";

/** The member's news of the last 30 days, newest first. */
export function useNews(): { news: News[]; unread: News[] } {
  const { memberId } = useSession();
  const records = useRecords("news");
  const today = useToday();
  return useMemo(() => {
    const tooOld = plusDays(today, -NEWS_KEPT_DAYS);
    const news = [...records.values()]
      .filter(({ readerId, date }) => readerId === memberId && date > tooOld)
      .sort((a, b) => compareNews(b, a));
    return { news, unread: news.filter(({ read }) => !read) };
  }, [records, memberId, today]);
}
