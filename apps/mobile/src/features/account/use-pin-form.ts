import type { Outcome } from "@pocket/client";

import { type CommandForm, useCommandForm } from "../../frame/forms/use-command-form.ts";

const BLANK = { pin: "", again: "" };

/** A PIN that was turned down is cleared, so that it is not sent a second time. */
export function usePinForm(save: (values: typeof BLANK) => Promise<Outcome>): CommandForm<typeof BLANK> {
  const form = useCommandForm({
    initial: BLANK,
    async save(values): Promise<Outcome> {
      const outcome = await save(values);
      if (!outcome.ok && outcome.refusals[0].code !== "offline") form.set(BLANK);
      return outcome;
    },
  });
  return { ...form, isDirty: false };
}
