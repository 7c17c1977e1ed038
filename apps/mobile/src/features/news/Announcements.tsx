import { takeUnannounced, useMe, useNews, useSession, useToday } from "@pocket/client";
import { device, pushGateway } from "@pocket/device";
import { COMMANDS_A_BATCH, type News } from "@pocket/rules";
import { useEffect, useEffectEvent } from "react";

import { useWording } from "../../frame/use-wording.ts";
import { notificationWords } from "./news-words.ts";
import { useNotificationPermission } from "./use-notification-permission.ts";

// Many approvals come in several batches, and are still one thing to tell.
const NEXT_BATCH_MS = 2000;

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
    const take = (): void =>
      void takeUnannounced(device, memberId, unread, today).then(
        (news) => pushGateway.fire(news),
        () => {},
      );
    if (unread.length < COMMANDS_A_BATCH) return take();
    const timer = setTimeout(take, NEXT_BATCH_MS);
    return () => clearTimeout(timer);
  }, [memberId, unread, today]);
  return null;
}
