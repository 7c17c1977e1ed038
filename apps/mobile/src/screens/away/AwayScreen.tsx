import { useAccount, useCommand, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { latest } from "@pocket/rules";
import { AddRow, ChipMultiChoice, DateField, IconAction, List, ListRow, Text } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../forms/FormSheet.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import { personOf, useChildOptions } from "../../parts/people.ts";
import { useReport } from "../../shell/refusals.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";

export function AwayScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const members = useRecords("members");
  const deleteAbsence = useCommand("deleteAbsence");
  const absences = [...useRecords("absences").values()].sort((a, b) => b.from.localeCompare(a.from));
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen title={t("away.title")}>
      <Text tone="muted">{t("away.explained")}</Text>
      {absences.length > 0 && (
        <List>
          {absences.map((absence) => {
            const child = members.get(absence.childId);
            return (
              child && (
                <ListRow
                  key={absence.id}
                  avatar={personOf(child)}
                  title={child.displayName}
                  subtitle={format.range(absence)}
                  trailing={
                    <IconAction
                      bare
                      icon="delete"
                      label={`${t("common.delete")}: ${child.displayName}, ${format.range(absence)}`}
                      onPress={() => report(deleteAbsence({ id: absence.id }))}
                    />
                  }
                />
              )
            );
          })}
        </List>
      )}
      <AddRow label={t("away.add")} onPress={useWhenSubscribed()(() => setAdding(true))} />
      {isAdding && <AwaySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function AwaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const children = useChildOptions();
  const addAbsence = useCommand("addAbsence");
  const form = useCommandForm({
    initial: {
      childIds: children.length === 1 ? children.map(({ value }) => value) : [],
      from: today,
      until: today,
    },
    save: (values) => addAbsence({ ...values, id: account.newId() }),
    onSaved: onClose,
  });
  const { childIds, from, until } = form.values;
  return (
    <FormSheet title={t("away.add")} form={form} submit={{ label: t("common.save") }} onClose={onClose}>
      <ChipMultiChoice
        label={t("chores.who")}
        options={children}
        values={childIds}
        {...form.field("childIds")}
      />
      <DateField
        label={t("allowance.from")}
        text={format.longDay(from)}
        {...form.field("from")}
        onChange={(from) => form.set({ from, until: latest(from, until) })}
      />
      <DateField
        label={t("allowance.until")}
        min={from}
        text={format.longDay(until)}
        {...form.field("until")}
      />
    </FormSheet>
  );
}
