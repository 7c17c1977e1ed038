import {
  useAllowanceAsOfToday,
  useCommand,
  useIsParent,
  useIsPending,
  useRecords,
  useRegulars,
} from "@pocket/client";
import {
  type Allowance,
  comingPauses,
  nextRaise,
  paydayOutlook,
  type PendingChange,
  savingsOf,
} from "@pocket/rules";
import { AddRow, Button, List, ListRow, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useReport } from "../../frame/refusals.tsx";
import { useWhenSubscribed } from "../subscription/index.ts";
import { HeldPaydays } from "./held/HeldPaydays.tsx";
import { changeSentences, restingWords, usePaydayWording } from "./payday-words.ts";
import { RegularRow } from "./regulars/RegularRow.tsx";
import { useSplit } from "./use-split.ts";

/** The money that comes and goes by itself: the allowance with what is planned for it, and the regular entries. */
export function AllowanceSummary({ childId }: { childId: string }): ReactElement {
  const { t } = usePaydayWording();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const allowance = useAllowanceAsOfToday(childId);
  const regulars = useRegulars(childId);
  return (
    <>
      <HeldPaydays childId={childId} />
      {!allowance && isParent && (
        <AddRow
          label={t("allowance.set")}
          onPress={whenSubscribed(() => navigation.navigate("Allowance", { childId }))}
        />
      )}
      {(allowance || regulars.length > 0) && (
        <List>
          {allowance && <AllowanceRow allowance={allowance} />}
          {allowance?.pending && <PendingRow allowance={allowance} pending={allowance.pending} />}
          {regulars.map((regular) => (
            <RegularRow key={regular.id} regular={regular} />
          ))}
        </List>
      )}
    </>
  );
}

function AllowanceRow({ allowance }: { allowance: Allowance }): ReactElement {
  const { childId, pending, tiedToChores } = allowance;
  const words = usePaydayWording();
  const { t, format, today } = words;
  const navigation = useNavigation();
  const isParent = useIsParent();
  const goals = useRecords("goals");
  const split = useSplit(childId);
  const { next, pausedUntil } = paydayOutlook(allowance, format.currency, today);
  const raise = nextRaise(allowance, today, format.currency);
  const isPaused = !next || !!pausedUntil;
  const lines = [
    words.terms(pending?.former ?? allowance),
    next && t("allowance.nextIs", { payday: words.payday(next) }),
    next && split(savingsOf(allowance), next.amountMinor),
    ...savingsOf(allowance).map(({ goalId }) => restingWords(goals.get(goalId), t)),
    ...comingPauses(allowance, today)
      .filter(({ until }) => until > (pausedUntil ?? ""))
      .map((pause) => t("allowance.pauseOn", { days: words.days(pause) })),
    raise && t("allowance.risesTo", { amount: format.money(raise.amountMinor), day: words.day(raise.date) }),
    tiedToChores && t("allowance.tied"),
  ];
  const pause = pausedUntil
    ? t("allowance.pausedUntil", { day: words.day(pausedUntil) })
    : t("allowance.paused");
  return (
    <ListRow
      testID="allowance"
      icon={isPaused ? "pause" : "payday"}
      tone={isPaused ? "neutral" : "positive"}
      title={t("allowance.title")}
      subtitle={lines.filter(Boolean).join("\n")}
      status={isPaused ? { label: pause, icon: "pause", tone: "warning" } : undefined}
      pending={useIsPending("allowances", allowance.id)}
      chevron={isParent}
      onPress={isParent ? () => navigation.navigate("Allowance", { childId }) : undefined}
    />
  );
}

function PendingRow({ allowance, pending }: { allowance: Allowance; pending: PendingChange }): ReactElement {
  const words = usePaydayWording();
  const { t } = words;
  const report = useReport();
  const isParent = useIsParent();
  const cancel = useCommand("cancelAllowanceChange");
  return (
    <View>
      <ListRow
        testID="pending-change"
        icon="update"
        tone="info"
        title={t("allowance.change.title")}
        subtitle={changeSentences(allowance, pending, words).join("\n")}
      />
      {isParent && (
        <Button
          size="small"
          variant="quiet"
          className="-mt-2 mr-2 self-end"
          label={t("allowance.change.cancel")}
          onPress={() => void report(cancel({ childId: allowance.childId }), t("allowance.change.cancelled"))}
        />
      )}
    </View>
  );
}
