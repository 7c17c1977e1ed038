import { useChildren, useUndecided } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";
import { Button, EmptyState, Notice, Section, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { DecisionSheet, ProposalCard, RequestCard, useApprove } from "../../chores/index.ts";
import { DoneChores } from "./DoneChores.tsx";

export function ApprovalsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const approve = useApprove();
  const { done, requests, proposals, count } = useUndecided();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [deciding, setDeciding] = useState<Occurrence>();
  const [isBusy, setBusy] = useState(false);
  const chosen = done.filter(({ id }) => !leftOut.includes(id));
  const sumMinor = chosen.reduce((sum, { rewardMinor }) => sum + rewardMinor, 0);
  const choose = (id: string, isChosen: boolean): void =>
    setLeftOut((ids) => (isChosen ? ids.filter((other) => other !== id) : [...ids, id]));
  const approveChosen = (): void => {
    setBusy(true);
    void approve(chosen).finally(() => setBusy(false));
  };
  const label = [
    t("approvals.approveCount", { count: chosen.length }),
    sumMinor > 0 && format.money(sumMinor),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Screen
      title={t("approvals.title")}
      footer={
        done.length > 0 && (
          <Button
            variant="positive"
            icon="checkAll"
            label={label}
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
      {done.length > 0 && (
        <Text variant="caption" tone="muted" className="px-1">
          {t("approvals.hint")}
        </Text>
      )}
      {useChildren().map(({ id: childId, displayName: name, deletionAskedAt }) => {
        const own = <Item extends { childId?: string }>(items: Item[]): Item[] =>
          items.filter((item) => item.childId === childId);
        if (own([...done, ...requests, ...proposals]).length === 0 && !deletionAskedAt) return null;
        return (
          <Section key={childId} title={name}>
            {own(done).length > 0 && (
              <DoneChores done={own(done)} leftOut={leftOut} onChoose={choose} onOpen={setDeciding} />
            )}
            {own(requests).map((each) => (
              <RequestCard key={each.id} occurrence={each} />
            ))}
            {own(proposals).map((each) => (
              <ProposalCard key={each.id} chore={each} />
            ))}
            {deletionAskedAt && (
              <Notice
                tone="warning"
                message={t("news.deletionAsked", { name })}
                action={{
                  label: t("shell.show"),
                  onPress: () => navigation.navigate("Member", { id: childId }),
                }}
              />
            )}
          </Section>
        );
      })}
      {deciding && <DecisionSheet occurrence={deciding} onClose={() => setDeciding(undefined)} />}
    </Screen>
  );
}
