import { useAccount } from "@pocket/client";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../../routes/index.ts";
import { SignInForm } from "./SignInForm.tsx";

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactElement {
  const account = useAccount();
  // An address can hold anything.
  const mode = route.params.mode === "signUp" ? "signUp" : "signIn";
  return <SignInForm mode={mode} send={(credentials) => account.signInWithEmail({ mode, ...credentials })} />;
}
