import type { BackupStatus, PaidPlan, PlanId } from "@pocket/rules";

import type { MailSender } from "./auth/mail.ts";
import type { Database } from "./db/database.ts";

/** Asks the store whether a receipt is good. The server takes a subscription's status from nowhere else. */
export type ReceiptChecker = (planId: PlanId, receipt: string) => Promise<PaidPlan | undefined>;

export const checkLocalReceipt: ReceiptChecker = async (planId, receipt) =>
  receipt === "local" ? { planId } : undefined;

export interface Services {
  database: Database;
  /** The only source of time. */
  now: () => Date;
  checkReceipt: ReceiptChecker;
  /** With "first", only invited people get in once a family exists. Absent means "open". */
  signUp?: "open" | "first";
  /** Absent where the operator makes backups by other means. */
  backups?: () => BackupStatus;
  /** Absent where the operator has set no SMTP server. */
  sendMail?: MailSender;
}
