import { useIsPending, useMe, useNameOf, useOlderRecord, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isGoalMove, lineOf, reversalId, type Transaction, undoObstacle } from "@pocket/rules";
import { IconBubble, List, ListRow, PendingTag, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Gone } from "../../../frame/Gone.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { LINE_ICONS } from "../looks.ts";
import { EntryActions } from "./EntryActions.tsx";
import { EntryLinks } from "./EntryLinks.tsx";

export function EntryDetailScreen({ route }: ScreenProps<"EntryDetail">): ReactElement {
  const { id, isUndone } = route.params;
  const { record, ...fetching } = useOlderRecord("transactions", id);
  // A row that is fetched by itself comes without the one that undid it.
  useOlderRecord("transactions", isUndone ? reversalId(id) : undefined);
  return record ? <EntryDetail row={record} /> : <Gone fetching={fetching} />;
}

function EntryDetail({ row }: { row: Transaction }): ReactElement {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const reversal = useRecord("transactions", reversalId(row.id));
  const isPending = useIsPending("transactions", reversal?.id ?? row.id);
  const obstacle = undoObstacle(row, useMe(), useToday());
  const line = lineOf(row);
  const isIncome = row.amountMinor > 0 && !isGoalMove(row);
  const who = ({ createdBy }: Transaction): string => nameOf(createdBy) ?? t("common.formerMember");
  return (
    <Screen
      title={t(`terms.lines.${line}`)}
      subtitle={nameOf(row.childId)}
      footer={!reversal && !obstacle && <EntryActions row={row} />}
    >
      <View className="items-center gap-1">
        <IconBubble icon={LINE_ICONS[line]} tone={isIncome ? "positive" : "primary"} size={64} />
        <Text
          variant="balance"
          center
          struck={!!reversal}
          tone={reversal ? "muted" : isIncome ? "positive" : "ink"}
        >
          {format.signedMoney(row.amountMinor)}
        </Text>
        {!!row.note && (
          <Text variant="strong" center selectable>
            {row.note}
          </Text>
        )}
        <Text tone="muted" center>
          {format.day(row.date)}
        </Text>
        {isPending && (
          <View>
            <PendingTag />
          </View>
        )}
      </View>
      <EntryLinks row={row} />
      <List>
        <ListRow
          icon="person"
          tone="neutral"
          title={
            row.createdBy
              ? t(row.correctsId ? "ledger.correctedBy" : "ledger.recordedBy", { name: who(row) })
              : t("ledger.automatic")
          }
          subtitle={format.moment(row.createdAt)}
        />
        {reversal && (
          <ListRow
            icon="undo"
            tone="neutral"
            title={t("ledger.undoneBy", { name: who(reversal) })}
            subtitle={format.moment(reversal.createdAt)}
          />
        )}
      </List>
    </Screen>
  );
}
