import { useAccount, useBalance, usePreview, useRecord, useSession } from "@pocket/client";
import {
  type CommandInput,
  editBetween,
  interestMinor,
  isChild,
  isInterest,
  nextRunOf,
  plusMonths,
  type Regular,
  rhythmOf,
  runsIn,
  totalMinor,
} from "@pocket/rules";
import { Notice, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ConfirmButton } from "../../../frame/ConfirmButton.tsx";
import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { Gone } from "../../../frame/Gone.tsx";
import { useReport } from "../../../frame/refusals.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { paydayWords, usePaydayWording } from "../payday-words.ts";
import { ifReadable } from "../typed-numbers.ts";
import { regularFields, type RegularValues, regularValues } from "./regular-values.ts";
import { regularAmount } from "./regular-words.ts";
import { RegularFields } from "./RegularFields.tsx";

type RegularWrite =
  | { name: "addRegular"; input: CommandInput<"addRegular"> }
  | { name: "editRegular"; input: CommandInput<"editRegular"> };

export function RegularScreen({ route }: ScreenProps<"Regular">): ReactElement {
  const { childId, id: editedId } = route.params;
  const { t, format, today } = usePaydayWording();
  const navigation = useNavigation();
  const report = useReport();
  const session = useSession();
  const account = useAccount();
  const [id] = useState(() => editedId ?? account.newId());
  const child = useRecord("members", childId);
  const stored = useRecord("regulars", editedId);
  const regular = stored?.state === "active" ? stored : undefined;
  const [wasThere] = useState(!!child && isChild(child) && (!editedId || !!regular));

  const writeOf = (values: RegularValues, seen: RegularValues): RegularWrite => {
    const fields = regularFields(values, format);
    if (editedId)
      return { name: "editRegular", input: { id, ...editBetween(regularFields(seen, format), fields) } };
    const { kind, startDate } = values;
    const rhythm = rhythmOf(kind === "interest" ? { ...values, frequency: "monthly" } : values);
    const type = kind === "spend" ? "spend" : "deposit";
    return { name: "addRegular", input: { id, childId, type, ...rhythm, startDate, ...fields } };
  };
  const form = useCommandForm({
    initial: regularValues(regular, today, format),
    closed: (!child && t("allowance.childGone")) || (!!editedId && !regular && t("errors.regular_ended")),
    save(values, _amount, seen) {
      const { name, input } = writeOf(values, seen);
      return session.submit(name, input);
    },
    onSaved: () => navigation.goBack(),
  });
  const write = ifReadable(() => writeOf(form.values, form.seen));
  const preview = usePreview(write?.name ?? "addRegular", write?.input);
  const foreseen = preview?.ok && preview.value.records.regulars.get(id);

  async function end(): Promise<void> {
    if (!(await report(session.submit("endRegular", { id })))) return;
    form.abandon();
    navigation.goBack();
  }

  if (!wasThere) return <Gone />;
  return (
    <FormScreen
      form={form}
      title={t(editedId ? `allowance.regular.titles.${form.values.kind}` : "allowance.regular.title")}
      subtitle={child?.displayName}
      submitLabel={t("common.save")}
      footer={foreseen && <Outcome regular={foreseen} isNew={!editedId} />}
    >
      <RegularFields form={form} isNew={!editedId} />
      {regular && (
        <ConfirmButton
          label={t("allowance.regular.end")}
          message={t("allowance.regular.endBody")}
          onConfirm={end}
        />
      )}
    </FormScreen>
  );
}

/** What saving does, in a sentence beside the button. */
function Outcome({ regular, isNew }: { regular: Regular; isNew: boolean }): ReactElement {
  const { t, format, day } = usePaydayWording();
  const { amountMinor, times, state, paidCount, lastRunFor } = regular;
  const heldMinor = totalMinor(useBalance(regular.childId));
  const next = state === "active" && nextRunOf(regular);
  const last = next && times && runsIn(regular, { until: plusMonths(next, times) }).at(-1);
  const sentences = [
    `${regularAmount(regular, t, format)} ${paydayWords(regular, t, format)}.`,
    isInterest(regular) &&
      t("allowance.regular.wouldBe", {
        amount: format.money(interestMinor(regular, heldMinor, format.currency)),
      }),
    isNew &&
      times &&
      amountMinor &&
      t("allowance.regular.inAll", { amount: format.money(Math.abs(amountMinor) * times) }),
  ];
  const when =
    next &&
    (last && last !== next
      ? t("allowance.regular.nextAndLast", { next: day(next), last: day(last) })
      : t("allowance.nextIs", { payday: day(next) }));
  return (
    <>
      <Text variant="label" center testID="rule">
        {[sentences.filter(Boolean).join(" "), when].filter(Boolean).join("\n")}
      </Text>
      {isNew && paidCount > 0 && <Notice tone="positive" message={t("allowance.regular.runsNow")} />}
      {isNew && lastRunFor && paidCount === 0 && regular.type === "spend" && (
        <Notice tone="warning" message={t("allowance.regular.skipsNow")} />
      )}
    </>
  );
}
