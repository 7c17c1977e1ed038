import { setTimeout as sleep } from "node:timers/promises";

import { refuse } from "@pocket/rules";
import type { FastifyBaseLogger } from "fastify";

export type MailSender = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

// Well below what a device waits for an answer.
const PATIENCE_MS = 3000;

export async function smtpSender(url: string, from: string): Promise<MailSender> {
  const { default: nodemailer } = await import("nodemailer");
  const transport = nodemailer.createTransport(url);
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from, to: { name: "", address: to } });
}

/** Refuses if the mail is turned down at once. A slow mail server is left to finish by itself. */
export async function handOver(sending: Promise<unknown>, log: FastifyBaseLogger): Promise<void> {
  const sent = sending.catch((error: NodeJS.ErrnoException) => {
    log.error({ code: error.code }, "mail failed");
    refuse("mail_unavailable");
  });
  await Promise.race([sent, sleep(PATIENCE_MS, undefined, { ref: false })]);
}
