import { useMe } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import { Icon, IconBubble, ProgressBar, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

interface DayProgressProps {
  finished: number;
  count: number;
  isAway: boolean;
}

/** How far the day has come, and a cheer once it is complete. */
export function DayProgress({ finished, count, isAway }: DayProgressProps): ReactElement {
  const t = useText();
  const name = useMe().displayName;
  if (finished < count) {
    const words = t("board.finishedSpoken", { finished, count });
    return (
      <View className="flex-row flex-wrap items-center gap-x-3 px-1">
        <Text variant="strong" aria-live="polite" className="max-w-full">
          {words}
        </Text>
        <View className="grow basis-20">
          <ProgressBar label={words} value={finished} max={count} />
        </View>
        <Icon name="trophy" size={24} color={colors.clay} />
      </View>
    );
  }
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-group bg-positive-tint px-4 py-3">
      <IconBubble
        filled
        icon={count > 0 ? "trophy" : isAway ? "away" : "celebrate"}
        tone="positive"
        size={48}
      />
      <View className="flex-1">
        <Text variant="heading" tone="positive">
          {t(count > 0 ? "board.dayDone" : "board.dayFree")}
        </Text>
        {count > 0 && <Text tone="positive">{t("board.dayDoneBody", { name })}</Text>}
      </View>
    </View>
  );
}
