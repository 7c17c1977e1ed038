import { colors, tones } from "./colors.ts";

function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

/** The app's mark as SVG paths in a 200 × 184 box, back to front. */
export const piggyBank: readonly { d: string; fill: string }[] = [
  { d: oval(92, 32, 20), fill: colors.gold },
  { d: oval(92, 32, 14), fill: tones.warning.tint },
  { d: "M92 22l3 6.5 7 1-5 5 1.2 7-6.2-3.4-6.2 3.4 1.2-7-5-5 7-1z", fill: colors.gold },
  { d: "M54 140h24v24q0 8-8 8h-8q-8 0-8-8zM112 140h24v24q0 8-8 8h-8q-8 0-8-8z", fill: colors.primary },
  { d: "M32 110q-20 0-20-18q0-4 4-4t4 4q0 10 12 10z", fill: colors.primary },
  { d: oval(96, 110, 68, 51), fill: colors.clay },
  { d: "M120 70q6-20 26-21q4 0 4 4l-1 30z", fill: colors.primary },
  { d: "M154 98h18q10 0 10 10v12q0 10-10 10h-18z", fill: colors.clay },
  { d: oval(174, 114, 2.5, 5), fill: tones.primary.onTint },
  { d: "M76 70h32a3.5 3.5 0 0 1 0 7h-32a3.5 3.5 0 0 1 0-7z", fill: tones.primary.onTint },
  { d: oval(140, 100, 5), fill: colors.ink },
  { d: oval(129, 119, 9, 7), fill: "#e59a6b" },
];
