import type {
  AccountInfo,
  BackupStatus,
  BatchReply,
  ErrorReply,
  FoundCode,
  JoinedChild,
  JoinedFamily,
  LedgerPage,
  MissingKeys,
  Occurrence,
  RecordTypes,
  SignedIn,
  SyncReply,
  Transaction,
  UndecidedPage,
} from "@pocket/rules";

import type { Health } from "../operator/status-routes.ts";

/** What routes answer, by the name that the API's description gives it. Its schemas are derived from these types. */
export interface Replies {
  Done: { ok: true };
  ErrorReply: ErrorReply;
  SignedIn: SignedIn;
  AccountInfo: AccountInfo;
  FoundCode: FoundCode;
  JoinedChild: JoinedChild;
  JoinedFamily: JoinedFamily;
  BatchReply: BatchReply;
  SyncReply: SyncReply;
  UndecidedPage: UndecidedPage;
  MissingKeys: MissingKeys;
  LedgerPage: LedgerPage;
  Transaction: Transaction;
  Transactions: { items: Transaction[] };
  Totals: { items: RecordTypes["totals"][] };
  Occurrence: Occurrence;
  Occurrences: { items: Occurrence[] };
  ExportLink: { path: string };
  BackupStatus: BackupStatus;
  Health: Health;
}
