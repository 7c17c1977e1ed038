import { colors } from "@pocket/theme";
import { scaleLinear } from "d3-scale";
import { type ReactElement, useState } from "react";
import Svg, { Rect } from "react-native-svg";

import { Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";
import { LegendItem } from "./LegendItem.tsx";

const HEIGHT = 122;
const BAR = 14;
const GAP = 3;
const STUB = 3;

export interface ChartMonth {
  /** Short, under the bars. */
  label: string;
  /** In full, and unique in the chart. */
  name: string;
  earned: number;
  spent: number;
}

export interface EarnedSpentChartProps {
  label: string;
  months: readonly ChartMonth[];
  earnedLabel: string;
  spentLabel: string;
  format: (amount: number) => string;
}

/** The legend gives the figures of the tapped month, at first the latest. */
export function EarnedSpentChart({
  label,
  months,
  earnedLabel,
  spentLabel,
  format,
}: EarnedSpentChartProps): ReactElement {
  const [tapped, setTapped] = useState<string>();
  const shown = months.find((month) => month.name === tapped) ?? months.at(-1);
  const highest = Math.max(1, ...months.flatMap((month) => [month.earned, month.spent]));
  const heightOf = scaleLinear([0, highest], [STUB, HEIGHT]).clamp(true);
  const bar = (amount: number, x: number, color: string) => (
    <Rect
      x={x}
      y={HEIGHT - heightOf(amount)}
      width={BAR}
      height={heightOf(amount)}
      rx={5}
      fill={amount > 0 ? color : colors.line}
    />
  );
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={label} className="-mx-3 flex-row justify-center">
        {months.map((month) => (
          <Touchable
            key={month.name}
            role="radio"
            checked={month === shown}
            onPress={() => setTapped(month.name)}
            label={`${month.name}: ${earnedLabel} ${format(month.earned)}, ${spentLabel} ${format(month.spent)}`}
            className={`flex-1 items-center gap-1.5 rounded-lg py-1.5 ${month === shown ? "bg-track" : ""}`}
          >
            <Svg width={2 * BAR + GAP} height={HEIGHT}>
              {bar(month.earned, 0, colors.olive)}
              {bar(month.spent, BAR + GAP, colors.clay)}
            </Svg>
            <Text variant="tiny" tone={month === shown ? "ink" : "muted"} center>
              {month.label}
            </Text>
          </Touchable>
        ))}
      </View>
      {shown && (
        <View className="gap-1">
          <Text variant="label">{shown.name}</Text>
          <LegendItem color={colors.olive} label={earnedLabel} value={format(shown.earned)} />
          <LegendItem color={colors.clay} label={spentLabel} value={format(shown.spent)} />
        </View>
      )}
    </View>
  );
}
