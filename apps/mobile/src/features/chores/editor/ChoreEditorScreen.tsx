import { useAccount, useIsParent, useRecord, useRecords, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  type Chore,
  type ChoreTerms,
  currentOccurrence,
  derivedId,
  isFinished,
  nextOpenDay,
  type Occurrence,
  onlyIdOf,
} from "@pocket/rules";
import { List, Notice, showToast, SwitchRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { type CommandForm, useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { Gone } from "../../../frame/Gone.tsx";
import type { ChoreRoutes } from "../../../routes/chores.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { choresOf, choreValues, type ChoreValues } from "./chore-values.ts";
import { type ChoreWrites, choreWrites, firstDayChanged, type Saving } from "./chore-writes.ts";
import { ChorePreview } from "./ChorePreview.tsx";
import { DeleteChore } from "./DeleteChore.tsx";
import { DetailFields } from "./DetailFields.tsx";
import { useDefaults } from "./use-defaults.ts";
import { WhatFields } from "./WhatFields.tsx";
import { WhenFields } from "./WhenFields.tsx";
import { WhoFields } from "./WhoFields.tsx";

// These hold for all of a chore's days at once, so there is nothing to ask about today's.
const DETAILS = ["note", "partOfDay", "picture"];

export function ChoreEditorScreen({ route }: ScreenProps<"ChoreEditor">): ReactElement {
  const { params = {} } = route;
  const live = useRecord("chores", params.id);
  const [lastSeen, setLastSeen] = useState(live);
  if (live && live !== lastSeen) setLastSeen(live);
  if (params.id && !lastSeen) return <Gone />;
  return (
    <ChoreEditor
      key={params.id ?? params.like}
      params={params}
      chore={lastSeen}
      isGone={!!params.id && !live}
    />
  );
}

function useOccurrencesOf(choreId: string | undefined): Occurrence[] {
  const all = useRecords("occurrences");
  return useMemo(
    () => (choreId ? [...all.values()].filter((each) => each.choreId === choreId) : []),
    [all, choreId],
  );
}

/** Nothing while the reward cannot be read, since saving would be refused. */
function previewWrites(form: CommandForm<ChoreValues>, saving: Saving): ChoreWrites | undefined {
  const rewardMinor = form.values.isPaid ? form.amountOf("rewardMinor") : 0;
  if (rewardMinor === undefined) return undefined;
  const terms: [ChoreTerms[], ChoreTerms[]] = [
    choresOf(form.seen, () => saving.chore?.rewardMinor ?? 0, saving),
    choresOf(form.values, () => rewardMinor, saving),
  ];
  return choreWrites(form.values, terms, saving, (place) => derivedId("preview", String(place)));
}

function ChoreEditor(props: {
  params: ChoreRoutes["ChoreEditor"];
  chore?: Chore;
  isGone: boolean;
}): ReactElement {
  const { params, chore, isGone } = props;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const session = useSession();
  const account = useAccount();
  const isParent = useIsParent();
  const defaults = useDefaults(params);
  const occurrences = useOccurrencesOf(chore?.id);
  const isProposal = chore?.state === "proposed";
  const saving: Saving = {
    chore,
    today,
    firstWeekday: format.firstWeekday,
    accepts: isParent && isProposal,
    isPlannedToday: occurrences.some(({ date }) => date === today),
  };
  const isAnswered = chore?.state === "declined" || (chore?.active && !isParent);

  const form = useCommandForm({
    initial: choreValues(chore ?? defaults, format),
    closed:
      isGone || chore?.state === "ended" ? t("chores.gone") : isAnswered && t("errors.proposal_decided"),
    fieldFor: { childId: "childIds" },
    save(values, amount, seen, seenAmount) {
      const terms: [ChoreTerms[], ChoreTerms[]] = [
        choresOf(seen, () => seenAmount("rewardMinor", 0), saving),
        choresOf(values, () => amount("rewardMinor"), saving),
      ];
      const { name, inputs } = choreWrites(values, terms, saving, () => account.newId());
      return session.queueAll(name, inputs);
    },
    onSaved() {
      if (!isParent) showToast({ message: t("chores.proposed") });
      navigation.goBack();
    },
  });

  const writes = form.closed ? undefined : previewWrites(form, saving);
  const current = chore?.active ? currentOccurrence(chore, occurrences, today) : undefined;
  const edit = writes?.name === "editChore" ? writes.inputs[0] : undefined;
  const changesDays = edit?.turn || Object.keys(edit?.expect ?? {}).some((name) => !DETAILS.includes(name));
  // A one-off is the day that it names, so that day is always part of the change.
  const asksAboutToday = current && changesDays && !(edit?.repeat === "none" && edit.dueDate === today);
  const settled = chore && occurrences.find((each) => each.id === onlyIdOf(chore) && isFinished(each));
  return (
    <FormScreen
      form={form}
      title={t(chore ? "chores.edit" : isParent ? "chores.add" : "chores.propose")}
      submitLabel={t(!isParent ? "chores.send" : isProposal ? "approvals.accept" : "common.save")}
      footer={
        current &&
        (asksAboutToday || form.values.includeCurrent) && (
          <List>
            <SwitchRow label={t("chores.includeToday")} {...form.field("includeCurrent")} />
          </List>
        )
      }
    >
      {settled && (
        <Notice
          message={t("errors.one_off_done")}
          action={{
            label: t("chores.planAgain"),
            onPress: () => navigation.navigate("ChoreEditor", { like: settled.id }),
          }}
        />
      )}
      <WhatFields form={form} suggests={!chore && !params.like} />
      <WhenFields form={form} editing={saving} nextOpen={nextOpenDay(occurrences, today)} />
      {isParent && <WhoFields form={form} editing={saving} />}
      {writes && (
        <ChorePreview
          writes={writes}
          chore={chore}
          firstDay={firstDayChanged(form.values, saving)}
          onOtherOrder={(firstChildId) => form.set({ firstChildId })}
        />
      )}
      <DetailFields form={form} />
      {chore && !form.closed && !saving.accepts && (
        <DeleteChore
          chore={chore}
          isOpenToday={!!current}
          onDeleted={() => {
            form.abandon();
            navigation.goBack();
          }}
        />
      )}
    </FormScreen>
  );
}
