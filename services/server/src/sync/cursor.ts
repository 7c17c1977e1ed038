import type { Day } from "@pocket/rules";

import type { Clock } from "../db/tables.ts";

/** Where a device stands in a family's history. A cursor of release 1.0.0 has only the version. */
export interface Cursor {
  version: number;
  /** The family's today at that version. */
  date?: Day;
  stamp?: string;
}

export function cursorAt({ version, stamp }: Pick<Clock, "version" | "stamp">, today: Day): string {
  return `v${version}.${today}.${stamp}`;
}

export function readCursor(text: string): Cursor | undefined {
  const [, version, date, stamp] = /^v(\d{1,9})(?:\.(\d{4}-\d\d-\d\d)\.([\w-]*))?$/.exec(text) ?? [];
  return version ? { version: Number(version), date, stamp } : undefined;
}
