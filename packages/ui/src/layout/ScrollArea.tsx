import { createContext, type ReactElement, type RefObject, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** The scrolling body that a component lies in. */
export const ScrollAreaContext = createContext<RefObject<ScrollView | null> | undefined>(undefined);

/** The body of a page or a sheet. */
export function ScrollArea(props: ScrollViewProps): ReactElement {
  const area = useRef<ScrollView>(null);
  return (
    <ScrollAreaContext value={area}>
      <ScrollView ref={area} tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollAreaContext>
  );
}
