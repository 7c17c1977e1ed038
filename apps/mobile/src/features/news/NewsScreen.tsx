import { useCommand, useNews, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type News, NEWS_READ_AT_ONCE } from "@pocket/rules";
import { EmptyState, ListRow, ListSlice, PageList, Text } from "@pocket/ui";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { Screen } from "../../frame/Screen.tsx";
import { useWording } from "../../frame/use-wording.ts";
import { newsWords } from "./news-words.ts";

export function NewsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { news, unread } = useNews();
  const [readBefore] = useState(() => new Set(news.filter(({ read }) => read).map(({ id }) => id)));
  useMarkedRead(unread);
  return (
    <Screen title={t("news.title")} scroll={news.length === 0}>
      {news.length === 0 ? (
        <EmptyState icon="news" title={t("news.empty")} message={t("news.emptyBody")} />
      ) : (
        <PageList
          items={news}
          row={(item, index) => {
            const isFirst = news[index - 1]?.date !== item.date;
            return (
              <>
                {isFirst && (
                  <Text
                    role="heading"
                    variant="overline"
                    tone="muted"
                    className={`px-1 pb-2 ${index > 0 ? "pt-4" : "pt-2"}`}
                  >
                    {format.relativeDay(item.date, today)}
                  </Text>
                )}
                <ListSlice first={isFirst} last={news[index + 1]?.date !== item.date}>
                  <NewsRow news={item} isNew={!readBefore.has(item.id)} />
                </ListSlice>
              </>
            );
          }}
        />
      )}
    </Screen>
  );
}

/** Opening the list reads it, on all the member's devices. */
function useMarkedRead(unread: News[]): void {
  const readNews = useCommand("readNews");
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unread.length > 0)
      void readNews({ ids: unread.slice(0, NEWS_READ_AT_ONCE).map(({ id }) => id) });
  }, [isFocused, unread, readNews]);
}

function NewsRow({ news, isNew }: { news: News; isNew: boolean }): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const { icon, title, details, opens } = newsWords(news, wording);
  return (
    <ListRow
      testID="news-item"
      icon={icon}
      tone={isNew ? "primary" : "neutral"}
      title={title}
      subtitle={details}
      status={isNew ? { icon: "news", tone: "primary", label: wording.t("news.new") } : undefined}
      chevron={!!opens}
      onPress={opens && (() => navigation.dispatch(CommonActions.navigate(opens[0], opens[1])))}
    />
  );
}
