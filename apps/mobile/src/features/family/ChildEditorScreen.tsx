import {
  failure,
  type Outcome,
  useAccount,
  useChildren,
  useMembers,
  useSession,
  useToday,
} from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { editBetween, isSameName, type Member, plainTyping } from "@pocket/rules";
import { colors, memberColors } from "@pocket/theme";
import { AmountField, Button, ColorPicker, TextField } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { type CommandForm, useCommandForm } from "../../frame/forms/use-command-form.ts";
import { Gone } from "../../frame/Gone.tsx";
import type { ScreenProps } from "../../routes/index.ts";
import { InvitationSheet } from "./founding/InvitationSheet.tsx";

type Typed = Record<"displayName" | "birthYear" | "color", string>;

function fieldsOf({ displayName, birthYear, color }: Typed): Pick<Member, keyof Typed> {
  const year = plainTyping(birthYear).trim();
  return { displayName, color, birthYear: year ? Number(year) : undefined };
}

/** Lists and initials could not tell two children of one name apart. */
function namesake(siblings: Member[], name: string): Outcome | undefined {
  const other = siblings.find(({ displayName }) => isSameName(displayName, name));
  return other && failure({ code: "name_taken", field: "displayName", details: { name: other.displayName } });
}

export function ChildEditorScreen({ route }: ScreenProps<"ChildEditor">): ReactElement {
  const id = route.params?.id;
  return id ? <EditChild key={id} id={id} /> : <AddChild />;
}

function ChildFields({ field }: { field: CommandForm<Typed>["field"] }): ReactElement {
  const t = useText();
  return (
    <>
      <TextField label={t("account.name")} autoCapitalize="words" {...field("displayName")} />
      <TextField label={t("account.birthYear")} inputMode="numeric" {...field("birthYear")} />
      <ColorPicker
        label={t("account.color")}
        nameOf={(color) => t(`account.colors.${color}`)}
        {...field("color")}
      />
    </>
  );
}

function EditChild({ id }: { id: string }): ReactElement {
  const t = useText();
  const session = useSession();
  const navigation = useNavigation();
  const children = useChildren();
  const child = children.find((each) => each.id === id);
  const [existed] = useState(child !== undefined);
  const siblings = children.filter((each) => each !== child);
  const form = useCommandForm({
    initial: {
      displayName: child?.displayName ?? "",
      birthYear: String(child?.birthYear ?? ""),
      color: child?.color ?? "",
    },
    closed: !child && t("account.childDeleted"),
    async save(values, _amount, seen) {
      const edit = editBetween(fieldsOf(seen), fieldsOf(values));
      return namesake(siblings, edit.displayName ?? "") ?? session.submit("editChild", { id, ...edit });
    },
    onSaved: () => navigation.goBack(),
  });
  if (!child && !existed) return <Gone />;
  return (
    <FormScreen form={form} title={form.seen.displayName} submitLabel={t("common.save")}>
      <ChildFields field={form.field} />
    </FormScreen>
  );
}

function AddChild(): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const session = useSession();
  const navigation = useNavigation();
  const isAlone = useMembers().length === 1;
  const [id] = useState(() => account.newId());
  const children = useChildren();
  const siblings = children.filter((each) => each.id !== id);
  const [isInvited, setInvited] = useState(false);
  const color = memberColors.find((free) => !siblings.some((each) => each.color === free)) ?? colors.primary;
  const form = useCommandForm({
    initial: { displayName: "", birthYear: "", color, opening: "" },
    async save(values, amount) {
      const amountMinor = amount("opening", 0);
      const child = { id, ...fieldsOf(values), birthYear: fieldsOf(values).birthYear ?? null };
      // The child is there already if only the opening balance was refused.
      const saved =
        namesake(siblings, values.displayName) ??
        (await (children.length > siblings.length
          ? session.submit("editChild", child)
          : session.submit("addChild", { ...child, joinCode: account.newJoinCode() })));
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
    fieldFor: { amountMinor: "opening" },
    onSaved: () => navigation.dispatch(StackActions.replace("Member", { id })),
  });
  return (
    <FormScreen form={form} title={t("account.addChild")} submitLabel={t("common.save")}>
      <ChildFields field={form.field as CommandForm<Typed>["field"]} />
      <AmountField
        label={t("account.opening")}
        hint={t("account.openingHint")}
        currency={format.currencySign}
        {...form.field("opening")}
      />
      {siblings.length === 0 && (
        <Button variant="quiet" label={t("common.later")} onPress={() => navigation.goBack()} />
      )}
      {isAlone && (
        <Button variant="quiet" label={t("account.haveInvitation")} onPress={() => setInvited(true)} />
      )}
      {isInvited && <InvitationSheet onClose={() => setInvited(false)} />}
    </FormScreen>
  );
}
