import { ACCOUNT_INPUTS, fields, ledgerQuery } from "@pocket/rules";
import type * as z from "zod/mini";

import { totalsQuery } from "../history/routes.ts";
import { missingInput, syncQuery, undecidedQuery } from "../sync/routes.ts";
import { batchInput } from "../writes/command-routes.ts";
import type { Replies } from "./replies.ts";

export interface RouteDescription {
  summary: string;
  /** Of a GET, its query. */
  input?: z.ZodMiniType;
  reply: keyof Replies | "CSV";
  /** It needs no token. */
  isOpen?: true;
}

/** The routes outside the command table, by method and path. A test fails on one that is missing. */
export const OTHER_ROUTES: Record<string, RouteDescription> = {
  "POST /auth/email": {
    summary: "Sign up or sign in",
    input: ACCOUNT_INPUTS.emailAuth,
    reply: "SignedIn",
    isOpen: true,
  },
  "POST /auth/code": {
    summary: "Look up a join code or an invitation",
    input: ACCOUNT_INPUTS.lookUpCode,
    reply: "FoundCode",
    isOpen: true,
  },
  "POST /auth/join": {
    summary: "Join as a child",
    input: ACCOUNT_INPUTS.joinAsChild,
    reply: "JoinedChild",
    isOpen: true,
  },
  "POST /auth/password": {
    summary: "Change one's password, which signs out one's other devices",
    input: ACCOUNT_INPUTS.changePassword,
    reply: "Done",
  },
  "POST /auth/reset-code": {
    summary: "Have a reset code sent by email",
    input: ACCOUNT_INPUTS.askForReset,
    reply: "Done",
    isOpen: true,
  },
  "POST /auth/reset": {
    summary: "Set a new password with a reset code, and sign in",
    input: ACCOUNT_INPUTS.resetPassword,
    reply: "SignedIn",
    isOpen: true,
  },
  "POST /auth/sign-out": { summary: "End the caller's token", reply: "Done" },
  "GET /account": { summary: "The caller's email", reply: "AccountInfo" },
  "PATCH /account": { summary: "Change one's email", input: ACCOUNT_INPUTS.changeEmail, reply: "Done" },
  "DELETE /account": { summary: "Delete an account that belongs to no family", reply: "Done" },
  "POST /families": { summary: "Create a family", input: ACCOUNT_INPUTS.createFamily, reply: "Done" },
  "POST /families/join": {
    summary: "Join as the co-parent",
    input: ACCOUNT_INPUTS.joinAsCoparent,
    reply: "JoinedFamily",
  },

  "POST /commands": { summary: "Run several commands, in order", input: batchInput, reply: "BatchReply" },
  "GET /sync": {
    summary: "What has changed after a cursor, or a snapshot",
    input: syncQuery,
    reply: "SyncReply",
  },
  "GET /sync/undecided": {
    summary: "A page of the older occurrences that await a decision",
    input: undecidedQuery,
    reply: "UndecidedPage",
  },
  "POST /sync/missing": {
    summary: "Which of the caller's idempotency keys the server does not hold",
    input: missingInput,
    reply: "MissingKeys",
  },

  "GET /children/:id/transactions": {
    summary: "A page of a child's ledger, newest first",
    input: ledgerQuery,
    reply: "LedgerPage",
  },
  "GET /children/:id/totals": { summary: "A child's monthly totals", input: totalsQuery, reply: "Totals" },
  "GET /transactions/:id": { summary: "One ledger row", reply: "Transaction" },
  "GET /transactions/:id/rows": { summary: "The ledger rows that belong with one", reply: "Transactions" },
  "GET /occurrences": {
    summary: "The occurrences of at most 93 days",
    input: fields.dayRange,
    reply: "Occurrences",
  },
  "GET /occurrences/:id": { summary: "One occurrence", reply: "Occurrence" },
  "POST /children/:id/export": {
    summary: "Make a link to a child's ledger as CSV, valid for five minutes",
    reply: "ExportLink",
  },
  "GET /exports/:secret": { summary: "A child's ledger, by such a link", reply: "CSV", isOpen: true },

  "GET /health": {
    summary: "Whether the database is sound and the payday clock runs",
    reply: "Health",
    isOpen: true,
  },
  "GET /backups": {
    summary: "When the last automatic backup succeeded, for the owner",
    reply: "BackupStatus",
  },
};
