import {
  applyChanges,
  type Change,
  checkCommandInput,
  type CommandInput,
  type CommandName,
  type RecordMaps,
} from "@pocket/rules";
import { useCallback, useMemo } from "react";

import type { Outcome } from "../outcome.ts";
import { preview } from "../queue/replay.ts";
import { useSession, useSessionState } from "./providers.tsx";

export interface Preview {
  /** All records, as they would be after the write. */
  records: RecordMaps;
  changes: Change[];
}

/** What saving would do, by the command's own rule on the device's records. */
export function usePreviewer(): <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
) => Outcome<Preview> {
  const { memberId } = useSession();
  const records = useSessionState((state) => state.records);
  const today = useSessionState((state) => state.today);
  const now = useSessionState(({ cache }) => cache?.syncedAt ?? "");
  return useCallback(
    (name, input) => {
      const checked = checkCommandInput(name, input);
      if (!checked.ok) return checked;
      const command = {
        id: "preview",
        name,
        input: checked.value,
        madeOn: today,
        order: 0,
        state: "waiting" as const,
      };
      const { changes, refusals } = preview(records, [command], { memberId, today, now });
      return refusals[0]
        ? { ok: false, refusals: [refusals[0]] }
        : { ok: true, value: { changes, records: applyChanges(records, changes) } };
    },
    [records, memberId, today, now],
  );
}

/** The preview of what a form holds. Without an input there is none. */
export function usePreview<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name> | undefined,
): Outcome<Preview> | undefined {
  const previewOf = usePreviewer();
  const asSent = JSON.stringify(input);
  return useMemo(
    () => (asSent === undefined ? undefined : previewOf(name, JSON.parse(asSent))),
    [name, asSent, previewOf],
  );
}
