import { useChildren, useRecord, useToday } from "@pocket/client";
import { checkInput, fields } from "@pocket/rules";

import { useOnlyChild } from "../../../frame/people.ts";
import type { ChoreRoutes } from "../../../routes/chores.ts";
import type { ChoreStart } from "./chore-values.ts";

/** What a new chore begins with: a day and a child from where it was opened, or all of one that is planned again. */
export function useDefaults({ date, childId, like }: ChoreRoutes["ChoreEditor"]): ChoreStart {
  const children = useChildren().map(({ id }) => id);
  const onlyChild = useOnlyChild();
  const today = useToday();
  const model = useRecord("occurrences", like);
  const { note, partOfDay, picture } = useRecord("chores", model?.choreId) ?? model ?? {};
  const wanted = model?.upForGrabs ? (model.candidates ?? []) : [model?.childId ?? childId];
  // An address may hold anything.
  const day = checkInput(fields.day, date);
  return {
    dueDate: day.ok ? day.value : today,
    childIds: children.filter((id) => onlyChild.includes(id) || wanted.includes(id)),
    assignment: model?.upForGrabs ? "grabs" : undefined,
    title: model?.title,
    rewardMinor: model?.rewardMinor,
    needsApproval: !model?.selfApproving,
    note,
    partOfDay,
    picture,
  };
}
