import { type QueuedCommand, useClientState } from "@pocket/client";
import { type NavigationAction, StackActions, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import type { FormStatus } from "./use-command-form.ts";

// What was typed stays out of the address, so it is handed over here.
let handedOver: QueuedCommand | undefined;

/** Opens the form that made a refused write, with what was typed. Saving there replaces the write. */
export function reopenForm(
  navigation: { dispatch(action: NavigationAction): void },
  write: QueuedCommand,
): void {
  if (!write.form) return;
  handedOver = write;
  navigation.dispatch(StackActions.push(write.form.screen, write.form.params));
}

/** Fills a reopened form, and notes on each write that a save queues which form made it. */
export function useReopenable(form: FormStatus): void {
  const { name: screen, params } = useRoute();
  const session = useClientState((state) => state.session);
  const [replaced] = useState(() => (handedOver?.form?.screen === screen ? handedOver : undefined));
  const refill = useEffectEvent(() => replaced?.form && form.set(replaced.form.values));
  useEffect(() => {
    handedOver = undefined;
    refill();
  }, []);

  useEffect(() => {
    if (!session) return;
    const queued = (): string[] => session.store.getState().queue.map(({ id }) => id);
    form.watchSaves(() => {
      const before = new Set(queued());
      return (values) => {
        void session.outbox.noteForm(
          queued().filter((id) => !before.has(id)),
          { screen, params, values },
        );
        if (replaced) void session.outbox.discard(replaced.id);
      };
    });
  });
}
