import { type JoinLink, useAccount, useClientState } from "@pocket/client";
import { ownServerUrl } from "@pocket/device";
import { useText } from "@pocket/i18n";
import type { FoundCode } from "@pocket/rules";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { CodeField, ServerField, useServer } from "../account-fields.tsx";

interface CodeStepProps {
  link?: JoinLink;
  onFound: (code: string, found: FoundCode) => void;
}

export function CodeStep({ link, onFound }: CodeStepProps): ReactElement {
  const t = useText();
  const account = useAccount();
  const [address, at] = useServer();
  const hasProfiles = useClientState(({ profiles }) => profiles.length > 0);
  const form = useCommandForm({
    initial: { address: link?.serverUrl ?? address, code: link?.code ?? "" },
    save: ({ address, code }) => at(address, () => account.lookUpCode({ code })),
    onSaved(found, { code }) {
      if (code !== link?.code) account.holdLink();
      onFound(code, found);
    },
  });
  const followLink = useEffectEvent(() => {
    // Changing the server signs everyone out, which a link must not do unasked.
    if (link && (link.serverUrl === address || !hasProfiles)) void form.submit();
  });
  useEffect(() => followLink(), []);
  return (
    <FormScreen form={{ ...form, isDirty: false }} title={t("account.join")} submitLabel={t("common.next")}>
      <ServerField {...form.field("address")} />
      <CodeField
        autoFocus={!link}
        label={t("account.code")}
        hint={t("account.whereIsCode")}
        onSubmitEditing={form.submit}
        {...form.field("code")}
        onLink={({ code, serverUrl }) => form.set({ code, address: ownServerUrl ? address : serverUrl })}
      />
    </FormScreen>
  );
}
