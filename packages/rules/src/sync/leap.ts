import type { Family } from "../records/family.ts";
import { type Day, daysBetween } from "../time/days.ts";

export const DAYS_WITHOUT_A_LEAP = 10;
const LONGEST_LEAP_BELIEVED_DAYS = 400;
const DAYS_A_DEVICE_MAY_LAG = 2;
const DAYS_UNTIL_AT_REST = 60;

/** What a request says about the date. */
export interface Witness {
  deviceDate?: Day;
  /** A parent has confirmed the server's date. */
  confirms?: boolean;
}

/** Long downtime, or a wrong clock. */
export function isLeap(today: Day, serverDate: Day): boolean {
  return daysBetween(today, serverDate) > DAYS_WITHOUT_A_LEAP;
}

/** Whether the family stays on its own today, since what a wrong clock pays cannot be taken back. */
export function isDoubted(today: Day, serverDate: Day, { deviceDate, confirms }: Witness): boolean {
  if (confirms || !isLeap(today, serverDate)) return false;
  return (
    daysBetween(today, serverDate) > LONGEST_LEAP_BELIEVED_DAYS ||
    (deviceDate !== undefined && daysBetween(deviceDate, serverDate) > DAYS_A_DEVICE_MAY_LAG)
  );
}

/** An expired family that nobody uses waits for its next request. */
export function isAtRest({ subscriptionStatus }: Family, lastRequestOn: Day, serverDate: Day): boolean {
  return subscriptionStatus === "expired" && daysBetween(lastRequestOn, serverDate) >= DAYS_UNTIL_AT_REST;
}
