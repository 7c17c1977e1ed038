import { useIsOnline, useServerFact } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { BackupStatus } from "@pocket/rules";
import { ListRow } from "@pocket/ui";
import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";

export function BackupRow(): ReactElement {
  const t = useText();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { fact, refresh } = useServerFact<BackupStatus>("/backups", "automatic");
  useFocusEffect(refresh);
  const words = (): string => {
    if (!fact) return t(isOnline ? "common.loading" : "settings.needsConnection");
    if (!fact.automatic) return t("settings.backupsOff");
    const last = fact.lastAt
      ? t("settings.lastBackup", { moment: format.moment(fact.lastAt) })
      : t("settings.noBackup");
    return fact.failing ? `${t("settings.backupFailing")} ${last}` : last;
  };
  return (
    <ListRow
      icon={fact?.failing ? "warning" : "backup"}
      tone={fact?.failing ? "danger" : undefined}
      title={t("settings.backups")}
      subtitle={words()}
    />
  );
}
