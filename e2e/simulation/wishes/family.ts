import { drawJoinCode } from "@pocket/rules";

import { editing } from "./view.ts";

const codeFrom = (dice) => drawJoinCode(dice.bytes);
const colorFrom = (dice) => `#${dice.between(100_000, 999_999)}`;
const withCode = ({ childId, dice }) => ({
  input: { id: childId, joinCode: codeFrom(dice) },
  on: [],
  within: [childId],
});

export const FAMILY_WISHES = {
  addChild: ({ id, childIds, amountMinor, dice }) =>
    childIds.length < 5 && {
      input: { id, displayName: `New ${amountMinor}`, color: colorFrom(dice), joinCode: codeFrom(dice) },
      on: [id],
    },
  editChild: ({ childId, records, dice }) => ({
    input: {
      id: childId,
      ...editing(
        records.members.get(childId),
        dice.pick([{ color: colorFrom(dice) }, { birthYear: dice.between(2010, 2020) }]),
      ),
    },
    on: [childId],
  }),
  editMyself: ({ me, dice }) => ({
    input: editing(me, { locale: dice.pick(["en", "de", "da"]) }),
    on: [me.id],
  }),
  renewJoinCode: withCode,
  resetPin: withCode,
  askForDeletion: () => ({ input: {}, on: [] }),
  dropDeletionRequest: ({ childId }) => ({ input: { id: childId }, on: [], within: [childId] }),
  inviteCoparent: ({ dice }) => ({ input: { joinCode: codeFrom(dice) }, on: [] }),
  withdrawInvitation: () => ({ input: {}, on: [] }),
  readNews: ({ records }) => ({ input: { ids: [...records.news.keys()].slice(0, 100) }, on: [] }),
};
