import { createHash, randomBytes } from "node:crypto";

import { type Member, refuse, type SignedIn } from "@pocket/rules";
import type { FastifyRequest } from "fastify";

import { runPrepared } from "../db/prepared.ts";
import type { Tx } from "../db/tables.ts";
import type { Services } from "../services.ts";

export interface Caller {
  memberId: string;
  tokenHash: string;
  /** Absent for an account without a family. */
  member?: Member;
}

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

export async function issueToken(tx: Tx, memberId: string): Promise<SignedIn> {
  const token = newSecret();
  await tx
    .insertInto("tokens")
    .values({ hash: sha256(token), memberId })
    .execute();
  return { token, memberId };
}

export function tokenHashOf({ headers }: FastifyRequest): string {
  return sha256(/^bearer (.+)$/i.exec(headers.authorization ?? "")?.[1] ?? refuse("unauthenticated"));
}

export async function callerWith(tx: Tx, tokenHash: string): Promise<Caller> {
  const { rows } = await runPrepared(tx, "caller", [tokenHash], () =>
    tx
      .selectFrom("tokens")
      .leftJoin("members", "members.id", "tokens.memberId")
      .select(["tokens.memberId", "members.data"])
      .where("tokens.hash", "=", tokenHash)
      .compile(),
  );
  const { memberId, data } = rows[0] ?? refuse("unauthenticated");
  return { memberId: memberId ?? refuse("deleted"), tokenHash, member: data ? JSON.parse(data) : undefined };
}

export function requireCaller({ database }: Services, request: FastifyRequest): Promise<Caller> {
  return database.peek((tx) => callerWith(tx, tokenHashOf(request)));
}

export async function requireMember(services: Services, request: FastifyRequest): Promise<Member> {
  return (await requireCaller(services, request)).member ?? refuse("no_family");
}

/** Ends every token and ticket of a member, except the token with the hash `kept`. */
export async function signOut(tx: Tx, memberId: string, kept = ""): Promise<void> {
  for (const table of ["tokens", "tickets"] as const)
    await tx.deleteFrom(table).where("memberId", "=", memberId).where("hash", "!=", kept).execute();
}
