import { type Outcome, useNameOf } from "@pocket/client";
import { useRefusalText } from "@pocket/i18n";
import type { Refusal } from "@pocket/rules";
import { showToast } from "@pocket/ui";
import { createContext, type ReactElement, type ReactNode, useCallback, useContext } from "react";

const NameOfContext = createContext<(memberId: string) => string | undefined>(() => undefined);

/** Lets a refusal say who did what. Before sign-in there is nobody to name. */
export function MemberNames({ children }: { children: ReactNode }): ReactElement {
  return <NameOfContext value={useNameOf()}>{children}</NameOfContext>;
}

export function useExplain(): (refusal: Refusal) => string {
  return useRefusalText(useContext(NameOfContext));
}

/** For a one-tap action: toasts its refusal, or `success` if that is given, and says whether it worked. */
export function useReport(): (action: Promise<Outcome<unknown>>, success?: string) => Promise<boolean> {
  const explain = useExplain();
  return useCallback(
    async (action, success) => {
      const outcome = await action;
      if (outcome.ok && success) showToast({ message: success });
      // The paywall says this one.
      if (!outcome.ok && outcome.refusals[0].code !== "subscription_expired") {
        const [refusal] = outcome.refusals;
        showToast({ tone: refusal.alreadySo ? "info" : "danger", message: explain(refusal) });
      }
      return outcome.ok;
    },
    [explain],
  );
}
