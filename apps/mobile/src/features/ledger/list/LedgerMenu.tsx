import { type Outcome, useChildren, useExportLink, useIsParent } from "@pocket/client";
import { download } from "@pocket/device";
import { useText } from "@pocket/i18n";
import type { Member } from "@pocket/rules";
import { List, ListRow, Sheet } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useReport } from "../../../frame/refusals.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";

export function LedgerMenu({ child, onClose }: { child: Member; onClose: () => void }): ReactElement {
  const t = useText();
  const report = useReport();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const hasSiblings = useChildren().length > 1;
  const whenSubscribed = useWhenSubscribed();
  const exportLink = useExportLink(child.id);
  const saveFile = async (): Promise<Outcome<unknown>> => {
    const link = await exportLink();
    if (link.ok) await download(link.value);
    return link;
  };
  const leaving = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet visible title={child.displayName} onClose={onClose}>
      <List>
        {isParent && (
          <ListRow
            icon="adjust"
            title={t("ledger.adjust")}
            subtitle={t("ledger.adjustHint")}
            onPress={leaving(whenSubscribed(() => navigation.navigate("Adjustment", { childId: child.id })))}
          />
        )}
        {isParent && (
          <ListRow
            icon="repeat"
            title={t("allowance.regular.add")}
            subtitle={t("allowance.regular.addHint")}
            onPress={leaving(whenSubscribed(() => navigation.navigate("Regular", { childId: child.id })))}
          />
        )}
        {hasSiblings && (
          <ListRow
            icon="transfer"
            title={t("ledger.transfer")}
            subtitle={t("ledger.transferHint")}
            onPress={leaving(whenSubscribed(() => navigation.navigate("Transfer", { childId: child.id })))}
          />
        )}
        <ListRow
          icon="download"
          title={t("ledger.export")}
          subtitle={t("ledger.exportHint")}
          onPress={leaving(() => report(saveFile()))}
        />
        {isParent && (
          <ListRow
            icon="person"
            title={t("account.profile")}
            onPress={leaving(() => navigation.navigate("Member", { id: child.id }))}
          />
        )}
      </List>
    </Sheet>
  );
}
