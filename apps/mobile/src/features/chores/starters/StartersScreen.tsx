import { useAccount, useChildren, useRecords, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { Refused } from "@pocket/rules";
import { ChipMultiChoice, Columns, EmptyState, List, Section, showToast, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useChildOptions } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import { StarterRow } from "./StarterRow.tsx";
import { choresFrom, STARTER_AGES, STARTERS, takersOf } from "./starters.ts";

/** Common chores by age. Ticking several plans them all at once. */
export function StartersScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const session = useSession();
  const account = useAccount();
  const today = useToday();
  const children = useChildren();
  const options = useChildOptions();
  const planned = [...useRecords("chores").values()];
  const ideasFor = (childIds: string[]) => {
    const chosen = children.filter(({ id }) => childIds.includes(id));
    return STARTERS.map((starter) => {
      const title = t(`starters.names.${starter.name}`);
      return { starter, title, takers: takersOf(starter, title, chosen, planned, today) };
    });
  };
  const pickedIn = ({ childIds, names }: { childIds: string[]; names: string[] }) =>
    ideasFor(childIds).filter(({ starter, takers }) => names.includes(starter.name) && takers.length > 0);
  const form = useCommandForm({
    initial: { childIds: children.map(({ id }) => id), names: [] as string[] },
    async save(values) {
      if (values.childIds.length === 0) throw new Refused({ code: "child_required", field: "childIds" });
      const picks = pickedIn(values);
      const chores = choresFrom(picks, today, format.firstWeekday);
      const outcome = await session.queueAll(
        "addChore",
        chores.map((chore) => ({ ...chore, id: account.newId() })),
      );
      if (outcome.ok) showToast({ message: t("starters.added", { count: picks.length }) });
      return outcome;
    },
    onSaved: () => navigation.goBack(),
  });

  if (children.length === 0)
    return (
      <Screen title={t("starters.title")}>
        <EmptyState
          icon="addPerson"
          title={t("overview.firstChild")}
          action={{ label: t("account.addChild"), onPress: () => navigation.navigate("ChildEditor") }}
        />
      </Screen>
    );
  const { childIds, names } = form.values;
  const ideas = ideasFor(childIds);
  const count = childIds.length > 0 ? pickedIn(form.values).length : names.length;
  const toggle = (name: string): void =>
    form.set({ names: names.includes(name) ? names.filter((other) => other !== name) : [...names, name] });
  return (
    <FormScreen
      wide
      title={t("starters.title")}
      form={count > 0 ? form : { ...form, submit: () => showToast({ message: t("starters.pickSome") }) }}
      submitLabel={count > 0 ? t("starters.add", { count }) : t("common.save")}
    >
      <Text tone="muted" className="px-1">
        {t("starters.hint")}
      </Text>
      {children.length > 1 && (
        <ChipMultiChoice
          label={t("chores.who")}
          options={options}
          values={childIds}
          {...form.field("childIds")}
        />
      )}
      <Columns>
        {STARTER_AGES.map((age) => (
          <Section key={age} title={t("starters.fromAge", { age })}>
            <List>
              {ideas
                .filter(({ starter }) => starter.fromAge === age)
                .map((idea) => (
                  <StarterRow
                    key={idea.starter.name}
                    {...idea}
                    isPlanned={childIds.length > 0 && idea.takers.length === 0}
                    namesTakers={children.length > 1}
                    isTicked={names.includes(idea.starter.name)}
                    onToggle={() => toggle(idea.starter.name)}
                  />
                ))}
            </List>
          </Section>
        ))}
      </Columns>
    </FormScreen>
  );
}
