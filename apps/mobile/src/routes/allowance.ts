import type { Addresses } from "./address.ts";

export type AllowanceRoutes = {
  Allowance: { childId: string };
};

export const ALLOWANCE_ADDRESSES: Addresses<AllowanceRoutes> = {
  Allowance: { path: "children/:childId/allowance", who: "parent" },
};
