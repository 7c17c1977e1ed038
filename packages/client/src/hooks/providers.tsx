import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";
import { useStore } from "zustand";

import { Account } from "../account/account.ts";
import type { ClientState, PocketClient } from "../client.ts";
import type { Session } from "../session/session.ts";
import type { SessionEvent, SessionState } from "../session/state.ts";

const ClientContext = createContext<PocketClient | undefined>(undefined);
const OpenSessionContext = createContext<Session | undefined>(undefined);

export function ClientProvider({
  client,
  children,
}: {
  client: PocketClient;
  children: ReactNode;
}): ReactElement {
  return <ClientContext value={client}>{children}</ClientContext>;
}

/** Wraps the signed-in screens. They keep their session until they unmount, so they never see it vanish. */
export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  // Queries only drive fetches into the record store, so they keep nothing.
  const [queries] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: "always" } } }),
  );
  return (
    <OpenSessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </OpenSessionContext>
  );
}

export function useClient(): PocketClient {
  const client = useContext(ClientContext);
  if (!client) throw new Error("This hook needs a ClientProvider.");
  return client;
}

/** Whether this screen has a session, which the client's state may say a render too early. */
export function useIsSignedIn(): boolean {
  return useContext(OpenSessionContext) !== undefined;
}

export function useSession(): Session {
  const session = useContext(OpenSessionContext);
  if (!session) throw new Error("This hook needs a SessionProvider.");
  return session;
}

export function useAccount(): Account {
  const client = useClient();
  return useMemo(() => new Account(client), [client]);
}

export function useClientState<T>(select: (state: ClientState) => T): T {
  return useStore(useClient().store, select);
}

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(useSession().store, select);
}

export function useSessionEvents(listener: (event: SessionEvent) => void): void {
  const client = useClient();
  const onEvent = useEffectEvent(listener);
  useEffect(() => client.onEvent((event) => onEvent(event)), [client]);
}
