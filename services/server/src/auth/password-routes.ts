import { randomBytes, randomUUID } from "node:crypto";

import { translatorFor } from "@pocket/i18n/text";
import { ACCOUNT_INPUTS, drawJoinCode, groupedCode, refuse, refuseField } from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { read } from "../http/input.ts";
import type { Services } from "../services.ts";
import { findAccount, requireAccount, requirePassword, setPassword } from "./accounts.ts";
import { handOver } from "./mail.ts";
import { findTicket, issueTicket } from "./tickets.ts";
import { issueToken } from "./tokens.ts";
import { codeLimits, countTry, limitTries } from "./tries.ts";

const RESET_MINUTES = 30;
const RESET = "password";

export function passwordRoutes(app: FastifyInstance, services: Services): void {
  app.post("/auth/password", async (request) => {
    const account = await requireAccount(services, request);
    const { currentPassword, password } = read(ACCOUNT_INPUTS.changePassword, request.body);
    await requirePassword(services, account, currentPassword, request.ip);
    await setPassword(services, account.email, password, account.tokenHash);
    return { ok: true };
  });

  app.post("/auth/reset-code", async ({ body, ip, log }) => {
    const { email, locale = "en" } = read(ACCOUNT_INPUTS.askForReset, body);
    const sendMail = services.sendMail ?? refuse("mail_unavailable");
    await countTry(services, { [`mail/${email}`]: 3, [`mails/${ip}`]: 10 });
    const account = await findAccount(services, "email", email);
    if (!account) return { ok: true };
    const code = drawJoinCode(randomBytes);
    // Mail can be slow, so a code that is asked for again does not end the one that is on its way.
    const subject = `${RESET}/${randomUUID()}`;
    await issueTicket(services, code + email, { memberId: account.id, subject }, RESET_MINUTES);
    const t = translatorFor(locale);
    const text = t("account.resetMail", { code: groupedCode(code), minutes: RESET_MINUTES });
    await handOver(sendMail({ to: email, subject: t("account.resetSubject"), text }), log);
    return { ok: true };
  });

  app.post("/auth/reset", async ({ body, ip }) => {
    const { email, code, password } = read(ACCOUNT_INPUTS.resetPassword, body);
    const limits = { ...codeLimits(ip), [`reset/${email}`]: 100 };
    const { memberId } = await limitTries(services, limits, "wrong_reset_code", async () => {
      const ticket = await findTicket(services, code + email);
      return ticket?.subject.startsWith(RESET) ? ticket : refuseField("code", "wrong_reset_code");
    });
    await setPassword(services, email, password);
    return services.database.write((tx) => issueToken(tx, memberId));
  });
}
