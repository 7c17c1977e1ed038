/** What one member's device shows, with the dice that choose from it. */
export function viewOf(session, dice, entryIds) {
  const { records, today } = session.store.getState();
  const me = records.members.get(session.memberId);
  // The order must not depend on ids that the server chooses, or a seed would not replay.
  const any = (collection, meets = () => true, order = (each) => each.id) =>
    dice.pick([...records[collection].values()].filter(meets).sort((a, b) => (order(a) < order(b) ? -1 : 1)));
  const children = [...records.members.values()].filter(({ role }) => role === "child");
  const childIds = children.map(({ id }) => id).sort();
  // Children who are added on the way have no device, and so get less attention.
  const withDevice = children.filter(({ displayName }) => !displayName.startsWith("New")).map(({ id }) => id);
  const isChild = me.role === "child";
  const childId = isChild ? me.id : dice.pick(dice.chance(85) ? withDevice.sort() : childIds);
  const [id, amountMinor] = [dice.id(), dice.between(1, 3000)];
  return { records, today, me, isChild, childId, childIds, dice, any, id, amountMinor, entryIds };
}

/**
 * A wish gives a command's `input`, or nothing when there is nothing to act on. For the model it adds the records
 * that it acts `on`, the children whose money it moves (`purses`), and whatever else the member saw.
 */
export const withA = (pick, make) => (view) => {
  const record = pick(view);
  return record && make(record, view);
};

export const editing = (record, fields) => ({
  ...fields,
  expect: Object.fromEntries(Object.keys(fields).map((name) => [name, record[name] ?? null])),
});
