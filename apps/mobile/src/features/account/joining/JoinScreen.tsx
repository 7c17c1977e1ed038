import { useAccount, useClientState } from "@pocket/client";
import type { FoundCode } from "@pocket/rules";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { CodeStep } from "./CodeStep.tsx";
import { InvitationStep } from "./InvitationStep.tsx";
import { PinStep } from "./PinStep.tsx";

/** One screen for all the steps, so that no code ever stands in an address. */
export function JoinScreen(): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const link = useClientState((state) => state.link);
  const [step, setStep] = useState<{ code: string; found: FoundCode }>();
  useEffect(() => navigation.addListener("beforeRemove", () => account.holdLink()), [account, navigation]);

  if (!step || (link && link.code !== step.code))
    return <CodeStep key={link?.code} link={link} onFound={(code, found) => setStep({ code, found })} />;
  return step.found.invitation ? <InvitationStep {...step} /> : <PinStep {...step} />;
}
