import { inks } from "./colors.ts";
import { fonts, typeScale } from "./type.ts";

type Rules = Record<string, Record<string, string>>;

function classesOf<Value>(
  prefix: string,
  values: Record<string, Value>,
  css: (value: Value) => object,
): Rules {
  const inPixels = ([name, value]: [string, unknown]): [string, string] => [
    name,
    typeof value === "number" ? `${value}px` : String(value),
  ];
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      `.${prefix}-${name}`,
      Object.fromEntries(Object.entries(css(value)).map(inPixels)),
    ]),
  );
}

/** The CSS by which a browser lays out `View`, `Text` and `Icon` as a phone does. */
export const elementRules: Rules = {
  // Unlike on a phone it is not `relative`, which would give each view a layer of its own to paint.
  ".view": {
    display: "flex",
    flexDirection: "column",
    flexShrink: "0",
    alignContent: "flex-start",
    alignItems: "stretch",
    minWidth: "0",
    minHeight: "0",
  },
  "button.view": { touchAction: "manipulation" },
  ".taps-none, .taps-box-none": { pointerEvents: "none" },
  ".taps-box-none > *": { pointerEvents: "auto" },

  ".text": { textAlign: "start", whiteSpace: "pre-wrap", overflowWrap: "break-word" },
  ...classesOf("type", typeScale, (type) => type),
  ...classesOf("ink", inks, (color) => ({ color })),
  ".centred": { textAlign: "center" },
  ".struck": { textDecorationLine: "line-through" },
  ".clamped": { display: "-webkit-box", WebkitBoxOrient: "vertical", maxWidth: "100%", overflow: "hidden" },

  ".icon": { fontFamily: fonts.icons, lineHeight: "normal", userSelect: "none" },
};
