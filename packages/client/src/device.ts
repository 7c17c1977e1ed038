export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** Rejects when there is no room. */
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reports the keys that another browser tab changes. */
  watch(listener: (key: string) => void): () => void;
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
  /** Runs `work` once no other browser tab holds the lock, unless `signal` aborts first. */
  exclusively(lock: string, signal: AbortSignal, work: () => Promise<void>): Promise<void>;
  randomUuid(): string;
  randomBytes(count: number): Uint8Array;
  /** The device's clock, in milliseconds. It may be wrong, so only its differences are used. */
  now(): number;
}
