/** @jsxImportSource react */
// No view here has a class name, so they need not pass through NativeWind.
import { colors, fonts, space, type Tone, tones } from "@pocket/theme";
import { ICON_FONT_FAMILY, iconCharacter, type IconName, Text, Touchable } from "@pocket/ui";
import { memo, type ReactElement } from "react";
import { Text as PlainText, type StyleProp, StyleSheet, type TextStyle, View } from "react-native";

import type { Mark } from "./marks.ts";

/** Where a line's title stands. Above its cells, a phone has room for the picture beside them, and a small one has not. */
export type Arrangement = "beside" | "above" | "narrow";

/** The width that the title's side takes from the days. */
export const SIDE_WIDTHS: Record<Arrangement, number | `${number}%`> = {
  beside: "24%",
  above: 48,
  narrow: 0,
};

export interface Cell {
  marks: Mark[];
  /** One mark stands for all the children. */
  isForAll: boolean;
  label: string;
  onPress: () => void;
}

interface BoardLineProps {
  title: string;
  note?: string;
  icon: IconName;
  tone: Tone;
  cells: (Cell | undefined)[];
  arrangement: Arrangement;
  /** False on a board of one child, whose marks need no initial. */
  showsWho: boolean;
}

/** A chore across the week. A board has over sixty cells, so each is a few plain views with declared styles. */
export const BoardLine = memo(function BoardLine({
  title,
  note,
  icon,
  tone,
  cells,
  arrangement,
  showsWho,
}: BoardLineProps): ReactElement {
  const isBeside = arrangement === "beside";
  const words = (
    <View aria-hidden style={isBeside ? LOOKS.wordsBeside : LOOKS.wordsAbove}>
      {arrangement === "narrow" && drawIcon(icon, [ICONS.single, INKS[tone]])}
      <Text variant="label" style={isBeside ? undefined : LOOKS.title}>
        {title}
      </Text>
      {!!note && (
        <Text variant="tiny" tone="positive">
          {note}
        </Text>
      )}
    </View>
  );
  return (
    <View testID="board-line" style={LOOKS.line}>
      {arrangement !== "narrow" && (
        <View style={[LOOKS.side, { width: SIDE_WIDTHS[arrangement] }]}>
          {drawIcon(icon, [ICONS.picture, TINTS[tone], INKS[tone]])}
          {isBeside && words}
        </View>
      )}
      <View style={LOOKS.days}>
        {!isBeside && words}
        <View style={isBeside ? LOOKS.cells : LOOKS.cellsUnderTitle}>
          {cells.map((cell, at) => (
            <View key={at} style={isBeside ? LOOKS.cell : LOOKS.cellUnderTitle}>
              {cell && drawMarks(cell, showsWho, isBeside)}
              {/* The button lies over the marks, since initials inside it would pass for its name. */}
              {cell && (
                <Touchable
                  label={cell.label}
                  onPress={cell.onPress}
                  className="absolute bottom-0 left-0 right-0 top-0 rounded-lg active:bg-edge"
                />
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
});

function drawIcon(name: IconName, style: StyleProp<TextStyle>): ReactElement {
  return (
    <PlainText aria-hidden allowFontScaling={false} style={style}>
      {iconCharacter(name)}
    </PlainText>
  );
}

function drawMarks({ marks, isForAll }: Cell, showsWho: boolean, isRoomy: boolean): ReactElement[] {
  const drawn = isForAll ? marks.slice(0, 1) : marks;
  const fit = drawn.length > 1 ? "crowded" : isRoomy ? "roomy" : "single";
  return drawn.map(({ icon, tone, badge, isMoved, isSettled }, at) => (
    <View key={at} aria-hidden style={[MARKS[fit], TINTS[tone], isMoved && LOOKS.moved]}>
      {isForAll && drawIcon("family", [ICONS[fit], INKS[tone]])}
      {!isForAll && showsWho && badge && (
        <PlainText allowFontScaling={false} style={[INITIALS[fit], isSettled ? INKS[tone] : badge.paint]}>
          {badge.initials}
        </PlainText>
      )}
      {drawIcon(icon, [ICONS[fit], INKS[tone]])}
    </View>
  ));
}

// The cells reach up behind the title, so that they are thumb-sized while nine lines fit a phone.
const TITLE_HEIGHT = 19;

const CELL = {
  width: "14.285%",
  minHeight: space.target,
  flexDirection: "row",
  flexWrap: "wrap",
  alignContent: "center",
  justifyContent: "center",
  gap: 1,
  borderRadius: 12,
} as const;

const LOOKS = StyleSheet.create({
  line: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.track },
  side: { flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 8, paddingVertical: 2 },
  days: { flex: 1, justifyContent: "center" },
  wordsBeside: { flex: 1 },
  wordsAbove: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 3,
    paddingRight: 6,
    pointerEvents: "none",
  },
  title: { flex: 1 },
  cells: { flexDirection: "row" },
  cellsUnderTitle: { flexDirection: "row", marginTop: -TITLE_HEIGHT },
  cell: CELL,
  cellUnderTitle: { ...CELL, paddingTop: TITLE_HEIGHT, paddingBottom: 4 },
  moved: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.muted },
});

const MARK = { alignItems: "center", justifyContent: "space-evenly" } as const;
const MARKS = StyleSheet.create({
  crowded: { ...MARK, minWidth: 12, height: 28, borderRadius: 5, overflow: "hidden" },
  single: { ...MARK, flexDirection: "row", minWidth: 39, height: 24, borderRadius: 12 },
  roomy: { ...MARK, flexDirection: "row", width: 60, height: 32, borderRadius: 16 },
});

const INITIAL = { fontFamily: fonts.bold, fontSize: 12, textAlign: "center", overflow: "hidden" } as const;
const INITIALS = StyleSheet.create({
  crowded: { ...INITIAL, alignSelf: "stretch", lineHeight: 15 },
  single: { ...INITIAL, minWidth: 18, lineHeight: 18, borderRadius: 9 },
  roomy: { ...INITIAL, fontSize: 14, minWidth: 25, lineHeight: 25, borderRadius: 13 },
});

const GLYPH = { fontFamily: ICON_FONT_FAMILY, textAlign: "center", userSelect: "none" } as const;
const ICONS = StyleSheet.create({
  crowded: { ...GLYPH, fontSize: 12 },
  single: { ...GLYPH, fontSize: 15 },
  roomy: { ...GLYPH, fontSize: 19 },
  picture: { ...GLYPH, fontSize: 21, width: 36, lineHeight: 36, borderRadius: 18, overflow: "hidden" },
});

const TINTS = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, { tint }]) => [name, { backgroundColor: tint }])),
);
const INKS = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, { onTint }]) => [name, { color: onTint }])),
);
