import {
  DONE,
  type JoinLink,
  type Outcome,
  readJoinLink,
  useAccount,
  useClient,
  useClientState,
} from "@pocket/client";
import { ownServerUrl } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { LIMITS } from "@pocket/rules";
import { Notice, Text, TextField, type TextFieldProps } from "@pocket/ui";
import type { ReactElement } from "react";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

type FieldProps = Omit<TextFieldProps, "label">;

export function EmailField(field: FieldProps & { label?: string }): ReactElement {
  return (
    <TextField
      label={useText()("account.email")}
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
      {...field}
    />
  );
}

export function NewPasswordField(field: TextFieldProps): ReactElement {
  return (
    <TextField
      password
      autoComplete="new-password"
      hint={useText()("errors.password_short", { limit: LIMITS.passwordMinLength })}
      {...field}
    />
  );
}

/** It also takes a pasted link. */
export function CodeField({
  onLink,
  ...field
}: TextFieldProps & { onLink?: (link: JoinLink) => void }): ReactElement {
  const onChange = (text: string): void => {
    const link = readJoinLink(text);
    if (link && onLink) onLink(link);
    else field.onChange(link?.code ?? text);
  };
  return (
    <TextField
      {...VERBATIM}
      autoCapitalize="characters"
      autoComplete="off"
      placeholder="XXXX-XXXX"
      {...field}
      onChange={onChange}
    />
  );
}

export function ForgottenPin({ name }: { name: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {useText()("account.forgotPin", { name })}
    </Text>
  );
}

/** A browser knows its server. A phone is told. */
export function ServerField(field: FieldProps): ReactElement | null {
  const t = useText();
  const { serverUrl } = useClient();
  const hasProfiles = useClientState(({ profiles }) => profiles.length > 0);
  return ownServerUrl ? null : (
    <>
      <TextField
        label={t("account.server")}
        hint={t("account.serverHint")}
        inputMode="url"
        {...VERBATIM}
        {...field}
      />
      {hasProfiles && field.value !== serverUrl && (
        <Notice tone="warning" message={t("account.serverChanges")} />
      )}
    </>
  );
}

/** The server's address as it stands, and a way to make a call at the one that was typed. */
export function useServer(): [
  address: string,
  at: <T>(typed: string, call: () => Promise<Outcome<T>>) => Promise<Outcome<T>>,
] {
  const account = useAccount();
  const { serverUrl } = useClient();
  return [
    serverUrl ?? "",
    async (typed, call) => {
      const server = typed === serverUrl ? DONE : await account.chooseServer(typed);
      return server.ok ? call() : server;
    },
  ];
}
