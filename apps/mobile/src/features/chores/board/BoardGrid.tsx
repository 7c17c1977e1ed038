import { useToday } from "@pocket/client";
import { type Translate, useFormat, useText } from "@pocket/i18n";
import { type Day, dayOfMonth, type Occurrence, weekdayOf } from "@pocket/rules";
import { shadows, space } from "@pocket/theme";
import { Text, Touchable, useIsWide, View } from "@pocket/ui";
import { memo, type ReactElement, useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

import { Legend } from "../calendar/Legend.tsx";
import type { DayPlan } from "../calendar/use-plan.ts";
import type { BoardRow } from "./board-rows.ts";
import { type Arrangement, BoardLine, type Cell, SIDE_WIDTHS } from "./BoardLine.tsx";
import { moneyAndAbsences } from "./day-lines.ts";
import { isSameForAll, type Mark, markOf, spokenMark, useBadges } from "./marks.ts";

const DAYS_WIDTH = 7 * space.target;
const FRAME_WIDTH = 6;
const ROOM_FOR_PICTURES = 370;
const LINES_ON_A_SCREEN = 10;

interface BoardGridProps {
  days: DayPlan[];
  rows: BoardRow[];
  showsWho: boolean;
  onOpenCell: (occurrences: Occurrence[]) => void;
  onOpenDay: (day: Day) => void;
}

function legendOf(lines: { cells: (Cell | undefined)[] }[], t: Translate): Mark[] {
  const filled = lines.flatMap(({ cells }) => cells.flatMap((cell) => cell ?? []));
  const legend = filled.flatMap(({ marks }) => marks);
  if (legend.some(({ isMoved }) => isMoved))
    legend.push({ icon: "moved", tone: "neutral", label: t("board.moved") });
  if (filled.some(({ isForAll }) => isForAll))
    legend.push({ icon: "family", tone: "neutral", label: t("common.all") });
  return legend;
}

export const BoardGrid = memo(function BoardGrid({
  days,
  rows,
  showsWho,
  onOpenCell,
  onOpenDay,
}: BoardGridProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const badges = useBadges();
  const { width } = useWindowDimensions();
  const arrangement: Arrangement = useIsWide() ? "beside" : width >= ROOM_FOR_PICTURES ? "above" : "narrow";
  // What fits the screen comes first, and the rest in a render that a tap can interrupt.
  const isWhole = useDeferredValue(true, rows.length <= LINES_ON_A_SCREEN);
  const dayNames = days.map(({ day }) => format.longDay(day));
  const cellOf = (title: string, at: number, marks: Mark[], onPress: () => void): Cell | undefined =>
    marks.length === 0
      ? undefined
      : {
          marks,
          isForAll: isSameForAll(marks, badges),
          onPress,
          label: [title, dayNames[at], ...marks.map((mark) => spokenMark(mark, t))].join(", "),
        };

  const choreLines = rows.map(({ key, title, picture, rewardMinor, cells }) => ({
    key,
    title,
    icon: picture.icon,
    tone: picture.tone,
    note: rewardMinor ? format.money(rewardMinor) : undefined,
    cells: cells.map((occurrences, at) =>
      cellOf(
        title,
        at,
        occurrences.map((each) => markOf(each, badges, t)),
        () => onOpenCell(occurrences),
      ),
    ),
  }));
  const dayLines = moneyAndAbsences(days, badges, t, format).map(({ marks, ...line }) => ({
    ...line,
    key: line.icon,
    cells: days.map(({ day }, at) => cellOf(line.title, at, marks[at] ?? [], () => onOpenDay(day))),
  }));
  const todaysPlace = days.findIndex(({ day }) => day === today);

  return (
    // Seven thumb-sized targets reach into the gutter of a phone.
    <View
      role="group"
      aria-label={t("board.title")}
      className="min-w-full self-center rounded-card border border-line bg-surface px-0.5 pb-2 pt-0.5"
      style={{
        boxShadow: shadows.card,
        width:
          arrangement === "beside" ? "100%" : DAYS_WIDTH + FRAME_WIDTH + Number(SIDE_WIDTHS[arrangement]) + 1,
      }}
    >
      <View className="relative">
        {todaysPlace >= 0 && (
          <View
            className="absolute bottom-0 right-0 top-0 flex-row"
            style={{ left: SIDE_WIDTHS[arrangement] }}
          >
            <View style={{ width: `${(todaysPlace * 100) / 7}%` }} />
            <View className="w-[14.285%] rounded-field bg-white" />
          </View>
        )}
        <View className="relative flex-row">
          <View style={{ width: SIDE_WIDTHS[arrangement] }} />
          {days.map(({ day }, at) => (
            <Touchable
              key={at}
              namedByContent
              label={[dayNames[at], day === today && t("common.today")].filter(Boolean).join(", ")}
              onPress={() => onOpenDay(day)}
              className={`flex-1 items-center justify-center rounded-field ${day === today ? "bg-primary" : ""}`}
            >
              <Text variant="tiny" tone={day === today ? "white" : "muted"} maxFontSizeMultiplier={1.2}>
                {format.weekday(weekdayOf(day), "short")}
              </Text>
              <Text variant="strong" tone={day === today ? "white" : "ink"} maxFontSizeMultiplier={1.2}>
                {dayOfMonth(day)}
              </Text>
            </Touchable>
          ))}
        </View>
        {[...choreLines, ...dayLines]
          .slice(0, isWhole ? undefined : LINES_ON_A_SCREEN)
          .map(({ key, ...line }) => (
            <BoardLine key={key} {...line} arrangement={arrangement} showsWho={showsWho} />
          ))}
      </View>
      <Legend tags={legendOf(choreLines, t)} />
    </View>
  );
});
