import { colors } from "@pocket/theme";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { View } from "./elements";

const SIDE = 184;
// The standard's margin, without which some cameras find nothing.
const QUIET_ZONE = 4;

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = encode(text, { border: QUIET_ZONE, ecc: "M" });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="qr-code"
      className="self-center overflow-hidden rounded-field"
      style={{ backgroundColor: colors.white }}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join("")} fill={colors.ink} />
      </Svg>
    </View>
  );
}
