import { useMe, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { availableActions, type Occurrence } from "@pocket/rules";
import { type Tone, tones } from "@pocket/theme";
import { Button, Icon, type IconName, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { ChoreTile } from "./ChoreTile.tsx";

interface TileGroupProps {
  title: string;
  icon: IconName;
  tone: Tone;
  occurrences: Occurrence[];
  onFinish: (occurrences: Occurrence[]) => Promise<void>;
}

/** A part of the day, as picture tiles under its name. */
export function TileGroup({ title, icon, tone, occurrences, onFinish }: TileGroupProps): ReactElement | null {
  const t = useText();
  const me = useMe();
  const today = useToday();
  if (occurrences.length === 0) return null;
  const left = occurrences.filter(
    (each) => each.childId && availableActions(each, me, today).includes("done"),
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2 pl-1">
        <Icon name={icon} size={24} color={tones[tone].strong} />
        <Text role="heading" aria-level={2} variant="heading" className="shrink grow">
          {title}
        </Text>
        {left.length > 1 && (
          <Button
            size="small"
            variant="outline"
            icon="checkAll"
            label={t("board.allDone")}
            spokenLabel={`${t("board.allDone")}: ${title}`}
            onPress={() => void onFinish(left)}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        {occurrences.map((each) => (
          <ChoreTile
            key={each.id}
            occurrence={each}
            isAlone={occurrences.length === 1}
            onFinish={() => void onFinish([each])}
          />
        ))}
      </View>
    </View>
  );
}
