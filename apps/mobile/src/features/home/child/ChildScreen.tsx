import { useRecord } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { LedgerFilter } from "@pocket/rules";
import { ScrollArea, useIsWide, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Gone } from "../../../frame/Gone.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { LedgerList, LedgerMenu } from "../../ledger/index.ts";
import { ChildSummary } from "./ChildSummary.tsx";

export function ChildScreen({ route }: ScreenProps<"Child">): ReactElement {
  const { childId, filter: opensWith } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const child = useRecord("members", childId);
  const [filter, setFilter] = useState<LedgerFilter>(opensWith ?? {});
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isBeside = useIsWide() && !opensWith;
  // A child knows a sibling's name, and nothing of their money.
  const hasLedger = !!useRecord("balances", childId);
  if (!child || !hasLedger) return <Gone />;
  const summary = opensWith ? undefined : <ChildSummary childId={childId} />;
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
          <View className="flex-1">
            <ScrollArea>
              <View className="gap-4 px-gutter pb-gutter pt-2">{summary}</View>
            </ScrollArea>
          </View>
        )}
        <View className="flex-1">
          <LedgerList
            childId={childId}
            filter={filter}
            onFilter={setFilter}
            summary={isBeside ? undefined : summary}
          />
        </View>
      </View>
      {isMenuOpen && <LedgerMenu child={child} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
