import type { Happening } from "../records/news.ts";
import { Household } from "./household.ts";
import type { Day } from "../time/days.ts";

export const MONDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-05" };

/** Ava's payouts as "date amount". */
export function paid(home: Household, from?: Day): string[] {
  return home
    .all("transactions", { type: "allowance", date: { from } })
    .map(({ date, amountMinor }) => `${date} ${amountMinor}`);
}

export function paying(rule: { startDate: Day }, today = rule.startDate): Household {
  const home = new Household(today);
  home.must("setAllowance", rule);
  return home;
}

export function newsOf(home: Household, readerId: string, kind: Happening["kind"]): Happening[] {
  return home.all("news", { readerId }).flatMap(({ about }) => (about.kind === kind ? [about] : []));
}

export function expire(home: Household): void {
  const families = home.all("families").map((family) => ({ ...family, paidUntil: home.now }));
  home.records = { ...home.records, families: new Map(families.map((family) => [family.id, family])) };
  home.goTo(home.today);
}
