import { colors, memberPalette } from "@pocket/theme";
import { type ReactElement, useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { createStore, useStore } from "zustand";

import { View } from "../base/elements";
import { useReducedMotion } from "../base/motion.ts";

const PAINTS = [colors.gold, colors.clay, colors.olive, memberPalette.berry, memberPalette.teal];

const CONFETTI = Array.from({ length: 24 }, (_, index) => {
  const angle = (index / 24) * 2 * Math.PI;
  const reach = 70 + (index % 3) * 32;
  return {
    x: Math.cos(angle) * reach,
    y: Math.sin(angle) * reach,
    shape: {
      width: 10,
      height: index % 2 ? 10 : 15,
      borderRadius: index % 2 ? 5 : 2,
      backgroundColor: PAINTS[index % PAINTS.length],
    },
  };
});

const bursts = createStore(() => ({ begun: 0, ended: 0 }));

/** Bursts confetti over the whole screen. */
export function celebrate(): void {
  bursts.setState(({ begun }) => ({ begun: begun + 1 }));
}

export function CelebrationHost(): ReactElement | null {
  const { begun, ended } = useStore(bursts);
  return useReducedMotion() || begun === ended ? null : <Burst key={begun} number={begun} />;
}

function Burst({ number }: { number: number }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 1000,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start(() => bursts.setState({ ended: number }));
    return () => animation.stop();
  }, [number, progress]);

  const through = (outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 0.7, 1], outputRange });
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute bottom-0 left-0 right-0 top-0 z-10 items-center justify-center"
    >
      {CONFETTI.map(({ x, y, shape }, index) => (
        <Animated.View
          key={index}
          style={{
            ...shape,
            position: "absolute",
            opacity: through([1, 1, 0]),
            transform: [
              { translateX: through([0, x * 0.9, x]) },
              { translateY: through([0, y * 0.9, y + 30]) },
              { rotate: through(["0deg", `${x * 2}deg`, `${x * 3}deg`]) },
            ],
          }}
        />
      ))}
    </View>
  );
}
