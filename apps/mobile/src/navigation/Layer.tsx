import type { ReactNode } from "react";

/** A phone's navigators put covered screens away by themselves. */
export function Layer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
