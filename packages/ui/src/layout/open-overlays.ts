import { createContext, useContext, useEffect, useEffectEvent, useId } from "react";
import { Platform } from "react-native";
import { createStore, useStore } from "zustand";

interface OpenOverlay {
  id: string;
  /** The overlay that it is drawn inside, or "" for the page. */
  parentId: string;
  close: () => void;
  isInHistory: boolean;
}

const store = createStore(() => ({
  /** In the order in which they were opened. */
  open: [] as OpenOverlay[],
  /** Those that are on screen or still fading out. */
  presented: [] as Pick<OpenOverlay, "id" | "parentId">[],
}));

export const ParentOverlay = createContext("");

const topInHistory = (): OpenOverlay | undefined =>
  store
    .getState()
    .open.filter((each) => each.isInHistory)
    .at(-1);

/** What a browser's Back closes, if anything is open. */
export function useTopOverlay(): { close: () => void } | undefined {
  return useStore(store, topInHistory);
}

function withdraw(id: string): void {
  store.setState(({ presented }) => ({ presented: presented.filter((each) => each.id !== id) }));
}

/** iOS presents one modal at a time from one parent, so there the newest waits until the one before has left. */
export function useOverlayTurn(
  visible: boolean,
  onClose: () => void,
  isInHistory: boolean,
): { id: string; isShown: boolean; onHidden: () => void } {
  const id = useId();
  const parentId = useContext(ParentOverlay);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!visible) return;
    store.setState(({ open }) => ({ open: [...open, { id, parentId, isInHistory, close: () => close() }] }));
    return () => store.setState(({ open }) => ({ open: open.filter((each) => each.id !== id) }));
  }, [visible, id, parentId, isInHistory]);

  const isSibling = (each: { parentId: string }): boolean => each.parentId === parentId;
  const hasTurn = useStore(
    store,
    ({ open, presented }) =>
      Platform.OS !== "ios" ||
      (open.filter(isSibling).at(-1)?.id === id &&
        presented.filter(isSibling).every((each) => each.id === id)),
  );
  const isShown = visible && hasTurn;
  useEffect(() => {
    if (isShown) store.setState(({ presented }) => ({ presented: [...presented, { id, parentId }] }));
  }, [isShown, id, parentId]);
  useEffect(() => () => withdraw(id), [id]);
  return { id, isShown, onHidden: () => withdraw(id) };
}
