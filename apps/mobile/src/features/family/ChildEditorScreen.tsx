import { useAccount, useChildren, useRecord, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { colors, memberColors } from "@pocket/theme";
import { AmountField, Button, ColorPicker, TextField } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import type { ScreenProps } from "../../routes/index.ts";

export function ChildEditorScreen({ route }: ScreenProps<"ChildEditor">): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const session = useSession();
  const navigation = useNavigation();
  const children = useChildren();
  const child = useRecord("members", route.params?.id);
  const [id] = useState(() => child?.id ?? account.newId());
  const [isFirst] = useState(children.length === 0);
  const freeColor =
    memberColors.find((color) => !children.some((each) => each.color === color)) ?? colors.primary;
  const form = useCommandForm({
    initial: {
      displayName: child?.displayName ?? "",
      birthYear: String(child?.birthYear ?? ""),
      color: child?.color ?? freeColor,
      opening: "",
    },
    async save({ opening: _, ...values }, amount) {
      const amountMinor = amount("opening", 0);
      const input = { ...values, id, birthYear: values.birthYear.trim() ? Number(values.birthYear) : null };
      const isKnown = children.some((each) => each.id === id);
      const saved = await (isKnown
        ? session.submit("editChild", input)
        : session.submit("addChild", { ...input, joinCode: account.newJoinCode() }));
      if (!saved.ok || amountMinor === 0) return saved;
      return session.submit("recordEntry", {
        id: account.newId(),
        childId: id,
        type: "adjustment",
        kind: "opening",
        amountMinor,
        date: today,
      });
    },
    onSaved: () =>
      child ? navigation.goBack() : navigation.dispatch(StackActions.replace("Member", { id })),
  });
  return (
    <FormScreen
      form={form}
      title={child?.displayName ?? t("account.addChild")}
      submitLabel={t("common.save")}
    >
      <TextField label={t("account.name")} autoCapitalize="words" {...form.field("displayName")} />
      <TextField label={t("account.birthYear")} inputMode="numeric" {...form.field("birthYear")} />
      <ColorPicker
        label={t("account.color")}
        nameOf={(color) => t(`account.colors.${color}`)}
        {...form.field("color")}
      />
      {!child && (
        <AmountField
          label={t("account.opening")}
          hint={t("ledger.kindHints.opening")}
          currency={format.currencySign}
          {...form.field("opening")}
        />
      )}
      {isFirst && <Button variant="quiet" label={t("common.later")} onPress={() => navigation.goBack()} />}
    </FormScreen>
  );
}
