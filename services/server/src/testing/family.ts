import { randomBytes, randomUUID } from "node:crypto";

import {
  type CommandName,
  drawJoinCode,
  type LedgerPage,
  pinSecret,
  requestFor,
  type SyncReply,
  type Transaction,
} from "@pocket/rules";

export const PASSWORD = "correct horse";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever the server sent
type Reply = { status: number; body: any };
export type Call = (method: string, path: string, body?: object, headers?: object) => Promise<Reply>;
type Address = { url: string };

export function caller({ url }: Address, token = ""): Call {
  return async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${token}`, ...headers },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
}

/** Sends a command, whatever the answer. */
export function send(call: Call, name: CommandName, input: object): Promise<Reply> {
  const { method, url, body } = requestFor(name, input);
  return call(method, url, body);
}

/** Sends a command that must succeed, with a fresh id unless it has one. Returns the id. */
export async function perform(call: Call, name: CommandName, input: object): Promise<string> {
  const whole = { id: randomUUID(), ...input };
  const { status, body } = await send(call, name, whole);
  if (status !== 200) throw new Error(`${name}: ${body.message}`);
  return whole.id;
}

export async function synced(call: Call, since = ""): Promise<SyncReply> {
  return (await call("GET", `/sync?since=${since}`)).body;
}

export async function wholeLedger(call: Call, childId: string): Promise<Transaction[]> {
  const rows: Transaction[] = [];
  for (let query: string | null = "?before="; query !== null;) {
    const { items, next }: LedgerPage = (await call("GET", `/children/${childId}/transactions${query}`)).body;
    rows.push(...items);
    query = next && `?before=${next}`;
  }
  return rows;
}

export async function newAccount(server: Address, displayName: string) {
  const email = `${randomUUID()}@example.com`;
  const { body } = await caller(server)("POST", "/auth/email", {
    mode: "signUp",
    email,
    password: PASSWORD,
    displayName,
  });
  return {
    id: body.memberId as string,
    token: body.token as string,
    email,
    call: caller(server, body.token),
  };
}

/** A Copenhagen family in DKK, made through the API. Its children's PIN is 0042. */
export async function newFamily(server: Address, settings: object = {}) {
  const owner = await newAccount(server, "Mia");
  const { email, call: parent } = owner;
  const familyId = randomUUID();
  await parent("POST", "/families", {
    id: familyId,
    name: "Test",
    currency: "DKK",
    locale: "en",
    timeZone: "Europe/Copenhagen",
    ...settings,
  });

  async function addChild(displayName: string, color = "#b03a64") {
    const code = drawJoinCode(randomBytes);
    const id = await perform(parent, "addChild", { displayName, color, joinCode: code });
    const { token } = (await caller(server)("POST", "/auth/join", { code, pinHash: await pinSecret("0042") }))
      .body;
    return { id, code, token: token as string, call: caller(server, token) };
  }

  async function addCoparent(displayName = "Tom") {
    const [account, code] = [await newAccount(server, displayName), drawJoinCode(randomBytes)];
    await perform(parent, "inviteCoparent", { joinCode: code });
    await account.call("POST", "/families/join", { code });
    return account;
  }

  return { familyId, email, owner, parent, addChild, addCoparent, ava: await addChild("Ava") };
}
