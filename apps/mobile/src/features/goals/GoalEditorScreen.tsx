import { useAccount, useRecord, useSession } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { editBetween, isLiveGoal } from "@pocket/rules";
import { AmountField, Card, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { Gone } from "../../frame/Gone.tsx";
import { PictureRow } from "../../frame/pictures/PictureRow.tsx";
import { useReport } from "../../frame/refusals.tsx";
import type { ScreenProps } from "../../routes/index.ts";
import { GoalProgress } from "./GoalProgress.tsx";

export function GoalEditorScreen({ route }: ScreenProps<"GoalEditor">): ReactElement {
  const { id, childId } = route.params;
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const session = useSession();
  const navigation = useNavigation();
  const goal = useRecord("goals", id);
  const balance = useRecord("balances", childId);
  const isLive = !!goal && isLiveGoal(goal);
  const form = useCommandForm({
    initial: {
      name: goal?.name ?? "",
      targetMinor: goal ? format.editableAmount(goal.targetMinor) : "",
      picture: goal?.picture ?? "",
    },
    closed: goal && !isLive && t(goal.status === "bought" ? "goals.wasBought" : "goals.wasDeleted"),
    save(values, amount, seen, seenAmount) {
      const wanted = { ...values, targetMinor: amount("targetMinor") };
      if (!id) return session.submit("addGoal", { ...wanted, id: account.newId(), childId });
      return session.submit("editGoal", {
        id,
        ...editBetween({ ...seen, targetMinor: seenAmount("targetMinor") }, wanted),
      });
    },
    onSaved: () => navigation.goBack(),
  });
  async function remove(id: string): Promise<void> {
    if (!(await report(session.submit("deleteGoal", { id, expect: { bought: false } })))) return;
    form.abandon();
    navigation.goBack();
  }
  if (!balance || (id && !goal)) return <Gone />;
  const targetMinor = form.amountOf("targetMinor");
  const isTypedPlainly = !targetMinor || format.editableAmount(targetMinor) === form.values.targetMinor;
  return (
    <FormScreen
      form={form}
      title={goal?.name ?? t("goals.add")}
      submitLabel={t(goal ? "common.save" : "goals.create")}
    >
      {isLive && (
        <Card>
          <GoalProgress goal={goal} />
        </Card>
      )}
      <TextField autoFocus={!goal} label={t("goals.name")} {...form.field("name")} />
      <AmountField
        label={t("goals.target")}
        hint={isTypedPlainly ? undefined : format.money(targetMinor)}
        currency={format.currencySign}
        {...form.field("targetMinor")}
      />
      <PictureRow subject="goal" title={form.values.name} {...form.field("picture")} />
      {isLive && (
        <ConfirmButton
          label={t("goals.delete")}
          message={
            goal.savedMinor > 0 ? t("goals.deleteBody", { amount: format.money(goal.savedMinor) }) : undefined
          }
          onConfirm={() => remove(goal.id)}
        />
      )}
    </FormScreen>
  );
}
