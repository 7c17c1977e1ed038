import type { Instant } from "../time/days.ts";

export interface BackupStatus {
  /** Without it, the operator makes backups by other means. */
  automatic: boolean;
  lastAt: Instant | null;
  /** The latest try did not succeed. */
  failing: boolean;
}
