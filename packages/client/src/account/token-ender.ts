import { oneAtATime } from "@pocket/rules";

import type { Api } from "../api.ts";
import type { SecretStorage } from "../device.ts";
import { ENDING_TOKENS_KEY, parseStored } from "../storage-keys.ts";

const PATIENCE_MS = 3000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
// A keychain's value holds about 2 kB.
const MOST_TOKENS = 12;

interface Ending {
  token: string;
  serverUrl: string;
}

/** Ends on the server the tokens that this device has given up, however long it takes to reach it. */
export class TokenEnder {
  /** Whether it tries again by itself. */
  private isLive = false;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly inTurn = oneAtATime();
  private readonly secrets: SecretStorage;
  private readonly api: (token: string, serverUrl: string) => Api;

  constructor(secrets: SecretStorage, api: (token: string, serverUrl: string) => Api) {
    this.secrets = secrets;
    this.api = api;
  }

  start(): void {
    this.isLive = true;
    void this.send();
  }

  stop(): void {
    this.isLive = false;
    clearTimeout(this.timer);
  }

  async end(ending: Ending): Promise<void> {
    const isStored = await this.change((endings) => [...endings, ending].slice(-MOST_TOKENS));
    await (isStored ? this.send() : this.sendOne(ending));
  }

  async send(retryMs = FIRST_RETRY_MS): Promise<void> {
    const answers = await Promise.all((await this.read()).map((ending) => this.sendOne(ending)));
    clearTimeout(this.timer);
    if (this.isLive && answers.includes(false))
      this.timer = setTimeout(() => void this.send(Math.min(2 * retryMs, LONGEST_RETRY_MS)), retryMs);
  }

  /** Whether the token has ended. */
  private async sendOne({ token, serverUrl }: Ending): Promise<boolean> {
    const request = { method: "POST", url: "/auth/sign-out", data: {}, timeout: PATIENCE_MS };
    const answer = await this.api(token, serverUrl).perform(request);
    const hasEnded = answer.ok || answer.status === 401;
    if (hasEnded) await this.change((endings) => endings.filter((each) => each.token !== token));
    return hasEnded;
  }

  private async read(): Promise<Ending[]> {
    return parseStored<Ending[]>(await this.secrets.read(ENDING_TOKENS_KEY)) ?? [];
  }

  /** Whether the keychain took it. */
  private change(changed: (endings: Ending[]) => Ending[]): Promise<boolean> {
    return this.inTurn(async () => {
      const endings = changed(await this.read());
      await (endings.length > 0
        ? this.secrets.write(ENDING_TOKENS_KEY, JSON.stringify(endings))
        : this.secrets.remove(ENDING_TOKENS_KEY));
      return true;
    }).catch(() => false);
  }
}
