/** The names of the fields that differ, for a form whose values are all plain. */
export function changedFields<Values extends object>(before: Values, after: Values): (keyof Values)[] {
  return (Object.keys(before) as (keyof Values)[]).filter((name) => before[name] !== after[name]);
}
