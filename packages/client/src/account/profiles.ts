import type { Locale } from "@pocket/rules";

import type { Device } from "../device.ts";
import { DONE, failure, type Outcome } from "../outcome.ts";
import {
  announcedKey,
  cachePrefix,
  credentialsKey,
  keptPrefix,
  parseStored,
  queuePrefix,
  removeUnder,
  SETUP_KEY,
} from "../storage-keys.ts";

const WRONG_PINS_BEFORE_A_BREAK = 5;
const BREAK_MS = 5 * 60 * 1000;

/** Someone who is signed in on this device. A tablet can hold several children. */
export interface Profile {
  memberId: string;
  isChild: boolean;
  displayName: string;
  color?: string;
}

export interface Setup {
  /** Absent while the built-in address is used. */
  serverUrl?: string;
  /** The language before anyone is signed in. Absent while the device's is used. */
  locale?: Locale;
  /** Someone has picked that language, and not just left it behind. */
  isLocalePicked?: true;
  profiles: Profile[];
  activeId?: string;
  /** By id, of those who were signed out with writes unsent. */
  formerNames?: Record<string, string>;
}

export interface Credentials {
  token: string;
  /** A child's, so that switching to them works offline too. */
  pinHash?: string;
  wrongPins?: number;
  lockedAtMs?: number;
}

/** Whether the member is one of several children on this device. */
export function isBehindPin({ profiles }: Setup, memberId: string | undefined): boolean {
  const children = profiles.filter(({ isChild }) => isChild);
  return children.length > 1 && children.some((child) => child.memberId === memberId);
}

/** A PIN opens only the running app or tab that it was typed into, so only `unlockedId` can be active behind one. */
export async function readSetup({ storage }: Device, unlockedId?: string): Promise<Setup> {
  const setup = parseStored<Setup>((await storage.read([SETUP_KEY]))[0]) ?? { profiles: [] };
  if (setup.activeId && !isBehindPin(setup, setup.activeId)) return setup;
  return { ...setup, activeId: isBehindPin(setup, unlockedId) ? unlockedId : undefined };
}

export function writeSetup({ storage }: Device, setup: Setup): Promise<void> {
  const activeId = isBehindPin(setup, setup.activeId) ? undefined : setup.activeId;
  return storage.write({ [SETUP_KEY]: JSON.stringify({ ...setup, activeId }) });
}

export function withoutMember(setup: Setup, memberId: string, keepsName = false): Setup {
  const name = setup.profiles.find((each) => each.memberId === memberId)?.displayName;
  const names = Object.entries(setup.formerNames ?? {}).filter(([id]) => id !== memberId);
  return {
    ...setup,
    profiles: setup.profiles.filter((each) => each.memberId !== memberId),
    activeId: setup.activeId === memberId ? undefined : setup.activeId,
    formerNames: Object.fromEntries(keepsName && name ? [...names, [memberId, name]] : names),
  };
}

export async function readCredentials(
  { secrets }: Device,
  memberId: string,
): Promise<Credentials | undefined> {
  return parseStored<Credentials>(await secrets.read(credentialsKey(memberId)));
}

export function writeCredentials(
  { secrets }: Device,
  memberId: string,
  credentials: Credentials,
): Promise<void> {
  return secrets.write(credentialsKey(memberId), JSON.stringify(credentials));
}

/** Without `withQueue`, unsent writes wait for the same member to sign in again. */
export async function wipeMember(device: Device, memberId: string, withQueue: boolean): Promise<void> {
  // A keychain that fails must not keep the records here.
  await device.secrets.remove(credentialsKey(memberId)).catch(() => undefined);
  await removeUnder(device.storage, cachePrefix(memberId));
  await device.storage.remove([announcedKey(memberId)]);
  if (!withQueue) return;
  for (const prefix of [queuePrefix, keptPrefix]) await removeUnder(device.storage, prefix(memberId));
}

export async function checkStoredPin(device: Device, memberId: string, pinHash: string): Promise<Outcome> {
  const credentials = await readCredentials(device, memberId);
  if (!credentials) return failure({ code: "unauthenticated" });
  const { token, wrongPins = 0, lockedAtMs } = credentials;
  const tooMany = (leftMs: number): Outcome =>
    failure({ code: "too_many_tries", field: "pin", details: { minutes: Math.ceil(leftMs / 60_000) } });

  const lockedForMs = lockedAtMs === undefined ? BREAK_MS : Math.abs(device.now() - lockedAtMs);
  if (lockedForMs < BREAK_MS) return tooMany(BREAK_MS - lockedForMs);
  const kept = { token, pinHash: credentials.pinHash };
  if (pinHash === credentials.pinHash) return writeCredentials(device, memberId, kept).then(() => DONE);

  const triesLeft = WRONG_PINS_BEFORE_A_BREAK - wrongPins - 1;
  await writeCredentials(
    device,
    memberId,
    triesLeft > 0 ? { ...kept, wrongPins: wrongPins + 1 } : { ...kept, lockedAtMs: device.now() },
  );
  return triesLeft > 0
    ? failure({ code: "wrong_pin", field: "pin", details: { triesLeft } })
    : tooMany(BREAK_MS);
}
