import { useChildren, useOccurrencesByDay } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type DayRange, type Member, tallyChores } from "@pocket/rules";
import { Avatar, Icon, ProgressBar, Text, Touchable, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { personOf } from "../../../frame/people.ts";

interface SharesProps {
  range: DayRange;
  childId?: string;
  onChoose: (childId: string | undefined) => void;
}

const tile = (isChosen: boolean): string =>
  `justify-center rounded-field border-[1.5px] ${isChosen ? "border-primary bg-field" : "border-line bg-surface"}`;

/** How each child's week or month stands. With several children it is also the filter. */
export function Shares({ range, childId, onChoose }: SharesProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const occurrences = [...useOccurrencesByDay(range).byDay.values()].flat();
  const children = useChildren();
  const shareOf = ({ id }: Member) => {
    const tally = tallyChores(occurrences, id, range);
    const earned = tally.earnedMinor > 0 && t("board.earned", { amount: format.money(tally.earnedMinor) });
    return { ...tally, words: [t("board.finishedSpoken", { ...tally }), earned].filter(Boolean) };
  };

  const [only] = children;
  if (only && children.length === 1) {
    const { finished, count, words } = shareOf(only);
    return count === 0 ? null : (
      <View testID="share" className={`${tile(false)} grow gap-1.5 px-3.5 py-2.5`}>
        <Text variant="label">{words.join(" · ")}</Text>
        <ProgressBar label={only.displayName} value={finished} max={count} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t("chores.who")} className="flex-row flex-wrap gap-1.5">
      <Touchable
        role="radio"
        label={t("common.all")}
        checked={!childId}
        onPress={() => onChoose(undefined)}
        className={`${tile(!childId)} items-center px-1`}
      >
        <Icon name="family" size={20} />
        <Text variant="tiny">{t("common.all")}</Text>
      </Touchable>
      {children.map((child) => {
        const { words, ...tally } = shareOf(child);
        const isChosen = child.id === childId;
        return (
          <Touchable
            key={child.id}
            testID="share"
            role="radio"
            label={[child.displayName, ...words].join(", ")}
            checked={isChosen}
            onPress={() => onChoose(isChosen ? undefined : child.id)}
            className={`${tile(isChosen)} max-w-full grow px-2 py-1`}
          >
            <View className="flex-row items-center gap-1">
              <Avatar {...personOf(child)} size={18} />
              <Text variant="label" className="shrink">
                {child.displayName}
              </Text>
            </View>
            <Text variant="tiny" tone="muted">
              {t("board.finished", { ...tally })}
            </Text>
            <Text variant="tiny" tone={tally.earnedMinor > 0 ? "positive" : "muted"}>
              {format.signedMoney(tally.earnedMinor)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
