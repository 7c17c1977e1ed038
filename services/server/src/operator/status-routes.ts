import { type BackupStatus, isOwner, refuse } from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { requireMember } from "../auth/tokens.ts";
import type { Services } from "../services.ts";

export interface Health {
  ok: true;
  product: "pocket-money";
}

export function statusRoutes(app: FastifyInstance, services: Services): void {
  app.get("/health", async (): Promise<Health> => {
    await services.database.peek((tx) => tx.selectFrom("clocks").select("version").limit(1).execute());
    return services.isAiling?.() ? refuse("unavailable") : { ok: true, product: "pocket-money" };
  });

  app.get("/backups", async (request): Promise<BackupStatus> => {
    if (!isOwner(await requireMember(services, request))) refuse("owner_only");
    return services.backups?.() ?? { automatic: false, lastAt: null, failing: false };
  });
}
