import { type Outcome, useIsParent, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, latest, type Occurrence } from "@pocket/rules";
import { Button, Card, Text, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { ReasonSheet } from "../../../frame/ReasonSheet.tsx";
import { useReport } from "../../../frame/refusals.tsx";

/** A child's wish to skip or move an occurrence. A parent answers it, and the child can withdraw it. */
export function RequestCard({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const session = useSession();
  const today = useToday();
  const [isDeclining, setDeclining] = useState(false);
  const { title, date, request: { date: wanted, reason } = {} } = occurrence;
  const shown = asShown(occurrence);
  const grant = (): Promise<Outcome> =>
    wanted
      ? session.submit("moveOccurrence", { ...shown, date: latest(wanted, today) })
      : session.submit("skipOccurrence", shown);
  const days = { from: format.shortDay(date), to: wanted && format.shortDay(wanted) };
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text tone="muted">{t(wanted ? "approvals.asksToMove" : "approvals.asksToSkip", days)}</Text>
        {!!reason && <Text>{t("common.quoted", { text: reason })}</Text>}
        {!!wanted && wanted < today && (
          <Text variant="caption" tone="muted">
            {t("approvals.dayHasPassed")}
          </Text>
        )}
      </View>
      {useIsParent() ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            className="grow"
            variant="outline"
            label={t("approvals.decline")}
            spokenLabel={`${t("approvals.decline")}: ${title}`}
            onPress={() => setDeclining(true)}
          />
          <Button
            size="small"
            className="grow"
            variant="positive"
            label={t("approvals.allow")}
            spokenLabel={`${t("approvals.allow")}: ${title}`}
            onPress={() => report(grant())}
          />
        </View>
      ) : (
        <Button
          size="small"
          variant="outline"
          label={t("chores.withdraw")}
          onPress={() => report(session.submit("withdrawRequest", shown))}
        />
      )}
      {isDeclining && (
        <ReasonSheet
          title={title}
          confirmLabel={t("approvals.decline")}
          onConfirm={(reason) => session.submit("declineRequest", { ...shown, reason })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}
