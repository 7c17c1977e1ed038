import type { ReactElement } from "react";

import { JoinCodeScreen } from "../features/account/welcome/JoinCodeScreen.tsx";
import { JoinPinScreen } from "../features/account/welcome/JoinPinScreen.tsx";
import { ResetScreen } from "../features/account/welcome/ResetScreen.tsx";
import { SignInScreen } from "../features/account/welcome/SignInScreen.tsx";
import { WelcomeScreen } from "../features/account/welcome/WelcomeScreen.tsx";
import type { SignedOutRoutes } from "../routes/index.ts";
import { type Screens, StackOf } from "./stack.tsx";

const SCREENS: Screens<SignedOutRoutes> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Reset: ResetScreen,
  JoinCode: JoinCodeScreen,
  JoinPin: JoinPinScreen,
};

export function SignedOutNavigator(): ReactElement {
  return <StackOf screens={SCREENS} />;
}
