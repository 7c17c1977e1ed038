import { randomBytes, randomUUID } from "node:crypto";

import { drawJoinCode, type SyncReply } from "@pocket/rules";

import type { TestServer } from "./index.ts";

export const PASSWORD = "correct horse";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever the server sent
type Reply = { status: number; body: any };
export type Call = (method: string, path: string, body?: object, headers?: object) => Promise<Reply>;

export function caller({ url }: TestServer, token = ""): Call {
  return async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${token}`, ...headers },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
}

export async function synced(call: Call, since = ""): Promise<SyncReply> {
  return (await call("GET", `/sync?since=${since}`)).body;
}

/** A Copenhagen family in DKK, made through the API. */
export async function newFamily(server: TestServer) {
  const email = `${randomUUID()}@example.com`;
  const signedUp = await caller(server)("POST", "/auth/email", { mode: "signUp", email, password: PASSWORD });
  const parent = caller(server, signedUp.body.token);
  await parent("POST", "/families", {
    id: randomUUID(),
    name: "Test",
    currency: "DKK",
    locale: "en",
    timeZone: "Europe/Copenhagen",
  });
  async function addChild(displayName: string) {
    const [id, code] = [randomUUID(), drawJoinCode(randomBytes)];
    await parent("POST", "/children", { id, displayName, color: "#8c491a", joinCode: code });
    const joined = await caller(server)("POST", "/auth/join", { code, pinHash: "right" });
    return { id, code, call: caller(server, joined.body.token) };
  }
  return { email, parent, addChild, ava: await addChild("Ava") };
}
