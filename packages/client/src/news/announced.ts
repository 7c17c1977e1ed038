import { type Day, type News, NEWS_KEPT_DAYS, plusDays } from "@pocket/rules";

import type { Device } from "../device.ts";
import { announcedKey, parseStored } from "../storage-keys.ts";

/**
 * The unread news that this device has not announced yet, which from now on counts as announced. The first call
 * after signing in gives none, since that is history. It does not depend on which tab or sync brought the news.
 */
export async function takeUnannounced(
  device: Device,
  memberId: string,
  unread: readonly News[],
  today: Day,
): Promise<News[]> {
  const key = announcedKey(memberId);
  let fresh: News[] = [];
  await device.exclusively(key, async () => {
    const announced = parseStored<Record<string, Day>>((await device.storage.read([key]))[0]);
    if (announced) fresh = unread.filter(({ id }) => !announced[id]);
    if (announced && fresh.length === 0) return;
    const oldest = plusDays(today, -NEWS_KEPT_DAYS);
    const kept = Object.entries(announced ?? {}).filter(([, date]) => date >= oldest);
    await device.storage.write({
      [key]: JSON.stringify(Object.fromEntries([...kept, ...unread.map(({ id, date }) => [id, date])])),
    });
  });
  return fresh;
}
