import {
  isUnsaved,
  needsAttention,
  type SessionState,
  useIsParent,
  useSession,
  useSessionState,
} from "@pocket/client";
import { updates } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { ClearOfToasts, ConfirmDialog, Notice, type NoticeProps } from "@pocket/ui";
import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { useExplain, useReport } from "./refusals.tsx";

/** How it stands between this device and the server, whenever that is not well. */
export function QueueNotice(): ReactElement {
  const hasFamily = useSessionState(({ records }) => records.families.size > 0);
  return (
    <ClearOfToasts isInFront={useIsFocused()}>
      {hasFamily ? <FamilyNotices /> : <NoticesWithoutAFamily />}
    </ClearOfToasts>
  );
}

/** A backup may be older than the family itself. */
function NoticesWithoutAFamily(): ReactElement {
  const t = useText();
  const isRewound = useSessionState((state) => state.isRewound);
  return (
    <>
      <ConnectionNotice />
      {isRewound && <Notice tone="warning" icon="backup" message={t("queue.rewind.notice")} />}
    </>
  );
}

function FamilyNotices(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const here = useRoute().name;
  const isRewound = useSessionState(
    ({ isRewound, queue }) => isRewound || queue.some(({ state }) => state === "lost"),
  );
  const notSaved = useSessionState(
    ({ queue }) =>
      queue.filter(({ state }) => state === "refused" || state === "setAside").filter(isUnsaved).length,
  );
  const blocked = useSessionState(({ queue }) => queue.filter(({ state }) => state === "blocked").length);
  const stuck = useSessionState(
    ({ queue }) => queue.filter((write) => write.state === "waiting" && needsAttention(write)).length,
  );
  const showing = (screen: "Queue" | "Rewind"): NoticeProps["action"] => ({
    label: t("shell.show"),
    onPress: () => navigation.navigate(screen),
  });
  const isListing = here === "Queue" || here === "Rewind";
  return (
    <>
      <ConnectionNotice showWaiting={isListing ? undefined : showing("Queue")} />
      {isRewound && here !== "Rewind" && (
        <Notice
          tone="warning"
          icon="backup"
          testID="rewind-notice"
          message={t("queue.rewind.notice")}
          action={showing("Rewind")}
        />
      )}
      {!isListing && notSaved + stuck > 0 && (
        <Notice
          tone={notSaved > 0 ? "danger" : "warning"}
          testID="queue-notice"
          message={
            notSaved > 0 ? t("queue.notSaved", { count: notSaved }) : t("queue.stuck", { count: stuck })
          }
          action={showing("Queue")}
        />
      )}
      {!isListing && blocked > 0 && (
        <Notice
          tone="warning"
          icon="subscription"
          message={t("queue.blocked", { count: blocked })}
          action={showing("Queue")}
        />
      )}
      <DoubtedDateNotice />
      {!isListing && <NotInstalledNotice />}
    </>
  );
}

function troubleIn({ online, obstacle, queue }: SessionState): SessionState["obstacle"] | "offline" {
  if (!online) return obstacle === "signInProxy" ? obstacle : "offline";
  const isFailing = queue.some(({ state, failures }) => state === "waiting" && failures);
  return obstacle ?? (isFailing ? "unavailable" : undefined);
}

/** Why nothing reaches the server, and how many changes wait for it. */
export function ConnectionNotice({
  showWaiting,
}: {
  showWaiting?: NoticeProps["action"];
}): ReactElement | null {
  const t = useText();
  const explain = useExplain();
  const trouble = useSessionState(troubleIn);
  const count = useSessionState((state) =>
    troubleIn(state)
      ? state.queue.filter((write) => write.state === "waiting" && isUnsaved(write)).length
      : 0,
  );
  const hasCache = useSessionState(({ cache }) => cache !== undefined);
  if (!trouble) return null;

  const causes: Record<typeof trouble, Pick<NoticeProps, "message" | "icon">> = {
    offline: { icon: "offline", message: t("queue.offline") },
    unavailable: { icon: "server", message: t("queue.unavailable") },
    signInProxy: { icon: "lock", message: t("queue.signInProxy") },
    server_outdated: { icon: "update", message: explain({ code: "server_outdated" }) },
    app_outdated: {
      icon: "update",
      message: updates.updatesItself ? t("queue.updating") : explain({ code: "app_outdated" }),
    },
  };
  const { icon, message } = causes[trouble];
  const signIn = { label: t("queue.openSignIn"), onPress: updates.visitProxy };
  return (
    <Notice
      icon={icon}
      tone={trouble === "offline" ? "info" : "warning"}
      testID="offline-notice"
      message={`${message} ${count > 0 ? t("queue.waiting", { count }) : hasCache ? t("queue.carryOn") : ""}`}
      action={trouble === "signInProxy" ? signIn : count > 0 ? showWaiting : undefined}
    />
  );
}

function DoubtedDateNotice(): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const session = useSession();
  const report = useReport();
  const isParent = useIsParent();
  const doubtedDate = useSessionState(({ cache }) => cache?.doubtedDate);
  const today = useSessionState(({ cache }) => cache?.today);
  const [isAsking, setAsking] = useState(false);
  if (!doubtedDate || !today) return null;

  const dates = { server: format.day(doubtedDate), today: format.day(today) };
  return (
    <>
      <Notice
        tone="warning"
        icon="clock"
        testID="date-notice"
        message={t("queue.date.notice", dates)}
        action={isParent ? { label: t("queue.date.check"), onPress: () => setAsking(true) } : undefined}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t("queue.date.question", dates)}
        message={t("queue.date.consequence", dates)}
        confirmLabel={t("queue.date.confirm")}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void report(session.confirmDate());
        }}
      />
    </>
  );
}

// For every screen, until the page is loaded again.
let isNotInstalledRead = false;

function NotInstalledNotice(): ReactElement | null {
  const t = useText();
  const [isShown, setShown] = useState(false);
  useEffect(() => void updates.opensOffline().then((opens) => setShown(!opens)), []);
  if (!isShown || isNotInstalledRead) return null;
  const dismiss = (): void => {
    markNotInstalledRead();
    setShown(false);
  };
  return <Notice tone="warning" icon="offline" message={t("queue.notInstalled")} onDismiss={dismiss} />;
}

function markNotInstalledRead(): void {
  isNotInstalledRead = true;
}
