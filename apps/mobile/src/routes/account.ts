import type { Addresses } from "./address.ts";

export type AccountRoutes = {
  Account: undefined;
  Email: undefined;
  Password: undefined;
};

export const ACCOUNT_ADDRESSES: Addresses<AccountRoutes> = {
  Account: { path: "account", who: "parent" },
  Email: { path: "account/email", who: "parent" },
  Password: { path: "account/password", who: "parent" },
};

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: { mode: "signUp" | "signIn" };
  Reset: undefined;
  JoinCode: undefined;
};

export const SIGNED_OUT_ADDRESSES: Addresses<SignedOutRoutes> = {
  Welcome: { path: "welcome" },
  SignIn: { path: "sign-in/:mode" },
  Reset: { path: "reset" },
  JoinCode: { path: "join" },
};
