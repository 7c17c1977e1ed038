import {
  type JoinLink,
  type Outcome,
  useAccount,
  useClient,
  useClientState,
  useRecords,
  useSession,
} from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type FoundCode, isChild, isSameName } from "@pocket/rules";
import { Button, LoadingState, Notice, Sheet, Text } from "@pocket/ui";
import { type ReactElement, useEffect, useState } from "react";

import { useExplain, useReport } from "../../../frame/refusals.tsx";

/** What to do with a join link that is opened while someone is signed in. */
export function JoinLinkSheet(): ReactElement | null {
  const t = useText();
  const account = useAccount();
  const link = useClientState((state) => state.link);
  const { serverUrl } = useClient();
  if (!link) return null;
  return (
    <Sheet visible title={t("account.join")} onClose={() => account.holdLink()}>
      {link.serverUrl === serverUrl ? (
        <LinkOffer key={link.code} link={link} />
      ) : (
        <HandOver message={t("account.otherServer", { server: link.serverUrl })} label={t("common.next")} />
      )}
    </Sheet>
  );
}

function LinkOffer({ link: { code } }: { link: JoinLink }): ReactElement {
  const t = useText();
  const explain = useExplain();
  const report = useReport();
  const account = useAccount();
  const { locale } = useFormat();
  const members = useRecords("members");
  const me = members.get(useSession().memberId);
  const [lookUp, setLookUp] = useState<Outcome<FoundCode>>();
  const [isJoining, setJoining] = useState(false);
  useEffect(() => void account.lookUpCode({ code }).then(setLookUp), [account, code]);

  if (!lookUp) return <LoadingState />;
  if (!lookUp.ok) return <Notice tone="danger" message={explain(lookUp.refusals[0])} />;
  const { invitation, displayName: name } = lookUp.value;
  const amChild = !!me && isChild(me);
  if (!invitation && amChild && isSameName(me.displayName, name))
    return <Notice tone="positive" message={t("account.alreadyIn", { name })} />;
  if (!invitation || amChild)
    return (
      <HandOver
        message={invitation ? t("account.invitationTo", { family: name }) : t("account.linkFor", { name })}
        label={invitation ? t("common.next") : t("account.goOnAs", { name })}
      />
    );
  if (members.size > 1) return <Notice tone="warning" message={t("errors.has_family")} />;
  const join = async (): Promise<void> => {
    setJoining(true);
    await report(account.joinAsCoparent({ code, locale }));
    setJoining(false);
  };
  return (
    <>
      <Text>{t("account.invitedTo", { family: name })}</Text>
      {me && <Notice message={t("account.leavesEmptyFamily")} />}
      <Button label={t("account.join")} busy={isJoining} onPress={() => void join()} />
    </>
  );
}

/** The link stays held, and the signed-out screens take it from there. */
function HandOver({ message, label }: { message: string; label: string }): ReactElement {
  const t = useText();
  const account = useAccount();
  const me = useRecords("members").get(useSession().memberId);
  return (
    <>
      <Text>{message}</Text>
      {!(me && isChild(me)) && <Notice tone="warning" message={t("account.signsYouOut")} />}
      <Button label={label} onPress={() => void account.stepAside()} />
    </>
  );
}
