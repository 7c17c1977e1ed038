import { DONE, type Outcome, useAccount, useClient } from "@pocket/client";
import { ownServerUrl } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { LIMITS } from "@pocket/rules";
import { TextField, type TextFieldProps } from "@pocket/ui";
import type { ReactElement } from "react";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

type FieldProps = Omit<TextFieldProps, "label">;

export function EmailField(field: FieldProps): ReactElement {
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

export function CodeField(field: TextFieldProps): ReactElement {
  return (
    <TextField
      {...VERBATIM}
      autoCapitalize="characters"
      autoComplete="off"
      placeholder="XXXX-XXXX"
      {...field}
    />
  );
}

/** A browser knows its server. A phone is told. */
export function ServerField(field: FieldProps): ReactElement | null {
  const t = useText();
  return ownServerUrl ? null : (
    <TextField
      label={t("account.server")}
      hint={t("account.serverHint")}
      inputMode="url"
      {...VERBATIM}
      {...field}
    />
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
