import type { ReactElement } from "react";

import { JoinCodeScreen } from "../screens/welcome/JoinCodeScreen.tsx";
import { JoinPinScreen } from "../screens/welcome/JoinPinScreen.tsx";
import { ResetScreen } from "../screens/welcome/ResetScreen.tsx";
import { SignInScreen } from "../screens/welcome/SignInScreen.tsx";
import { WelcomeScreen } from "../screens/welcome/WelcomeScreen.tsx";
import type { SignedOutRoutes } from "./routes.ts";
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
