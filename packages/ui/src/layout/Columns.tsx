import { space } from "@pocket/theme";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { View } from "../base/elements";

const NARROWEST_COLUMN = 340;
const NARROWEST_CARD = 300;

/** How many columns of at least `narrowest` fit a wide page. Large text needs wider ones. */
function useColumnCount(narrowest = NARROWEST_COLUMN): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, space.spread) - 2 * space.gutter + space.section;
  return Math.max(1, Math.floor(room / (narrowest * Math.max(1, fontScale) + space.section)));
}

/** Whether two columns fit the window, as on a tablet. */
export function useIsWide(): boolean {
  return useColumnCount() > 1;
}

/** How many columns a page gives to one card for each of `count` children. */
export function useCardColumns(count: number): number {
  const fitting = useColumnCount(NARROWEST_CARD);
  return useIsWide() ? Math.max(1, Math.min(fitting, count)) : 1;
}

export interface ColumnsProps {
  /** How many stand side by side. Two in a wide window unless given, and otherwise one. */
  count?: number;
  /** Less room between rows, for things that belong together. */
  close?: boolean;
  children: ReactNode;
}

/** Its children in equal columns, row by row. Turning a tablet rearranges them and keeps their state. */
export function Columns({ count, close, children }: ColumnsProps): ReactElement {
  const fitting = useIsWide() ? 2 : 1;
  const width = `${100 / (count ?? fitting)}%` as const;
  return (
    <View className={`-mx-2.5 flex-row flex-wrap ${close ? "gap-y-2" : "gap-y-section"}`}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className="gap-section px-2.5"
          style={{ width }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
