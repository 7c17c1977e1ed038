import { isUnsaved, useAccount, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";

/** Says first what the server does not hold, and would be lost. */
export function SignOutButton({ note }: { note?: string }): ReactElement {
  const t = useText();
  const account = useAccount();
  const unsaved = useSessionState(({ queue }) => queue).filter(isUnsaved);
  const refused = unsaved.filter(({ state }) => state === "refused").length;
  const waiting = unsaved.length - refused;
  const warnings = [
    waiting > 0 && t("settings.unsentLost", { count: waiting }),
    refused > 0 && t("settings.refusedLost", { count: refused }),
    note,
  ];
  return (
    <ConfirmButton
      label={t("settings.signOut")}
      message={warnings.filter(Boolean).join(" ")}
      onConfirm={() => account.signOut()}
    />
  );
}
