import { useCommand } from "@pocket/client";
import { feelSuccess } from "@pocket/device";
import { asShown, type Occurrence } from "@pocket/rules";
import { celebrate } from "@pocket/ui";

import { useReport } from "../../../frame/refusals.tsx";

/** Marks an occurrence as done, with a moment of delight. */
export function useFinish(): (occurrence: Occurrence) => Promise<boolean> {
  const report = useReport();
  const markDone = useCommand("markDone");
  return async (occurrence) => {
    if (!(await report(markDone(asShown(occurrence))))) return false;
    feelSuccess();
    celebrate();
    return true;
  };
}
