import { useAccount, useRecord, useSession } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AmountField, Card, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { useEditedRecord } from "../../frame/forms/use-edited-record.ts";
import { useSaveLabel } from "../../frame/forms/use-save-label.ts";
import { useReport } from "../../frame/refusals.tsx";
import type { ScreenProps } from "../../routes/index.ts";
import { GoalProgress } from "./GoalProgress.tsx";

export function GoalEditorScreen({ route }: ScreenProps<"GoalEditor">): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const session = useSession();
  const navigation = useNavigation();
  const [goal, onStale] = useEditedRecord(useRecord("goals", route.params.id));
  const form = useCommandForm({
    onStale,
    initial: { name: goal?.name ?? "", targetMinor: goal ? format.editableAmount(goal.targetMinor) : "" },
    save({ name }, amount) {
      const fields = { name, targetMinor: amount("targetMinor") };
      return goal
        ? session.submit("editGoal", {
            ...fields,
            id: goal.id,
            expect: { name: goal.name, targetMinor: goal.targetMinor },
          })
        : session.submit("addGoal", { ...fields, id: account.newId(), childId: route.params.childId });
    },
    onSaved: () => navigation.goBack(),
  });
  async function remove(id: string): Promise<void> {
    if (!(await report(session.submit("deleteGoal", { id })))) return;
    form.abandon();
    navigation.goBack();
  }
  return (
    <FormScreen
      form={form}
      title={goal?.name ?? t("goals.add")}
      submitLabel={useSaveLabel(form.amountOf("targetMinor"))}
    >
      {goal && (
        <Card>
          <GoalProgress goal={goal} />
        </Card>
      )}
      <TextField autoFocus={!goal} label={t("goals.name")} {...form.field("name")} />
      <AmountField label={t("goals.target")} currency={format.currencySign} {...form.field("targetMinor")} />
      {goal && (
        <ConfirmButton
          label={t("goals.delete")}
          message={t("goals.deleteBody")}
          onConfirm={() => remove(goal.id)}
        />
      )}
    </FormScreen>
  );
}
