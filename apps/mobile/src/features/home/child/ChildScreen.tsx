import { useRecord } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { LedgerFilter } from "@pocket/rules";
import { pageListStyle, useIsWide } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import { Gone } from "../../../frame/Gone.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { LedgerFilters, LedgerList, LedgerMenu } from "../../ledger/index.ts";
import { ChildSummary } from "./ChildSummary.tsx";

export function ChildScreen({ route }: ScreenProps<"Child">): ReactElement {
  const { childId, filter: opensWith } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const child = useRecord("members", childId);
  const [filter, setFilter] = useState<LedgerFilter>(opensWith ?? {});
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isBeside = useIsWide() && !opensWith;
  if (!child) return <Gone />;
  const summary = !opensWith && <ChildSummary childId={childId} />;
  return (
    <Screen
      title={child.displayName}
      scroll={false}
      wide={isBeside}
      actions={[
        {
          icon: "statement",
          label: t("ledger.statement"),
          onPress: () => navigation.navigate("Statement", { childId }),
        },
        { icon: "more", label: t("common.more"), onPress: () => setMenuOpen(true) },
      ]}
    >
      <View className="flex-1 flex-row">
        {isBeside && (
          <ScrollView tabIndex={0} className="flex-1" contentContainerStyle={pageListStyle}>
            <View className="gap-4 pt-2">{summary}</View>
          </ScrollView>
        )}
        <View className="flex-1">
          <LedgerList
            childId={childId}
            filter={filter}
            header={
              <View className="gap-4 pt-2">
                {!isBeside && summary}
                <LedgerFilters filter={filter} onChange={setFilter} />
              </View>
            }
          />
        </View>
      </View>
      {isMenuOpen && <LedgerMenu child={child} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
