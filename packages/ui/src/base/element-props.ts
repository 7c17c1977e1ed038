import type { TextTone, TextVariant } from "@pocket/theme";
import type { ReactNode } from "react";

import type glyphs from "../../assets/glyphs.json";

type Length = number | `${number}%`;

interface ElementProps {
  className?: string;
  id?: string;
  testID?: string;
  "aria-hidden"?: boolean;
  "aria-live"?: "polite";
  children?: ReactNode;
}

/** What is worked out while the app runs, and means the same on a phone and in CSS. The rest is a class. */
export interface BoxStyle {
  backgroundColor?: string;
  borderColor?: string;
  boxShadow?: string;
  width?: Length;
  minWidth?: Length;
  height?: Length;
  flexBasis?: Length;
  top?: Length;
  left?: Length;
  paddingTop?: number;
  paddingRight?: number;
  paddingBottom?: number;
  paddingLeft?: number;
}

export interface ViewProps extends ElementProps {
  style?: BoxStyle;
  role?: "main" | "group" | "radiogroup" | "alert" | "status" | "img" | "progressbar";
  /** A phone's screen reader says all that is in it at once. */
  accessible?: boolean;
  /** Taps pass through it, or with "box-none" through all but its children. */
  pointerEvents?: "none" | "box-none";
  "aria-label"?: string;
  "aria-valuemin"?: number;
  "aria-valuemax"?: number;
  "aria-valuenow"?: number;
}

/** Size and colour come from `variant` and `tone`; `className` is for layout. */
export interface TextProps extends ElementProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  struck?: boolean;
  style?: {
    color?: string;
    backgroundColor?: string;
    fontSize?: number;
    lineHeight?: number;
    textDecorationLine?: "underline";
    pointerEvents?: "none";
  };
  role?: "heading";
  "aria-level"?: 1 | 2 | 3;
  numberOfLines?: number;
  /** In a browser all text is. */
  selectable?: boolean;
  /** How far a phone's large-text setting may enlarge it. */
  maxFontSizeMultiplier?: number;
}

export type IconName = keyof typeof glyphs;

/** Decoration only: the control or text beside it carries the meaning. */
export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A browser also tells the kind of pointer, and counts a mouse's clicks. */
export interface Press {
  timeStamp: number;
  nativeEvent: { pageX: number; pageY: number; pointerType?: string; detail?: number };
}

export interface PressableProps extends Pick<ElementProps, "className" | "testID" | "children"> {
  role: "button" | "checkbox" | "radio" | "switch";
  label: string;
  /** For a control full of text, which browsers must read whole. */
  namedByContent?: boolean;
  checked?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress: (press?: Press) => void;
  style?: BoxStyle;
}
