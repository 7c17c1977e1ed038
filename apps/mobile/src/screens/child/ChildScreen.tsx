import { useCommand, useIsParent, useLedger, useRecord } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Transaction } from "@pocket/rules";
import { Button, Card, ConfirmDialog, ListSlice, pageListStyle, Text, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";

import type { ScreenProps } from "../../navigation/routes.ts";
import { BalanceFigures } from "../../parts/BalanceFigures.tsx";
import { PaydayRow } from "../../parts/PaydayRow.tsx";
import { EntryRow } from "./EntryRow.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { FetchState } from "../../shell/FetchState.tsx";
import { Gone } from "../../shell/Gone.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { useReport } from "../../shell/refusals.tsx";

export function ChildScreen({ route }: ScreenProps<"Child">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const report = useReport();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const undoEntry = useCommand("undoEntry");
  const child = useRecord("members", childId);
  const [search, setSearch] = useState("");
  const [undoing, setUndoing] = useState<Transaction>();
  const { entries, showMore, hasMore, ...fetching } = useLedger(childId, { search });
  if (!child) return <Gone />;
  const enter = (type: "spend" | "deposit"): (() => void) =>
    whenSubscribed(() => navigation.navigate("Entry", { childId, type }));
  const adjust = {
    icon: "adjust",
    label: t("ledger.adjust"),
    onPress: whenSubscribed(() => navigation.navigate("Adjustment", { childId })),
  } as const;
  const statement = {
    icon: "statement",
    label: t("ledger.statement"),
    onPress: () => navigation.navigate("Statement", { childId }),
  } as const;
  const undo = (): void => {
    if (undoing) void report(undoEntry({ id: undoing.id }));
    setUndoing(undefined);
  };
  return (
    <Screen title={child.displayName} actions={[...(isParent ? [adjust] : []), statement]} scroll={false}>
      <FlatList
        data={entries}
        keyExtractor={({ row }) => row.id}
        contentContainerStyle={pageListStyle}
        keyboardShouldPersistTaps="handled"
        onEndReached={hasMore ? showMore : undefined}
        ListHeaderComponent={
          <View className="gap-4 pb-4 pt-2">
            <Card>
              <BalanceFigures childId={childId} />
              <View className="flex-row flex-wrap gap-2">
                <Button size="small" className="grow" label={t("ledger.addSpend")} onPress={enter("spend")} />
                {isParent && (
                  <Button
                    size="small"
                    className="grow"
                    variant="outline"
                    label={t("ledger.addDeposit")}
                    onPress={enter("deposit")}
                  />
                )}
              </View>
            </Card>
            <PaydayRow childId={childId} />
            <TextField
              hideLabel
              icon="search"
              label={t("ledger.search")}
              placeholder={t("ledger.search")}
              value={search}
              onChange={setSearch}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListSlice first={index === 0} last={index === entries.length - 1}>
            <EntryRow entry={item} onUndo={setUndoing} />
          </ListSlice>
        )}
        ListEmptyComponent={
          hasMore ? null : (
            <Text tone="muted" center>
              {t("ledger.empty")}
            </Text>
          )
        }
        ListFooterComponent={<FetchState {...fetching} />}
      />
      <ConfirmDialog
        visible={!!undoing}
        title={t("ledger.undo")}
        message={t("ledger.undoBody")}
        confirmLabel={t("ledger.undo")}
        onConfirm={undo}
        onClose={() => setUndoing(undefined)}
      />
    </Screen>
  );
}
