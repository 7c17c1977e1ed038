import { space } from "@pocket/theme";
import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";

import { type PageListProps, ROOM_FOR_FLOATING_BUTTON, ROWS_IN_A_WINDOW } from "./page-list-props.ts";

const PADDING = { paddingTop: 8, paddingHorizontal: space.gutter, paddingBottom: ROOM_FOR_FLOATING_BUTTON };

/** A list of any length, which fills a page that has `scroll={false}`. */
export function PageList<Item extends { id: string }>({
  items,
  row,
  atFirst = ROWS_IN_A_WINDOW,
  spaced,
  header,
  empty,
  footer,
  onEndReached,
}: PageListProps<Item>): ReactElement {
  // Rows beyond the screen are mounted only for someone who scrolls.
  const [hasScrolled, setScrolled] = useState(false);
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => row(item, index)}
      initialNumToRender={atFirst}
      updateCellsBatchingPeriod={16}
      windowSize={hasScrolled ? 5 : 1}
      onScroll={hasScrolled ? undefined : () => setScrolled(true)}
      contentContainerStyle={[PADDING, spaced && { gap: 12 }]}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
}
