import { useCommand } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Chore } from "@pocket/rules";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../../frame/ConfirmButton.tsx";
import { useReport } from "../../../frame/refusals.tsx";

interface DeleteChoreProps {
  chore: Chore;
  isOpenToday: boolean;
  onDeleted: () => void;
}

/** Deletes a chore or withdraws a proposal, behind a question. */
export function DeleteChore({ chore, isOpenToday, onDeleted }: DeleteChoreProps): ReactElement {
  const t = useText();
  const report = useReport();
  const deleteChore = useCommand("deleteChore");
  const { id, active, repeat, revision } = chore;

  async function answer(includeCurrent: boolean): Promise<void> {
    if (await report(deleteChore({ id, includeCurrent, expect: { revision } }))) onDeleted();
  }

  const message = [
    active && t(repeat === "none" ? "chores.deleteOneOff" : "chores.deleteBody"),
    isOpenToday && t("chores.stillOpen"),
  ];
  return (
    <ConfirmButton
      label={t(active ? "chores.delete" : "chores.withdraw")}
      message={message.filter(Boolean).join(" ")}
      confirmLabel={isOpenToday ? t("chores.deleteItToo") : undefined}
      alternative={isOpenToday ? { label: t("chores.deleteButIt"), onPress: () => answer(false) } : undefined}
      onConfirm={() => answer(isOpenToday || repeat === "none")}
    />
  );
}
