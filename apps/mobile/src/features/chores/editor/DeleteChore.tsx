import { useCommand } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Chore } from "@pocket/rules";
import { Button, ConfirmDialog } from "@pocket/ui";
import { type ReactElement, useState } from "react";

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
  const [isAsking, setAsking] = useState(false);
  const { id, active, repeat, revision } = chore;
  const label = t(active ? "chores.delete" : "chores.withdraw");

  async function answer(includeCurrent: boolean): Promise<void> {
    setAsking(false);
    if (await report(deleteChore({ id, includeCurrent, expect: { revision } }))) onDeleted();
  }

  const message = [
    active && t(repeat === "none" ? "chores.deleteOneOff" : "chores.deleteBody"),
    isOpenToday && t("chores.stillOpen"),
  ];
  return (
    <>
      <Button variant="quietDanger" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={label}
        message={message.filter(Boolean).join(" ")}
        confirmLabel={isOpenToday ? t("chores.deleteItToo") : label}
        alternative={
          isOpenToday ? { label: t("chores.deleteButIt"), onPress: () => answer(false) } : undefined
        }
        onConfirm={() => answer(isOpenToday || repeat === "none")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
