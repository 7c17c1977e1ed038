import type { CodeInfo } from "@pocket/rules";

import type { Addresses } from "./address.ts";

export type AccountRoutes = {
  Account: undefined;
  Password: undefined;
};

export const ACCOUNT_ADDRESSES: Addresses<AccountRoutes> = {
  Account: { path: "account" },
  Password: { path: "account/password", who: "parent" },
};

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: { mode: "signUp" | "signIn" };
  Reset: { email: string };
  JoinCode: undefined;
  JoinPin: { code: string; child: CodeInfo };
};

export const SIGNED_OUT_ADDRESSES: Addresses<SignedOutRoutes> = {
  Welcome: { path: "welcome" },
  SignIn: { path: "sign-in/:mode" },
  Reset: { path: "reset" },
  JoinCode: { path: "join" },
  JoinPin: { path: "join/pin", json: ["child"] },
};
