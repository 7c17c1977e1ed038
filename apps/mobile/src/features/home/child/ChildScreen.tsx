import { useRecord } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { LedgerFilter } from "@pocket/rules";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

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
  if (!child) return <Gone />;
  return (
    <Screen
      title={child.displayName}
      scroll={false}
      actions={[
        {
          icon: "statement",
          label: t("ledger.statement"),
          onPress: () => navigation.navigate("Statement", { childId }),
        },
        { icon: "more", label: t("common.more"), onPress: () => setMenuOpen(true) },
      ]}
    >
      <LedgerList
        childId={childId}
        filter={filter}
        header={
          <View className="gap-4 pt-2">
            {!opensWith && <ChildSummary childId={childId} />}
            <LedgerFilters filter={filter} onChange={setFilter} />
          </View>
        }
      />
      {isMenuOpen && <LedgerMenu child={child} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
