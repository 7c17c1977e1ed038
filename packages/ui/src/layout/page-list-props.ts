import type { ReactElement } from "react";

export const ROOM_FOR_FLOATING_BUTTON = 88;

/** Rows of one line that fill a phone's window. */
export const ROWS_IN_A_WINDOW = 12;

export interface PageListProps<Item extends { id: string }> {
  items: readonly Item[];
  row: (item: Item, index: number) => ReactElement;
  /** How many rows the window has room for under the header. The rest are drawn as the list is scrolled. */
  atFirst?: number;
  /** Room between the rows. */
  spaced?: boolean;
  header?: ReactElement;
  /** In place of the rows, while there are none. */
  empty?: ReactElement;
  footer?: ReactElement;
  /** The last row is near the window. */
  onEndReached?: () => void;
}
