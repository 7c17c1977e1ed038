import { takeUnannounced, useMe, useNews, useSession, useToday } from "@pocket/client";
import { device, pushGateway } from "@pocket/device";
import type { News } from "@pocket/rules";
import { useEffect, useEffectEvent } from "react";

import { useWording } from "../../frame/use-wording.ts";
import { notificationWords } from "./news-words.ts";
import { useNotificationPermission } from "./use-notification-permission.ts";

/** Announces unread news once on this device, as a notification. */
export function Announcements(): null {
  const wording = useWording();
  const { memberId } = useSession();
  const today = useToday();
  const { unread } = useNews();
  const { notifications, pushEndpoint } = useMe();
  useNotificationPermission(notifications, pushEndpoint);

  const announce = useEffectEvent(([first, ...others]: News[]) => {
    if (first && notifications) void pushGateway.showLocal(...notificationWords([first, ...others], wording));
  });
  useEffect(() => pushGateway.onMessage((news) => announce(news)), []);
  useEffect(() => {
    // A device too full to note an announcement would repeat it. The badge still shows.
    takeUnannounced(device, memberId, unread, today).then(
      (news) => pushGateway.fire(news),
      () => {},
    );
  }, [memberId, unread, today]);
  return null;
}
