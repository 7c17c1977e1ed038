export interface KeyValueStorage {
  /** How many bytes may be filled with what can be fetched again. The queue has the room beyond. */
  capacity: number;
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** By key, in their order and with one flush. Rejects when there is no room, and may then have stored some. */
  write(values: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reports the keys that another browser tab changes. */
  watch(listener: (key: string) => void): () => void;
  /** Asks the system not to erase it while the app goes unused. */
  persist(): void;
}

export interface SecretStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** What the client needs of the phone or the browser. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  /** Reports that the network came or went, or that the app came to the front. */
  watchConnection(listener: () => void): () => void;
  /** Whether a proxy in front of the server wants its own sign-in first. */
  meetsSignInProxy(): Promise<boolean>;
  /** A web app then replaces itself, if its server has another. */
  lookForUpdate(): void;
  /** Runs `work` once no other browser tab holds the lock. */
  exclusively(lock: string, work: () => Promise<void>): Promise<void>;
  /** Until `signal` aborts, runs `work` whenever this browser tab gets the lead. `turn` aborts when it loses it. */
  whenLeading(lock: string, signal: AbortSignal, work: (turn: AbortSignal) => Promise<void>): void;
  randomUuid(): string;
  randomBytes(count: number): Uint8Array;
  /** The device's clock, in milliseconds. It may be wrong, so no date of the family's is taken from it. */
  now(): number;
}
