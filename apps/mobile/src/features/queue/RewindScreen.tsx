import { type QueuedCommand, useMe, useMembers, useSession, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isChild, isOwner, isParent, type Member } from "@pocket/rules";
import { Button, Card, Checkbox, EmptyState, PageList, Section, Text, View } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { useReport } from "../../frame/refusals.tsx";
import { Screen } from "../../frame/Screen.tsx";
import { useWriteWords } from "./use-write-words.ts";

/** After a restore of the server: whom to delete again, and which of this device's changes to give back. */
export function RewindScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { outbox, rewind } = useSession();
  const queue = useSessionState((state) => state.queue);
  const isRewound = useSessionState((state) => state.isRewound);
  const lost = useMemo(() => queue.filter(({ state }) => state === "lost"), [queue]);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const count = lost.filter(({ id }) => !leftOut.includes(id)).length;

  const finish = async (): Promise<void> => {
    await outbox.discard(...leftOut);
    await rewind.sendAgain();
    // That list shows them go, and keeps what does not fit.
    if (queue.length > leftOut.length) navigation.dispatch(StackActions.replace("Queue"));
    else navigation.goBack();
  };
  const sendLabel = leftOut.length > 0 ? t("queue.rewind.sendSome", { count }) : t("queue.rewind.sendAll");

  if (!isRewound && lost.length === 0) {
    return (
      <Screen title={t("queue.rewind.title")}>
        <EmptyState icon="checkAll" tone="positive" title={t("queue.rewind.nothing")} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("queue.rewind.title")}
      scroll={false}
      footer={<Button label={count > 0 ? sendLabel : t("queue.rewind.understood")} onPress={finish} />}
    >
      <PageList
        items={lost}
        spaced
        header={<WhatHappened lostCount={lost.length} />}
        row={(item) => (
          <LostWrite
            write={item}
            isChosen={!leftOut.includes(item.id)}
            onChange={(isChosen) =>
              setLeftOut(isChosen ? leftOut.filter((id) => id !== item.id) : [...leftOut, item.id])
            }
          />
        )}
      />
    </Screen>
  );
}

function WhatHappened({ lostCount }: { lostCount: number }): ReactElement {
  const t = useText();
  const me = useMe();
  const deletedIds = useSessionState((state) => state.deletedIds);
  const returned = useMembers().filter(
    (member) => deletedIds.includes(member.id) && (isChild(member) ? isParent(me) : isOwner(me)),
  );
  return (
    <View className="gap-section">
      <Text>{t("queue.rewind.body")}</Text>
      {returned.map((member) => (
        <DeleteAgain key={member.id} member={member} />
      ))}
      <Section title={t("queue.rewind.thisDevice")}>
        <Text tone="muted">{t(lostCount > 0 ? "queue.rewind.choose" : "queue.rewind.noneLost")}</Text>
      </Section>
    </View>
  );
}

function DeleteAgain({ member }: { member: Member }): ReactElement {
  const t = useText();
  const session = useSession();
  const report = useReport();
  const { id, displayName: name } = member;
  return (
    <Card>
      <Text>{t("queue.rewind.cameBack", { name })}</Text>
      <ConfirmButton
        label={t("queue.rewind.deleteAgain", { name })}
        message={isChild(member) ? t("settings.deleteChildBody", { name }) : t("settings.removeCoparentBody")}
        onConfirm={() => report(session.submit(isChild(member) ? "deleteChild" : "removeCoparent", { id }))}
      />
    </Card>
  );
}

function LostWrite(props: {
  write: QueuedCommand;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}): ReactElement {
  const { title, details, made } = useWriteWords()(props.write);
  return (
    <Card testID="lost-write" className="flex-row items-center">
      <Checkbox hideLabel label={`${title}, ${details}`} value={props.isChosen} onChange={props.onChange} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!details && <Text>{details}</Text>}
        <Text variant="caption" tone="muted">
          {made}
        </Text>
      </View>
    </Card>
  );
}
