import { useNameOf, useRecords, useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, IconAction, List, ListRow, Section, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useReport } from "../../../frame/refusals.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import { dayOrderOf, placementsAfterMove, type Step } from "./day-order.ts";
import { DAY_PARTS } from "./routine.ts";

const ROOM_FOR_A_PICTURE = 360;

/** Puts the family's chores into the order in which a child meets them. */
export function RoutinesScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const session = useSession();
  const nameOf = useNameOf();
  const chores = [...useRecords("chores").values()].filter(({ active }) => active);
  const { width, fontScale } = useWindowDimensions();
  const order = dayOrderOf(chores);
  const arrow = (step: Step, by: -1 | 1): ReactElement => {
    const placements = placementsAfterMove(order, step, by);
    return (
      <IconAction
        bare
        icon={by < 0 ? "up" : "down"}
        label={t(by < 0 ? "board.moveUp" : "board.moveDown", { title: step.title })}
        disabled={placements.length === 0}
        onPress={() => void report(session.queueAll("editChore", placements))}
      />
    );
  };
  return (
    <Screen title={t("board.routines")}>
      {chores.length === 0 ? (
        <EmptyState icon="clock" title={t("chores.none")} message={t("board.routinesHint")} />
      ) : (
        <>
          <Text variant="caption" tone="muted" className="px-1">
            {t("board.routinesHint")}
          </Text>
          {DAY_PARTS.map((part) => (
            <Section key={part} title={t(`board.parts.${part}`)}>
              {order[part].length === 0 ? (
                <Text tone="muted" className="px-1">
                  {t("board.noneInPart")}
                </Text>
              ) : (
                <List>
                  {order[part].map((step) => (
                    <ListRow
                      key={step.key}
                      testID="step"
                      icon={width >= ROOM_FOR_A_PICTURE * fontScale ? step.picture.icon : undefined}
                      tone={step.picture.tone}
                      title={step.title}
                      subtitle={[...new Set(step.chores.flatMap(({ childIds }) => childIds))]
                        .map(nameOf)
                        .join(", ")}
                      trailing={
                        <View className="-mr-2 flex-row">
                          {arrow(step, -1)}
                          {arrow(step, 1)}
                        </View>
                      }
                    />
                  ))}
                </List>
              )}
            </Section>
          ))}
        </>
      )}
    </Screen>
  );
}
