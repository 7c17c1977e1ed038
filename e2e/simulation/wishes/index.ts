import { COMMAND_NAMES, commandNamed, isCleared } from "@pocket/rules";

import { CHORE_WISHES } from "./chores.ts";
import { FAMILY_WISHES } from "./family.ts";
import { ALLOWANCE_WISHES, LEDGER_WISHES } from "./money.ts";
import { viewOf } from "./view.ts";

export const QUEUEABLE = COMMAND_NAMES.filter((name) => !commandNamed(name).needsConnection);
export const WISHES = { ...LEDGER_WISHES, ...ALLOWANCE_WISHES, ...CHORE_WISHES, ...FAMILY_WISHES };

// What a family does most, and what the rarer commands need to act on.
const EVERYDAY = [
  "recordEntry",
  "recordEntry",
  "addChore",
  "markDone",
  "markDone",
  "approveOccurrence",
  "moveGoalMoney",
  "askToChange",
];
const TRIES = 8;

/** A command that the member might give, from what their device shows alone. */
export function wishOf(session, dice, entryIds) {
  const me = session.store.getState().records.members.get(session.memberId);
  if (!me) return undefined;
  const names = [...QUEUEABLE, ...EVERYDAY, ...EVERYDAY].filter((name) =>
    isCleared(me, commandNamed(name).who),
  );
  for (let count = 0; count < TRIES; count++) {
    const name = dice.pick(names);
    const wish = WISHES[name](viewOf(session, dice, entryIds));
    if (wish) return { name, purses: [], within: [], ...wish };
  }
}
