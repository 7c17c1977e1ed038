import type { ReactElement } from "react";

import type { SignedOutRoutes } from "./routes.ts";
import { StackOf } from "./stack.tsx";
import { SignInScreen } from "../screens/welcome/SignInScreen.tsx";
import { WelcomeScreen } from "../screens/welcome/WelcomeScreen.tsx";

export function SignedOutNavigator(): ReactElement {
  return <StackOf<SignedOutRoutes> screens={{ Welcome: WelcomeScreen, SignIn: SignInScreen }} />;
}
