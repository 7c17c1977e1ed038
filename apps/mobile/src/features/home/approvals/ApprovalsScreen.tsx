import { useChildren, useUndecided } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";
import { Avatar, Button, Columns, EmptyState, Notice, Text, useCardColumns, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { personOf } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import { HeldPaydays } from "../../allowance/index.ts";
import { DecisionSheet, ProposalCard, RequestCard, useApprove, worthWords } from "../../chores/index.ts";
import { MoneyRequests } from "../../ledger/index.ts";
import { DoneChores } from "./DoneChores.tsx";
import { OlderChores } from "./OlderChores.tsx";

export function ApprovalsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const approve = useApprove();
  const { done, requests, proposals, count, countOf } = useUndecided();
  const children = useChildren().filter(({ id }) => countOf(id) > 0);
  const columns = useCardColumns(children.length);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [deciding, setDeciding] = useState<Occurrence>();
  const [isBusy, setBusy] = useState(false);
  const chosen = done.filter(({ id }) => !leftOut.includes(id));
  const choose = useCallback(
    (id: string, isChosen: boolean) =>
      setLeftOut((ids) => (isChosen ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );
  const approveChosen = (): void => {
    setBusy(true);
    void approve(chosen).finally(() => setBusy(false));
  };

  return (
    <Screen
      wide={columns > 1}
      title={t("approvals.title")}
      footer={
        done.length > 0 && (
          <Button
            variant="positive"
            icon="checkAll"
            label={[t("approvals.approveCount", { count: chosen.length }), worthWords(chosen, format)]
              .filter(Boolean)
              .join(" · ")}
            busy={isBusy}
            disabled={chosen.length === 0}
            onPress={approveChosen}
          />
        )
      }
    >
      {count === 0 && (
        <EmptyState
          icon="checkAll"
          tone="positive"
          title={t("approvals.empty")}
          message={t("approvals.emptyBody")}
        />
      )}
      <Columns count={columns}>
        {children.map((child) => {
          const { id: childId, displayName: name, deletionAskedAt } = child;
          const own = <Item extends { childId?: string }>(items: Item[]): Item[] =>
            items.filter((item) => item.childId === childId);
          const worth = worthWords(own(chosen), format);
          return (
            <View key={childId} className="gap-2.5">
              <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 px-1">
                <Avatar {...personOf(child)} size={30} />
                <Text role="heading" aria-level={2} variant="heading" className="shrink grow basis-48">
                  {name}
                </Text>
                {worth && (
                  <Text variant="strong" tone="positive">
                    {worth}
                  </Text>
                )}
              </View>
              {own(done).length > 0 && (
                <DoneChores
                  name={name}
                  done={own(done)}
                  leftOut={leftOut}
                  onChoose={choose}
                  onOpen={setDeciding}
                />
              )}
              {own(requests).map((each) => (
                <RequestCard key={each.id} occurrence={each} />
              ))}
              {own(proposals).map((each) => (
                <ProposalCard key={each.id} chore={each} />
              ))}
              <HeldPaydays childId={childId} />
              <MoneyRequests childId={childId} />
              {deletionAskedAt && (
                <Notice
                  tone="warning"
                  message={t("settings.asksForDeletion", { name })}
                  action={{
                    label: t("shell.show"),
                    onPress: () => navigation.navigate("Member", { id: childId }),
                  }}
                />
              )}
            </View>
          );
        })}
      </Columns>
      <OlderChores />
      {done.length > 0 && (
        <Text variant="caption" tone="muted" center>
          {t("approvals.hint")}
        </Text>
      )}
      {deciding && <DecisionSheet occurrence={deciding} onClose={() => setDeciding(undefined)} />}
    </Screen>
  );
}
