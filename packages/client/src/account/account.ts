import {
  ACCOUNT_INPUTS,
  checkInput,
  type CodeInfo,
  drawJoinCode,
  type Locale,
  type SignedIn,
} from "@pocket/rules";

import type { PocketClient } from "../client.ts";
import { DONE, failure, type Outcome } from "../outcome.ts";
import { hashPin } from "./pin.ts";
import { checkStoredPin, readCredentials } from "./profiles.ts";
import { readServerAddress } from "./server-address.ts";

type InputName = keyof typeof ACCOUNT_INPUTS;
type Input<Name extends InputName> = (typeof ACCOUNT_INPUTS)[Name]["_zod"]["input"];

const SIGN_OUT_PATIENCE_MS = 3000;

/** Signing in and out, and everything else that stands outside a family's commands. It needs a connection. */
export class Account {
  private readonly client: PocketClient;

  constructor(client: PocketClient) {
    this.client = client;
  }

  newId(): string {
    return this.client.options.device.randomUuid();
  }

  newJoinCode(): string {
    return drawJoinCode((count) => this.client.options.device.randomBytes(count));
  }

  async chooseServer(address: string): Promise<Outcome> {
    const { client } = this;
    const url = readServerAddress(address, client.options.allowsPlainHttp ?? false);
    if (!url.ok) return url;
    const health = await client
      .api(undefined, url.value)
      .request<{ product: string }>("product", { url: "/health" });
    if (!health.ok) return failure({ code: "not_our_server", field: "address" });
    // A token must never be sent to another server than its own.
    if (url.value !== client.serverUrl)
      for (const { memberId } of client.state.profiles) await client.forget(memberId, false);
    await client.changeSetup(() => ({ serverUrl: url.value }));
    return DONE;
  }

  /** The language of the screens before sign-in. */
  chooseLocale(locale: Locale): Promise<void> {
    return this.client.changeSetup(() => ({ locale }));
  }

  signInWithEmail(input: Input<"emailAuth">): Promise<Outcome> {
    return this.signIn("emailAuth", "/auth/email", input);
  }

  askForReset(input: Input<"askForReset">): Promise<Outcome<unknown>> {
    return this.post<{ ok: true }>("askForReset", "/auth/reset-code", "ok", input);
  }

  resetPassword(input: Input<"resetPassword">): Promise<Outcome> {
    return this.signIn("resetPassword", "/auth/reset", input);
  }

  lookUpCode(input: Input<"lookUpCode">): Promise<Outcome<CodeInfo>> {
    return this.post<CodeInfo>("lookUpCode", "/auth/code", "hasPin", input);
  }

  async joinAsChild({ code, pin }: { code: string; pin: string }): Promise<Outcome> {
    const pinHash = await hashPin(pin);
    return pinHash.ok
      ? this.signIn("joinAsChild", "/auth/join", { code, pinHash: pinHash.value }, pinHash.value)
      : pinHash;
  }

  createFamily(input: Input<"createFamily">): Promise<Outcome> {
    return this.postAndSync("createFamily", "/families", input);
  }

  joinAsCoparent(input: Input<"joinAsCoparent">): Promise<Outcome> {
    return this.postAndSync("joinAsCoparent", "/families/join", input);
  }

  changePassword(input: Input<"changePassword">): Promise<Outcome> {
    return this.postAndSync("changePassword", "/auth/password", input);
  }

  /** For an account that belongs to no family. */
  async deleteAccount(): Promise<Outcome> {
    const { session } = this.client.state;
    if (!session) return DONE;
    const outcome = await session.request<{ ok: true }>("ok", { method: "DELETE", url: "/account" });
    return outcome.ok ? this.client.forget(session.memberId, true).then(() => DONE) : outcome;
  }

  /** Wipes the member from this device, unsent writes included. Offline, their token simply goes unused. */
  async signOut(): Promise<void> {
    const { client } = this;
    const { activeId } = client.state;
    if (!activeId) return;
    const credentials = await readCredentials(client.options.device, activeId);
    await client.forget(activeId, true);
    await client
      .api(credentials?.token)
      .perform({ method: "POST", url: "/auth/sign-out", timeout: SIGN_OUT_PATIENCE_MS });
  }

  /** Closes a child's session but keeps them on this tablet, behind their PIN. */
  stepAside(): Promise<void> {
    return this.client.changeSetup(() => ({ activeId: undefined }));
  }

  async switchTo(memberId: string, pin: string): Promise<Outcome> {
    const pinHash = await hashPin(pin);
    const outcome = pinHash.ok
      ? await checkStoredPin(this.client.options.device, memberId, pinHash.value)
      : pinHash;
    if (outcome.ok) await this.client.changeSetup(() => ({ activeId: memberId }));
    return outcome;
  }

  private async post<T>(name: InputName, url: string, proof: keyof T, input: unknown): Promise<Outcome<T>> {
    const checked = checkInput(ACCOUNT_INPUTS[name], input);
    if (!checked.ok) return checked;
    const caller = this.client.state.session ?? this.client.api();
    return caller.request<T>(proof, { method: "POST", url, data: checked.value });
  }

  private async signIn(name: InputName, url: string, input: unknown, pinHash?: string): Promise<Outcome> {
    const outcome = await this.post<SignedIn>(name, url, "token", input);
    return outcome.ok ? this.client.admit(outcome.value, pinHash).then(() => DONE) : outcome;
  }

  private async postAndSync(name: InputName, url: string, input: unknown): Promise<Outcome> {
    const outcome = await this.post<{ ok: true }>(name, url, "ok", input);
    if (!outcome.ok) return outcome;
    await this.client.state.session?.sync();
    return DONE;
  }
}
