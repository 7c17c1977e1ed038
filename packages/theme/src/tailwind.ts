import { colors, tones } from "./colors.ts";
import { radii, space } from "./measures.ts";

function inPixels(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

// Tailwind's own steps are in rem, which is 14 px on phones and 16 px in browsers.
const steps = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 97 }, (_, step) => step)];

const toneColors = Object.entries(tones).map(([name, tone]) => [
  name,
  { DEFAULT: tone.strong, mark: tone.mark, tint: tone.tint },
]);

/** Replaces Tailwind's colours, spacing and radii, so that a class can only name a token. */
export const tailwindPreset = {
  theme: {
    colors: { transparent: "transparent", ...colors, ...Object.fromEntries(toneColors) },
    spacing: inPixels({ px: 1, ...Object.fromEntries(steps.map((step) => [step, step * 4])), ...space }),
    borderRadius: inPixels({ none: 0, sm: 4, md: 8, lg: 12, xl: 16, full: 9999, ...radii }),
  },
};
