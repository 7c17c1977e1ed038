import { colors } from "@pocket/theme";
import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";
import { LegendItem } from "./LegendItem.tsx";

const SIZE = 150;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 66, strokeWidth: 16, fill: "none" };
const ROUND = 2 * Math.PI * RING.r;
const FROM_THE_TOP = `rotate(-90 ${RING.cx} ${RING.cy})`;

export interface RingChartProps {
  /** Shown in the middle, over the total. */
  label: string;
  /** Only slices above zero are shown. */
  slices: readonly { label: string; value: number; color: string; onPress: () => void }[];
  format: (amount: number) => string;
}

export function RingChart({ label, slices, format }: RingChartProps): ReactElement {
  const shown = slices.filter(({ value }) => value > 0);
  const sumOfFirst = (count: number): number =>
    shown.slice(0, count).reduce((sum, { value }) => sum + value, 0);
  const arcs = shown.map((slice, at) => ({ ...slice, start: sumOfFirst(at) }));
  const total = sumOfFirst(shown.length);
  const lengthOf = scaleLinear([0, total], [0, ROUND]);
  const gap = arcs.length > 1 ? 3 : 0;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <View className="relative">
        <Svg width={SIZE} height={SIZE}>
          {arcs.length === 0 && <Circle {...RING} stroke={colors.track} />}
          {arcs.map((arc) => (
            <Circle
              key={arc.label}
              {...RING}
              stroke={arc.color}
              transform={FROM_THE_TOP}
              strokeDasharray={[Math.max(1, lengthOf(arc.value) - gap), ROUND]}
              strokeDashoffset={-lengthOf(arc.start)}
            />
          ))}
        </Svg>
        <View accessible className="absolute h-full w-full justify-center px-5">
          <Text variant="tiny" tone="muted" center maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text variant="strong" center maxFontSizeMultiplier={1.3}>
            {/* A long amount may break before its currency, and not within it. */}
            {format(total).replace("\u00a0", " ")}
          </Text>
        </View>
      </View>
      <View className="shrink grow basis-48">
        {arcs.map((arc) => (
          <Touchable
            key={arc.label}
            label={`${arc.label}, ${format(arc.value)}`}
            className="justify-center"
            onPress={arc.onPress}
          >
            <LegendItem color={arc.color} label={arc.label} value={format(arc.value)} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
