import type { Tables } from "../db/tables.ts";
import type { Services } from "../services.ts";
import { sha256 } from "./tokens.ts";

type Ticket = Pick<Tables["tickets"], "memberId" | "subject">;

/** Stores a short-lived secret, in place of the member's earlier one for the same subject. */
export function issueTicket(
  { database, now }: Services,
  secret: string,
  ticket: Ticket,
  minutes: number,
): Promise<unknown> {
  const expiresAt = new Date(now().getTime() + minutes * 60_000).toISOString();
  return database.write(async (tx) => {
    await tx
      .deleteFrom("tickets")
      .where((row) => row.or([row("expiresAt", "<=", now().toISOString()), row.and(ticket)]))
      .execute();
    return tx
      .insertInto("tickets")
      .values({ ...ticket, hash: sha256(secret), expiresAt })
      .execute();
  });
}

export function findTicket({ database, now }: Services, secret: string): Promise<Ticket | undefined> {
  return database.read((tx) =>
    tx
      .selectFrom("tickets")
      .select(["memberId", "subject"])
      .where("hash", "=", sha256(secret))
      .where("expiresAt", ">", now().toISOString())
      .executeTakeFirst(),
  );
}
