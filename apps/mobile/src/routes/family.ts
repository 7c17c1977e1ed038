import type { Addresses } from "./address.ts";

export type FamilyRoutes = {
  ChildEditor: { id?: string } | undefined;
  Member: { id: string };
  Coparent: undefined;
  FamilyEditor: undefined;
};

export const FAMILY_ADDRESSES: Addresses<FamilyRoutes> = {
  ChildEditor: { path: "child", who: "parent" },
  Member: { path: "members/:id", who: "parent" },
  Coparent: { path: "coparent", who: "parent" },
  FamilyEditor: { path: "family", who: "parent" },
};

export type NoFamilyRoutes = {
  CreateFamily: undefined;
};

export const NO_FAMILY_ADDRESSES: Addresses<NoFamilyRoutes> = {
  CreateFamily: { path: "create-family" },
};
