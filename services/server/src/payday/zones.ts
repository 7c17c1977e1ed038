import {
  accessEndsAt,
  type Day,
  earliest,
  type Family,
  type Instant,
  plusDays,
  refuseField,
} from "@pocket/rules";

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const formats = new Map<string, Intl.DateTimeFormat>();

export function dateInZone(timeZone: string, at: Date | number): Day {
  const key = timeZone.toLowerCase();
  // Swedish dates are written YYYY-MM-DD.
  const format = formats.get(key) ?? new Intl.DateTimeFormat("sv-SE", { timeZone });
  formats.set(key, format);
  return format.format(at);
}

export function requireZone(timeZone: string): void {
  try {
    dateInZone(timeZone, 0);
  } catch {
    refuseField("timeZone", "bad_time_zone");
  }
}

/** The first moment of a later date. It is searched for, because some zones skip midnight itself. */
export function endOfDay({ today, timeZone }: Pick<Family, "today" | "timeZone">): Instant {
  let within = Date.parse(plusDays(today, -1)) / QUARTER_HOUR_MS;
  let after = Date.parse(plusDays(today, 2)) / QUARTER_HOUR_MS;
  while (after - within > 1) {
    const middle = Math.floor((within + after) / 2);
    if (dateInZone(timeZone, middle * QUARTER_HOUR_MS) > today) after = middle;
    else within = middle;
  }
  return new Date(after * QUARTER_HOUR_MS).toISOString();
}

export function nextDueAt(family: Family): Instant {
  return earliest(endOfDay(family), accessEndsAt(family));
}
