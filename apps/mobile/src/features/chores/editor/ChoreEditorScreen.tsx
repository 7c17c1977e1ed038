import {
  type Outcome,
  useAccount,
  useChildren,
  useCommand,
  useIsParent,
  useRecord,
  useSession,
  useSessionState,
  useToday,
} from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Chore, type ChoreFields, currentOccurrence } from "@pocket/rules";
import { Button, ConfirmDialog, showToast, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useEditedRecord } from "../../../frame/forms/use-edited-record.ts";
import { useReport } from "../../../frame/refusals.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { choresOf, choreValues } from "./chore-values.ts";
import { ChorePreview } from "./ChorePreview.tsx";
import { WhatFields } from "./WhatFields.tsx";
import { WhenFields } from "./WhenFields.tsx";
import { WhoFields } from "./WhoFields.tsx";

export function ChoreEditorScreen({ route }: ScreenProps<"ChoreEditor">): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const children = useChildren();
  const deleteChore = useCommand("deleteChore");
  const [chore, onStale] = useEditedRecord(useRecord("chores", route.params.id));
  const current = useSessionState(
    ({ records }) => chore && currentOccurrence(chore, records.occurrences.values(), today),
  );
  const [asking, setAsking] = useState<"save" | "delete">();
  const onlyChild = route.params.childId ?? (children.length === 1 ? children[0]?.id : undefined);
  const saveChores = useSaveChores(chore);

  const form = useCommandForm({
    onStale,
    initial: choreValues(
      chore,
      { dueDate: route.params.date ?? today, childIds: onlyChild ? [onlyChild] : [] },
      format,
    ),
    fieldFor: { childId: "childIds" },
    // A one-off chore that was missed has nothing else for an edit to reach.
    save: (values, amount) =>
      saveChores(
        choresOf(values, () => amount("rewardMinor")),
        current ? values.includeCurrent : chore?.repeat === "none",
      ),
    onSaved() {
      if (!isParent) showToast({ message: t("chores.proposed") });
      navigation.goBack();
    },
  });

  async function answer(includeCurrent: boolean): Promise<void> {
    setAsking(undefined);
    if (asking === "save") {
      form.set({ includeCurrent });
      form.submit();
    } else if (
      chore &&
      (await report(deleteChore({ id: chore.id, includeCurrent, expect: { revision: chore.revision } })))
    ) {
      form.abandon();
      navigation.goBack();
    }
  }

  const isProposal = chore?.state === "proposed";
  const deleteLabel = t(isProposal ? "chores.withdraw" : "chores.delete");
  const day = current && format.longDay(current.date);
  return (
    <FormScreen
      long
      form={current ? { ...form, submit: () => setAsking("save") } : form}
      title={t(chore ? "chores.edit" : isParent ? "chores.add" : "chores.propose")}
      submitLabel={t(!isParent ? "chores.send" : isProposal ? "approvals.accept" : "common.save")}
    >
      <WhatFields form={form} suggests={!chore} />
      <WhenFields form={form} />
      {isParent && <WhoFields form={form} />}
      <TextField label={t("ledger.note")} {...form.field("note")} />
      <ChorePreview values={form.values} chore={chore} />
      {chore && !(isProposal && isParent) && (
        <Button variant="quietDanger" label={deleteLabel} onPress={() => setAsking("delete")} />
      )}
      {asking && (
        <ConfirmDialog
          visible
          danger={asking === "delete"}
          title={asking === "save" ? t("chores.includeTitle") : deleteLabel}
          message={[
            asking === "delete" && !isProposal && t("chores.deleteBody"),
            current && t("chores.stillOpen", { day }),
          ]
            .filter(Boolean)
            .join(" ")}
          confirmLabel={
            current ? t(asking === "save" ? "chores.changeItToo" : "chores.deleteItToo") : deleteLabel
          }
          alternative={
            current && {
              label: t(asking === "save" ? "chores.leaveIt" : "chores.deleteButIt"),
              onPress: () => answer(false),
            }
          }
          onConfirm={() => answer(!!current)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </FormScreen>
  );
}

/** Adds the chores, or changes `edited`. A parent's change to a proposal accepts it. */
function useSaveChores(
  edited: Chore | undefined,
): (chores: ChoreFields[], includeCurrent: boolean) => Promise<Outcome> {
  const session = useSession();
  const account = useAccount();
  const accepts = useIsParent() && edited?.state === "proposed";
  return (chores, includeCurrent) => {
    if (!edited)
      return session.queueAll(
        "addChore",
        chores.map((fields) => ({ ...fields, id: account.newId() })),
      );
    const change = { ...chores[0], id: edited.id, includeCurrent, expect: { revision: edited.revision } };
    return session.submit(accepts ? "acceptProposal" : "editChore", change);
  };
}
