import { colors, piggyBank, tones } from "@pocket/theme";
import type { ReactElement } from "react";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { View } from "../base/elements";

const SPARKLE = "q2 9 10 10q-8 1-10 10q-2-9-10-10q8-1 10-10z";
const coinAt = (x: number, y: number) => `M${x} ${y}h26a4.5 4.5 0 0 1 0 9h-26a4.5 4.5 0 0 1 0-9z`;

export function WelcomeArt(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width="100%" height={200} viewBox="0 0 320 210">
        <Circle cx={160} cy={104} r={98} fill={tones.primary.tint} />
        <Ellipse cx={160} cy={193} rx={146} ry={11} fill={colors.line} />
        <Path d="M44 192v-62" stroke={colors.income} strokeWidth={4} strokeLinecap="round" />
        <Path
          d="M44 168q-28 0-30-26q28 0 30 26zM44 152q0-26 26-28q0 26-26 28zM44 134q-18-14-4-36q18 16 4 36z"
          fill={colors.olive}
        />
        <G transform="translate(62 20)">
          {piggyBank.map(({ d, fill }) => (
            <Path key={d} d={d} fill={fill} />
          ))}
        </G>
        {[0, 3, -2, 2].map((shift, level) => (
          <Path
            key={level}
            d={coinAt(256 + shift, 183 - level * 10)}
            fill={level % 2 ? colors.gold : tones.warning.mark}
          />
        ))}
        <Path d={`M272 58${SPARKLE}M52 44${SPARKLE}`} fill={colors.gold} />
        <Path d={`M212 26${SPARKLE}`} fill={colors.white} />
      </Svg>
    </View>
  );
}
