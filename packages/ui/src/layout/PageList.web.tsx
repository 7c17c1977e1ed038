import {
  Fragment,
  type ReactElement,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import { View } from "../base/elements";
import { type PageListProps, ROOM_FOR_FLOATING_BUTTON, ROWS_IN_A_WINDOW } from "./page-list-props.ts";

const ROWS_A_STEP = 6;

/** Grows as its end nears the window. A FlatList would measure every row in JavaScript, and render again for each. */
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
  const [count, setCount] = useState(atFirst);
  const area = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const grow = useEffectEvent(() => {
    if (count < items.length) startTransition(() => setCount(count + ROWS_A_STEP));
    else onEndReached?.();
  });
  // A new observer reports at once, so the list goes on growing while its end stays near.
  useEffect(() => {
    const observer = new IntersectionObserver((seen) => seen.at(-1)?.isIntersecting && grow(), {
      root: area.current,
      rootMargin: "75%",
    });
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, [count, items.length]);
  return (
    <div ref={area} tabIndex={0} className="flex-1 overflow-y-auto overflow-x-hidden">
      <View
        className={`px-gutter pt-2 ${spaced ? "gap-3" : ""}`}
        style={{ paddingBottom: ROOM_FOR_FLOATING_BUTTON }}
      >
        {header}
        {items.length === 0 && empty}
        {items.slice(0, count).map((item, index) => (
          <Fragment key={item.id}>{row(item, index)}</Fragment>
        ))}
        <div ref={end} />
        {count >= items.length && footer}
      </View>
    </div>
  );
}
