import { type News, useMe, useNameOf, useSessionEvents } from "@pocket/client";
import { pushGateway } from "@pocket/device";
import { type Formats, type Translate, useFormat, useText } from "@pocket/i18n";
import { useEffect, useEffectEvent } from "react";

import { useNotificationPermission } from "./use-notification-permission.ts";

function wordsFor(news: News, t: Translate, format: Formats, name: string): [title: string, body: string] {
  switch (news.kind) {
    case "choreDone":
    case "changeAsked":
    case "choreProposed":
      return [t(`news.${news.kind}`, { name }), news.title];
    case "deletionAsked":
      return [t("news.deletionAsked", { name }), t("news.deletionAskedBody")];
    case "trialEnding":
      return [t("news.trialEnding"), t("news.trialEndingBody")];
    case "payday":
      return [t("news.payday"), t("news.paydayBody", { amount: format.money(news.amountMinor) })];
    case "approved": {
      const { title, amountMinor } = news;
      return [
        t("news.approved"),
        amountMinor ? t("news.rewardBody", { title, amount: format.money(amountMinor) }) : title,
      ];
    }
    default:
      return [t(`news.${news.kind}`), [news.title, news.reason].filter(Boolean).join(": ")];
  }
}

/** Tells the member what sync brings: news as notifications. */
export function Announcements(): null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const { notifications, pushEndpoint } = useMe();
  useNotificationPermission(notifications, pushEndpoint);

  useSessionEvents((event) => {
    if (event.type === "news") pushGateway.fire(event.news);
  });

  const announce = useEffectEvent((news: News) => {
    const name = nameOf("childId" in news ? news.childId : undefined) ?? "";
    if (notifications) void pushGateway.showLocal(...wordsFor(news, t, format, name));
  });
  useEffect(() => pushGateway.onMessage((news) => announce(news)), []);
  return null;
}
