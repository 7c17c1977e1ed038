import {
  accessEndsAt,
  type Day,
  earliest,
  type Family,
  type Instant,
  plusDays,
  refuseField,
  trialReminderAt,
} from "@pocket/rules";
import { LRUCache } from "lru-cache";

const QUARTER_HOUR_MS = 15 * 60 * 1000;

// Swedish dates are written YYYY-MM-DD.
const formats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat("sv-SE", { timeZone }),
});

// Every zone's day begins on a quarter of an hour, so all families in a zone share these answers.
const dates = new LRUCache<string, Day>({ max: 2000 });
const dayEnds = new LRUCache<string, Instant>({ max: 2000 });

function remembered(cache: LRUCache<string, string>, key: string, compute: () => string): string {
  const value = cache.get(key) ?? compute();
  cache.set(key, value);
  return value;
}

export function dateInZone(timeZone: string, at: Date | number): Day {
  return remembered(dates, `${Math.floor(Number(at) / QUARTER_HOUR_MS)} ${timeZone}`, () =>
    formats.memo(timeZone).format(at),
  );
}

function isZone(name: string): boolean {
  try {
    formats.memo(name);
    return true;
  } catch {
    return false;
  }
}

/** The zone's own name, from that name in any case or from its city alone. */
export function readZone(typed: string): string {
  const zones = Intl.supportedValuesOf("timeZone");
  const listed = zones.filter((zone) => `/${zone}`.toLowerCase().endsWith(`/${typed.toLowerCase()}`));
  // The list has only the old spelling of a renamed city.
  const name = typed.replace(/(?<![a-z])[a-z]/gi, (letter) => letter.toUpperCase());
  const areas = new Set(zones.map((zone) => zone.replace(/[^/]*$/, "")));
  const candidates = listed.length === 1 ? listed : [name, ...[...areas].map((area) => area + name)];
  return candidates.find(isZone) ?? refuseField("timeZone", "bad_time_zone");
}

/** The first moment of a later date. It is searched for, because some zones skip midnight itself. */
export function endOfDay({ today, timeZone }: Pick<Family, "today" | "timeZone">): Instant {
  return remembered(dayEnds, today + timeZone, () => {
    let within = Date.parse(plusDays(today, -1)) / QUARTER_HOUR_MS;
    let after = Date.parse(plusDays(today, 2)) / QUARTER_HOUR_MS;
    while (after - within > 1) {
      const middle = Math.floor((within + after) / 2);
      if (dateInZone(timeZone, middle * QUARTER_HOUR_MS) > today) after = middle;
      else within = middle;
    }
    return new Date(after * QUARTER_HOUR_MS).toISOString();
  });
}

/** When something next falls due that does not wait for midnight. */
export function nextMomentOf(family: Family): Instant | undefined {
  return trialReminderAt(family) ?? accessEndsAt(family);
}

export function nextDueAt(family: Family): Instant {
  return earliest(endOfDay(family), nextMomentOf(family));
}

export function startOfDay(today: Day, timeZone: string): Instant {
  return endOfDay({ today: plusDays(today, -1), timeZone });
}

/** The server's time of day on the family's own today: the time by which it lives while the date is doubted. */
export function ownTime(family: Family, moment: Date): Instant {
  const { today, timeZone } = family;
  const sinceMidnight = moment.getTime() - Date.parse(startOfDay(dateInZone(timeZone, moment), timeZone));
  const at = Date.parse(startOfDay(today, timeZone)) + sinceMidnight;
  return new Date(Math.min(at, Date.parse(endOfDay(family)) - 1)).toISOString();
}
