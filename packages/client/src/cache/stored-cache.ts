import { applyChanges, type Collection, emptyMaps } from "@pocket/rules";

import type { KeyValueStorage } from "../device.ts";
import { cachePrefix, keysUnder, parseStored, removeUnder } from "../storage-keys.ts";
import { type Cache, changesOf } from "./cache.ts";
import { type Chunk, chunksOf, withoutWeek } from "./chunks.ts";

// Android reads at most about 2 MB a value. No record is larger than a request.
const LARGEST_VALUE_BYTES = 400_000;

/** Names the values that make up the cache. It is written last, so a crash leaves the earlier cache whole. */
interface Manifest extends Omit<Cache, "records"> {
  /** Commands whose effect the cache holds, although they may still be in the stored queue. */
  settled: string[];
  parts: { key: string; collection: Collection }[];
}

interface PackedChunk extends Chunk {
  bytes: number;
  keys: string[];
  /** Dropped once written. */
  values?: string[];
}

const encoder = new TextEncoder();

function pack(records: readonly object[]): { values: string[]; bytes: number } {
  if (records.length === 0) return { values: [], bytes: 0 };
  const value = JSON.stringify(records);
  const bytes = encoder.encode(value).length;
  if (bytes <= LARGEST_VALUE_BYTES || records.length === 1) return { values: [value], bytes };
  const middle = records.length >> 1;
  return { values: [...pack(records.slice(0, middle)).values, ...pack(records.slice(middle)).values], bytes };
}

function sameRecords(a: readonly object[], b: readonly object[]): boolean {
  return a.length === b.length && a.every((record, index) => record === b[index]);
}

/** One member's cache in the device's storage. Only the chunks that changed are written again. */
export class StoredCache {
  private written = new Map<string, PackedChunk>();
  private readonly prefix: string;
  private readonly manifestKey: string;
  private readonly storage: KeyValueStorage;
  private readonly uniqueName: () => string;

  constructor(storage: KeyValueStorage, memberId: string, uniqueName: () => string) {
    this.storage = storage;
    this.uniqueName = uniqueName;
    this.prefix = cachePrefix(memberId);
    this.manifestKey = `${this.prefix}manifest`;
  }

  /** Nothing, when there is no cache or a damaged one. */
  async load(): Promise<{ cache: Cache; settled: string[] } | undefined> {
    try {
      const manifest = parseStored<Manifest>((await this.storage.read([this.manifestKey]))[0]);
      if (!manifest) return undefined;
      const { parts, settled, ...cache } = manifest;
      const values = await this.storage.read(parts.map(({ key }) => key));
      const changes = parts.flatMap(({ collection }, at) =>
        changesOf({ [collection]: JSON.parse(values[at] ?? "") }),
      );
      return {
        cache: { ...cache, records: applyChanges(emptyMaps(), changes) },
        settled,
      };
    } catch {
      return undefined;
    }
  }

  /**
   * Where the old and the new cache do not fit side by side the old one goes first, and then the new one shrinks.
   * Returns the keys that are left over, for the caller to remove.
   */
  async save(cache: Cache, settled: string[], budgetBytes: number): Promise<string[]> {
    for (const budget of [budgetBytes, budgetBytes, budgetBytes / 2, 0]) {
      try {
        return await this.write(cache, settled, budget);
      } catch {
        await this.clear();
      }
    }
    return [];
  }

  async clear(): Promise<void> {
    this.forgetWritten();
    await removeUnder(this.storage, this.prefix);
  }

  /** Another tab may have replaced what this one wrote, so the next save writes everything. */
  forgetWritten(): void {
    this.written = new Map();
  }

  private packed(chunk: Chunk): PackedChunk {
    const written = this.written.get(chunk.name);
    if (written && sameRecords(written.records, chunk.records)) return written;
    const { values, bytes } = pack(chunk.records);
    return { ...chunk, bytes, values, keys: values.map(() => this.prefix + this.uniqueName()) };
  }

  private async write(cache: Cache, settled: string[], budgetBytes: number): Promise<string[]> {
    const { essential, weeks, coverage } = chunksOf(cache);
    const chunks = essential.map((chunk) => this.packed(chunk));
    let room = chunks.reduce((left, { bytes }) => left - bytes, budgetBytes);
    for (const chunk of weeks) {
      const packed = room > 0 ? this.packed(chunk) : undefined;
      room -= packed?.bytes ?? 0;
      if (packed && room > 0) chunks.push(packed);
      else coverage.occurrences = withoutWeek(coverage.occurrences, chunk.week, cache.today);
    }

    const fresh = chunks.flatMap(({ keys, values = [] }) => values.map((value, at) => [keys[at], value]));
    const parts = chunks.flatMap(({ keys, collection }) => keys.map((key) => ({ key, collection })));
    const { records, ...rest } = cache;
    const manifest: Manifest = { ...rest, settled, coverage, parts };
    await this.storage.write({ ...Object.fromEntries(fresh), [this.manifestKey]: JSON.stringify(manifest) });

    this.written = new Map(chunks.map(({ values, ...chunk }) => [chunk.name, chunk]));
    const used = new Set([this.manifestKey, ...parts.map(({ key }) => key)]);
    return (await keysUnder(this.storage, this.prefix)).filter((key) => !used.has(key));
  }
}
