import {
  ACCOUNT_INPUTS,
  checkInput,
  drawJoinCode,
  type FoundCode,
  type JoinedFamily,
  type Locale,
  type SignedIn,
} from "@pocket/rules";

import type { PocketClient } from "../client.ts";
import { DONE, failure, type Outcome } from "../outcome.ts";
import type { JoinLink } from "./join-link.ts";
import { hashPin } from "./pin.ts";
import { checkStoredPin } from "./profiles.ts";
import { readServerAddress } from "./server-address.ts";

type InputName = keyof typeof ACCOUNT_INPUTS;
type Input<Name extends InputName> = (typeof ACCOUNT_INPUTS)[Name]["_zod"]["input"];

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
      await Promise.all(client.state.profiles.map(({ memberId }) => client.signOut(memberId, false)));
    await client.changeSetup(() => ({ serverUrl: url.value }));
    return DONE;
  }

  /** The language of the screens before sign-in, which a child who joins then keeps. */
  chooseLocale(locale: Locale): Promise<void> {
    return this.client.changeSetup(() => ({ locale, isLocalePicked: true }));
  }

  /** Keeps a link until a screen has used it. Without one, lets it go. */
  holdLink(link?: JoinLink): void {
    this.client.store.setState({ link });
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

  lookUpCode(input: Input<"lookUpCode">): Promise<Outcome<FoundCode>> {
    return this.post<FoundCode>("lookUpCode", "/auth/code", "hasPin", input);
  }

  async joinAsChild({ code, pin }: { code: string; pin: string }): Promise<Outcome> {
    const pinHash = await hashPin(pin);
    if (!pinHash.ok) return pinHash;
    const { locale, isLocalePicked } = this.client.state;
    const input = { code, pinHash: pinHash.value, locale: isLocalePicked && locale };
    return this.signIn("joinAsChild", "/auth/join", input, pinHash.value);
  }

  createFamily(input: Input<"createFamily">): Promise<Outcome> {
    return this.postAndSync("createFamily", "/families", input);
  }

  /** The owner of an empty family leaves it, and comes in as a new member. */
  async joinAsCoparent(input: Input<"joinAsCoparent">): Promise<Outcome> {
    const { client } = this;
    const { session } = client.state;
    const outcome = await this.post<JoinedFamily>("joinAsCoparent", "/families/join", "ok", input);
    if (!outcome.ok) return outcome;
    this.holdLink();
    const { token, memberId } = outcome.value;
    if (!token || !memberId) await session?.sync();
    else {
      await client.admit({ token, memberId });
      if (session) await client.forget(session.memberId, true);
    }
    return DONE;
  }

  changeEmail(input: Input<"changeEmail">): Promise<Outcome<unknown>> {
    return this.post<{ ok: true }>("changeEmail", "/account", "ok", input, "PATCH");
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

  /** Wipes the member from this device, unsent writes included. */
  async signOut(): Promise<void> {
    const { activeId } = this.client.state;
    if (activeId) await this.client.signOut(activeId, true);
  }

  /** Goes back to the start. A child stays on this device behind their PIN; a parent has none, and must sign in again. */
  stepAside(): Promise<void> {
    const { client } = this;
    const profile = client.state.profiles.find(({ memberId }) => memberId === client.state.activeId);
    return profile && !profile.isChild
      ? client.signOut(profile.memberId, false)
      : client.changeSetup(() => ({ activeId: undefined }));
  }

  /** Drops the writes that a signed-out member left on this device. */
  discardLeftBehind(memberId: string): Promise<void> {
    return this.client.forget(memberId, true);
  }

  async switchTo(memberId: string, pin: string): Promise<Outcome> {
    const pinHash = await hashPin(pin);
    const outcome = pinHash.ok
      ? await checkStoredPin(this.client.options.device, memberId, pinHash.value)
      : pinHash;
    if (outcome.ok) await this.client.changeSetup(() => ({ activeId: memberId, isLocalePicked: undefined }));
    return outcome;
  }

  private async post<T>(
    name: InputName,
    url: string,
    expectedField: keyof T,
    input: unknown,
    method = "POST",
  ): Promise<Outcome<T>> {
    const checked = checkInput(ACCOUNT_INPUTS[name], input);
    if (!checked.ok) return checked;
    const caller = this.client.state.session ?? this.client.api();
    return caller.request<T>(expectedField, { method, url, data: checked.value });
  }

  private async signIn(name: InputName, url: string, input: object, pinHash?: string): Promise<Outcome> {
    const outcome = await this.post<SignedIn>(name, url, "token", input);
    if (!outcome.ok) return outcome;
    // An invitation waits for a parent who only signs in.
    if ("code" in input && input.code === this.client.state.link?.code) this.holdLink();
    return this.client.admit(outcome.value, pinHash).then(
      () => DONE,
      () => failure({ code: "sign_in_not_stored" }),
    );
  }

  private async postAndSync(name: InputName, url: string, input: unknown): Promise<Outcome> {
    const outcome = await this.post<{ ok: true }>(name, url, "ok", input);
    if (!outcome.ok) return outcome;
    await this.client.state.session?.sync();
    return DONE;
  }
}
