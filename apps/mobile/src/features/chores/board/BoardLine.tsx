import { type Tone, tones } from "@pocket/theme";
import { Icon, IconBubble, type IconName, Text, Touchable, View } from "@pocket/ui";
import { memo, type ReactElement } from "react";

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

const CELL = "relative min-h-target w-[14.285%] flex-row flex-wrap content-center justify-center gap-px";

/** A chore across the week. A board has over sixty cells, so each is as few elements as can be. */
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
    <View
      aria-hidden
      pointerEvents="none"
      className={isBeside ? "flex-1" : "flex-row items-center gap-1 pl-[3px] pr-1.5"}
    >
      {arrangement === "narrow" && <Icon name={icon} size={15} color={tones[tone].onTint} />}
      <Text variant="label" className={isBeside ? "" : "flex-1"}>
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
    <View testID="board-line" className="relative flex-row border-t border-track">
      {arrangement !== "narrow" && (
        <View
          className="flex-row items-center gap-2.5 py-0.5 pl-2"
          style={{ width: SIDE_WIDTHS[arrangement] }}
        >
          <IconBubble icon={icon} tone={tone} size={36} />
          {isBeside && words}
        </View>
      )}
      <View className="flex-1 justify-center">
        {!isBeside && words}
        {/* The cells reach up behind the title, so that they are thumb-sized while nine lines fit a phone. */}
        <View className={isBeside ? "flex-row" : "-mt-[19px] flex-row"}>
          {cells.map((cell, at) => (
            <View key={at} className={isBeside ? CELL : `${CELL} pb-1 pt-[19px]`}>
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

const FITS = {
  crowded: {
    mark: "h-7 min-w-3 overflow-hidden rounded-[5px]",
    initial: "self-stretch",
    letter: "tiny",
    iconSize: 12,
  },
  single: {
    mark: "h-6 min-w-[39px] flex-row rounded-lg",
    initial: "min-w-[18px] overflow-hidden rounded-full py-px",
    letter: "tiny",
    iconSize: 15,
  },
  roomy: {
    mark: "h-8 w-15 flex-row rounded-xl",
    initial: "min-w-[25px] overflow-hidden rounded-full py-[3px]",
    letter: "label",
    iconSize: 19,
  },
} as const;

function drawMarks({ marks, isForAll }: Cell, showsWho: boolean, isRoomy: boolean): ReactElement[] {
  const drawn = isForAll ? marks.slice(0, 1) : marks;
  const { mark, initial, letter, iconSize } =
    FITS[drawn.length > 1 ? "crowded" : isRoomy ? "roomy" : "single"];
  return drawn.map(({ icon, tone, badge, isMoved, isSettled }, at) => {
    const { tint, onTint } = tones[tone];
    return (
      <View
        key={at}
        aria-hidden
        className={`items-center justify-evenly ${mark} ${isMoved ? "border border-dashed border-muted" : ""}`}
        style={{ backgroundColor: tint }}
      >
        {isForAll && <Icon name="family" size={iconSize} color={onTint} />}
        {!isForAll && showsWho && badge && (
          <Text
            variant={letter}
            center
            maxFontSizeMultiplier={1}
            className={initial}
            style={isSettled ? { color: onTint } : badge.paint}
          >
            {badge.initials}
          </Text>
        )}
        <Icon name={icon} size={iconSize} color={onTint} />
      </View>
    );
  });
}
