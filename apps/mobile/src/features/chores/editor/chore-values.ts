import type { Formats } from "@pocket/i18n";
import { type Chore, type ChoreFields, type Day, plusMonths, weekdayOf } from "@pocket/rules";

/** How several children share a chore. "each" makes one chore a child. */
const SHARINGS = ["turns", "each", "grabs"] as const;
type Sharing = (typeof SHARINGS)[number];

/** The editor's fields. The reward is held as typed. */
export interface ChoreValues extends Pick<
  Chore,
  "title" | "childIds" | "turnBy" | "repeat" | "weekdays" | "everyWeeks" | "dueDate" | "needsApproval"
> {
  isPaid: boolean;
  rewardMinor: string;
  sharing: Sharing;
  isNew: boolean;
  ends: boolean;
  endDate: Day;
  note: string;
  includeCurrent: boolean;
}

export function choreValues(
  chore: Chore | undefined,
  defaults: Pick<Chore, "dueDate" | "childIds">,
  format: Formats,
): ChoreValues {
  const { dueDate, childIds } = chore ?? defaults;
  return {
    title: chore?.title ?? "",
    isPaid: !!chore?.rewardMinor,
    rewardMinor: chore?.rewardMinor ? format.editableAmount(chore.rewardMinor) : "",
    needsApproval: chore?.needsApproval ?? true,
    childIds,
    sharing: chore?.assignment === "grabs" ? "grabs" : "turns",
    isNew: !chore,
    turnBy: chore?.turnBy ?? "occurrence",
    repeat: chore?.repeat ?? "none",
    weekdays: chore?.weekdays.length ? chore.weekdays : [weekdayOf(dueDate)],
    everyWeeks: chore?.everyWeeks ?? 1,
    dueDate,
    ends: !!chore?.endDate,
    endDate: chore?.endDate ?? plusMonths(dueDate, 1),
    note: chore?.note ?? "",
    includeCurrent: false,
  };
}

/** What happens once has no turns, and a chore that exists cannot become several. */
export function sharingsOf({ sharing, repeat, isNew }: ChoreValues): { offered: Sharing[]; chosen: Sharing } {
  const offered = SHARINGS.filter(
    (each) => (each !== "turns" || repeat !== "none") && (each !== "each" || isNew),
  );
  return { offered, chosen: offered.includes(sharing) ? sharing : (offered[0] ?? "grabs") };
}

/** The chores that the values describe: one, unless each child gets their own. */
export function choresOf(values: ChoreValues, rewardMinor: () => number): ChoreFields[] {
  const { childIds, isPaid, ends } = values;
  const sharing = sharingsOf(values).chosen;
  const fields = {
    ...values,
    rewardMinor: isPaid ? rewardMinor() : 0,
    needsApproval: isPaid || values.needsApproval,
    endDate: ends ? values.endDate : null,
  };
  if (childIds.length > 1 && sharing !== "each") return [{ ...fields, assignment: sharing, childIds }];
  return childIds.length > 0
    ? childIds.map((childId) => ({ ...fields, assignment: "one", childId }))
    : [{ ...fields, assignment: "turns", childIds }];
}
