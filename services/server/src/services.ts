import type { BackupStatus } from "@pocket/rules";

import type { MailSender } from "./auth/mail.ts";
import type { Database } from "./db/database.ts";
import type { ReceiptChecker } from "./subscription/receipts.ts";

export interface Services {
  database: Database;
  /** The only source of time. */
  now: () => Date;
  checkReceipt: ReceiptChecker;
  /** With "first", only invited people get in once a family exists. Absent means "open". */
  signUp?: "open" | "first";
  /** What `/health` cannot see by asking the database: damage, or a payday clock that has stopped. */
  isAiling?: () => boolean;
  /** Absent where the operator makes backups by other means. */
  backups?: () => BackupStatus;
  /** Absent where the operator has set no SMTP server. */
  sendMail?: MailSender;
}
