import { useAccount, useChildren, useCommand, useIsParent, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { REPEATS, weekdayOf, type Repeat, type Assignment } from "@pocket/rules";
import {
  AmountField,
  ChipChoice,
  ChipMultiChoice,
  DateField,
  Segments,
  showToast,
  TextField,
} from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";
import { ConfirmButton } from "../../parts/ConfirmButton.tsx";
import { useWeekdayOptions } from "../../parts/weekdays.ts";
import { useReport } from "../../shell/refusals.tsx";

export function ChoreEditorScreen({ route }: ScreenProps<"ChoreEditor">): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const account = useAccount();
  const navigation = useNavigation();
  const addChore = useCommand("addChore");
  const editChore = useCommand("editChore");
  const deleteChore = useCommand("deleteChore");
  const isParent = useIsParent();
  const weekdays = useWeekdayOptions();
  const children = useChildren().map(({ id, displayName, color }) => ({
    value: id,
    label: displayName,
    avatar: { name: displayName, color },
  }));
  const [chore] = useState(useRecord("chores", route.params.id));
  const dueDate = chore?.dueDate ?? route.params.date ?? today;
  const form = useCommandForm({
    initial: {
      title: chore?.title ?? "",
      rewardMinor: chore?.rewardMinor ? format.editableAmount(chore.rewardMinor) : "",
      childIds: chore?.childIds ?? (children.length === 1 ? children.map(({ value }) => value) : []),
      sharing: (chore?.assignment === "grabs" ? "grabs" : "turns") as Assignment,
      repeat: (chore?.repeat ?? "none") as Repeat,
      weekdays: chore?.weekdays.length ? chore.weekdays : [weekdayOf(dueDate)],
      dueDate,
      note: chore?.note ?? "",
    },
    fieldFor: { childId: "childIds" },
    save({ sharing, ...values }, amount) {
      const assignment = values.childIds.length > 1 ? sharing : "one";
      const fields = {
        ...values,
        assignment,
        childId: values.childIds[0],
        rewardMinor: amount("rewardMinor", 0),
      };
      // A one-off chore is its only occurrence, so an edit that left that alone would change nothing.
      return chore
        ? editChore({
            ...fields,
            id: chore.id,
            includeCurrent: chore.repeat === "none",
            expect: { revision: chore.revision },
          })
        : addChore({ ...fields, id: account.newId() });
    },
    onSaved() {
      if (!isParent) showToast({ message: t("chores.proposed") });
      navigation.goBack();
    },
  });
  const { childIds, repeat } = form.values;
  return (
    <FormScreen
      long
      form={form}
      title={chore?.title ?? t(isParent ? "chores.add" : "chores.propose")}
      submitLabel={t("common.save")}
    >
      <TextField label={t("chores.title")} {...form.field("title")} />
      <AmountField label={t("chores.reward")} currency={format.currencySign} {...form.field("rewardMinor")} />
      {isParent && (
        <ChipMultiChoice
          label={t("chores.who")}
          options={children}
          values={childIds}
          {...form.field("childIds")}
        />
      )}
      {childIds.length > 1 && (
        <Segments<Assignment>
          label={t("chores.sharing")}
          options={[
            { value: "turns", label: t("chores.turns") },
            { value: "grabs", label: t("chores.grabs") },
          ]}
          {...form.field("sharing")}
        />
      )}
      <ChipChoice
        label={t("chores.repeat")}
        options={REPEATS.map((value) => ({ value, label: t(`chores.repeats.${value}`) }))}
        {...form.field("repeat")}
      />
      {repeat === "weekly" && (
        <ChipMultiChoice
          label={t("chores.weekdays")}
          options={weekdays}
          values={form.values.weekdays}
          {...form.field("weekdays")}
        />
      )}
      <DateField
        label={t("chores.due")}
        text={format.relativeDay(form.values.dueDate, today)}
        {...form.field("dueDate")}
      />
      <TextField label={t("ledger.note")} {...form.field("note")} />
      {chore && (
        <ConfirmButton
          label={t("chores.delete")}
          message={t("chores.deleteBody")}
          onConfirm={async () =>
            (await report(deleteChore({ id: chore.id, includeCurrent: true }))) && navigation.goBack()
          }
        />
      )}
    </FormScreen>
  );
}
