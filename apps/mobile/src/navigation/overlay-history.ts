import { useTopOverlay } from "@pocket/ui";
import type {
  NavigationAction,
  NavigationContainerRef,
  ParamListBase,
  Router,
  StackNavigationState,
} from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

type State = StackNavigationState<ParamListBase>;

const [OPENED, CLOSED] = ["OVERLAY_OPENED", "OVERLAY_CLOSED"];

/** The browser gets an entry for each in a navigator's `history`: here one for each screen, and one for an open sheet. */
export function withOverlayEntry<Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  const withEntry = (state: State): State => ({
    ...state,
    history: [...state.routes.map(({ key }) => key), OPENED],
  });
  return {
    getStateForAction(state, action, options) {
      if (action.type === OPENED) return withEntry(state);
      if (action.type === CLOSED) return { ...state, history: undefined };
      const next = stack.getStateForAction(state, action, options);
      return next?.stale === false && next.history ? withEntry(next) : next;
    },
  };
}

/** Makes a browser's Back close the open sheet and nothing else. On Android the sheet hears the gesture itself. */
export function useOverlayHistory(navigation: NavigationContainerRef<ParamListBase>): void {
  const top = useTopOverlay();
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const hasEntry = (): boolean => navigation.isReady() && !!navigation.getRootState()?.history;
    const follow = (): void => {
      if (navigation.isReady() && hasEntry() !== !!top) navigation.dispatch({ type: top ? OPENED : CLOSED });
    };
    follow();
    return navigation.addListener("state", () => (top && !hasEntry() ? top.close() : follow()));
  }, [navigation, top]);
}
