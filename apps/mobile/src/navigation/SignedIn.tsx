import { useAccount, useIsOnline, useRecord, useSession, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, ErrorState, LoadingState, Page } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { JoinLinkSheet } from "../features/account/index.ts";
import { Language } from "../frame/Language.tsx";
import { ConnectionNotice } from "../frame/QueueNotice.tsx";
import { MemberNames } from "../frame/refusals.tsx";
import { NO_FAMILY_ADDRESSES } from "../routes/family.ts";
import { FamilyNavigator } from "./FamilyNavigator.tsx";
import { StackOf } from "./stack.tsx";

export function SignedIn(): ReactElement {
  const hasCache = useSessionState(({ cache }) => cache !== undefined);
  const me = useRecord("members", useSession().memberId);
  const family = useRecord("families", me?.familyId);
  const [lackedFamily, setLackedFamily] = useState(false);
  if (hasCache && !family && !lackedFamily) setLackedFamily(true);
  const beforeAFamily = hasCache ? <StackOf addresses={NO_FAMILY_ADDRESSES} /> : <FirstSync />;
  return (
    <Language locale={me?.locale} currency={family?.currency}>
      <MemberNames>
        {family ? <FamilyNavigator isNew={lackedFamily && me?.role === "parent"} /> : beforeAFamily}
        {hasCache && <JoinLinkSheet />}
      </MemberNames>
    </Language>
  );
}

function FirstSync(): ReactElement {
  const t = useText();
  const session = useSession();
  const account = useAccount();
  const hasObstacle = useSessionState(({ obstacle }) => obstacle !== undefined);
  if (useIsOnline() && !hasObstacle) {
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return (
    <Page>
      {hasObstacle ? (
        <ConnectionNotice />
      ) : (
        <ErrorState
          title={t("shell.offline")}
          message={t("shell.firstSync")}
          onRetry={() => void session.sync()}
        />
      )}
      <Button variant="quiet" label={t("shell.backToSignIn")} onPress={() => void account.stepAside()} />
    </Page>
  );
}
