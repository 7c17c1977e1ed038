import { isSameValue } from "@pocket/rules";
import { useState } from "react";

export interface TypedValues<Values> {
  /** The live values, with what the person has changed laid over them. */
  values: Values;
  /** The live values, but for each changed field the one that the person saw when they changed it. */
  seen: Values;
  /** Only what the person has changed. */
  typed: Partial<Values>;
  set: (changed: Partial<Values>) => void;
  /** The person has been told of someone else's change, so the next save replaces it. */
  catchUp: () => void;
}

/** A form's values. A field that is untouched, or changed back, follows `live`. */
export function useTypedValues<Values extends object>(live: Values): TypedValues<Values> {
  const [{ typed, before }, setState] = useState({
    typed: {} as Partial<Values>,
    before: {} as Partial<Values>,
  });
  return {
    values: { ...live, ...typed },
    seen: { ...live, ...before },
    typed,
    set: (changed) =>
      setState((state) => {
        const next = { typed: { ...state.typed, ...changed }, before: { ...state.before } };
        for (const name in changed) {
          if (!(name in next.before)) next.before[name] = live[name];
          if (!isSameValue(changed[name], live[name])) continue;
          delete next.typed[name];
          delete next.before[name];
        }
        return next;
      }),
    catchUp: () =>
      setState((state) => {
        const caughtUp = { ...state.before };
        for (const name in caughtUp) caughtUp[name] = live[name];
        return { ...state, before: caughtUp };
      }),
  };
}
