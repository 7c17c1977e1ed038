import type { Addresses } from "./address.ts";

export type AllowanceRoutes = {
  Allowance: { childId: string };
  Regular: { childId: string; id?: string };
};

export const ALLOWANCE_ADDRESSES: Addresses<AllowanceRoutes> = {
  Allowance: { path: "children/:childId/allowance", who: "parent" },
  Regular: { path: "children/:childId/regular", who: "parent" },
};
