import type { GOAL_COMMANDS } from "@pocket/rules";

import type { Wording, WriteWording } from "../../frame/wording.ts";

function goalNamed(id: string, { records, nameOf }: Wording): string[] {
  const goal = records.goals.get(id);
  return goal ? [nameOf(goal.childId), goal.name] : [];
}

export const GOAL_WRITE_WORDS: WriteWording<typeof GOAL_COMMANDS> = {
  addGoal: ({ childId, name, targetMinor }, { t, format, nameOf }) => ({
    title: t("goals.add"),
    particulars: [nameOf(childId), name, format.money(targetMinor)],
  }),
  editGoal: ({ id, name, targetMinor, picture }, wording) => ({
    title: wording.t("goals.edit"),
    particulars: [
      ...goalNamed(id, wording),
      name && `→ ${name}`,
      !!targetMinor && `→ ${wording.format.money(targetMinor)}`,
      picture !== undefined && wording.t("pictures.title"),
    ],
  }),
  moveGoalMoney: ({ id, amountMinor }, wording) => ({
    title: wording.t(amountMinor > 0 ? "goals.putIn" : "goals.takeOut", {
      amount: wording.format.money(Math.abs(amountMinor)),
    }),
    particulars: goalNamed(id, wording),
  }),
  buyGoal: ({ id, priceMinor }, wording) => ({
    title: wording.t("goals.bought"),
    particulars: [...goalNamed(id, wording), !!priceMinor && wording.format.money(priceMinor)],
  }),
  deleteGoal: ({ id }, wording) => ({
    title: wording.t("goals.delete"),
    particulars: goalNamed(id, wording),
  }),
};
