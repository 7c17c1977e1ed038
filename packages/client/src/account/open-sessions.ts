import type { Device } from "../device.ts";
import type { Session } from "../session/session.ts";
import { readCredentials } from "./profiles.ts";

type Opener = (memberId: string, token: string, resting: boolean) => Promise<Session>;

/** At most one session for each member on this device. The caller makes one change at a time. */
export class OpenSessions {
  private readonly held = new Map<string, { session: Session; token: string; resting: boolean }>();
  private readonly device: Device;
  private readonly open: Opener;

  constructor(device: Device, open: Opener) {
    this.device = device;
    this.open = open;
  }

  /** The member's session, opened anew if their token or its use has changed. Without a token there is none. */
  async keep(memberId: string, use: "active" | "resting"): Promise<Session | undefined> {
    const resting = use === "resting";
    const { token } = (await readCredentials(this.device, memberId)) ?? {};
    const held = this.held.get(memberId);
    if (held && held.token === token && held.resting === resting) return held.session;
    await this.close(memberId);
    if (token === undefined) return undefined;
    const session = await this.open(memberId, token, resting);
    this.held.set(memberId, { session, token, resting });
    return session;
  }

  async close(memberId: string): Promise<void> {
    await this.held.get(memberId)?.session.close();
    this.held.delete(memberId);
  }

  /** Returns whose sessions it closed. */
  async closeAllBut(memberIds: (string | undefined)[]): Promise<string[]> {
    const others = [...this.held.keys()].filter((memberId) => !memberIds.includes(memberId));
    for (const memberId of others) await this.close(memberId);
    return others;
  }
}
