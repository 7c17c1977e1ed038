import type { AccountRoutes, SignedOutRoutes } from "../../routes/account.ts";
import type { Screens } from "../../routes/index.ts";
import { AccountScreen } from "./AccountScreen.tsx";
import { EmailScreen } from "./EmailScreen.tsx";
import { JoinScreen } from "./joining/JoinScreen.tsx";
import { PasswordScreen } from "./PasswordScreen.tsx";
import { ResetScreen } from "./welcome/ResetScreen.tsx";
import { SignInScreen } from "./welcome/SignInScreen.tsx";
import { WelcomeScreen } from "./welcome/WelcomeScreen.tsx";

export const ACCOUNT_SCREENS: Screens<AccountRoutes> = {
  Account: AccountScreen,
  Email: EmailScreen,
  Password: PasswordScreen,
};

export const SIGNED_OUT_SCREENS: Screens<SignedOutRoutes> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Reset: ResetScreen,
  JoinCode: JoinScreen,
};
