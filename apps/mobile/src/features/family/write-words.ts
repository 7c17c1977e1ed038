import { LANGUAGE_NAMES, type MessageKey } from "@pocket/i18n";
import type { FAMILY_COMMANDS, Locale } from "@pocket/rules";

import type { Wording, WriteWording, WriteWords } from "../../frame/wording.ts";

interface ProfileFields {
  displayName?: string;
  birthYear?: number | null;
  color?: string;
  locale?: Locale;
  notifications?: boolean;
}

function changedFields(
  { displayName, birthYear, color, locale, notifications }: ProfileFields,
  { t }: Wording,
): WriteWords["particulars"] {
  return [
    displayName && `${t("account.name")}: ${displayName}`,
    birthYear !== undefined && `${t("account.born")}: ${birthYear ?? t("common.none")}`,
    color && t("account.newColor"),
    locale && `${t("account.language")}: ${LANGUAGE_NAMES[locale]}`,
    notifications !== undefined &&
      `${t("settings.notifications")}: ${t(notifications ? "settings.on" : "settings.off")}`,
  ];
}

/** For a write that is about the member whom `id` names, if anyone. */
function about(title: MessageKey): (input: object, wording: Wording) => WriteWords {
  return (input, { t, nameOf }) => ({
    title: t(title),
    particulars: ["id" in input && nameOf(String(input.id))],
  });
}

export const FAMILY_WRITE_WORDS: WriteWording<typeof FAMILY_COMMANDS> = {
  editFamily: ({ name, currency, timeZone }, { t }) => ({
    title: t("settings.members"),
    particulars: [name, currency, timeZone],
  }),
  editMyself: (input, wording) => ({
    title: wording.t("common.tabs.settings"),
    particulars: changedFields(input, wording),
  }),
  inviteCoparent: about("settings.invite"),
  withdrawInvitation: about("settings.withdrawInvitation"),
  signOutDevices: about("settings.signOutDevices"),
  removeCoparent: about("settings.removeCoparent"),
  subscribe: about("paywall.subscribe"),
  deleteFamily: about("settings.deleteFamily"),
  addChild: ({ displayName, birthYear }, { t }) => ({
    title: t("account.addChild"),
    particulars: [displayName, birthYear?.toString()],
  }),
  editChild: (input, wording) => ({
    title: wording.t("account.editChild"),
    particulars: [wording.nameOf(input.id), ...changedFields(input, wording)],
  }),
  renewJoinCode: about("account.newCode"),
  resetPin: about("account.resetPin"),
  askForDeletion: about("settings.deleteMyData"),
  dropDeletionRequest: ({ id, reason }, { t, nameOf }) => ({
    title: t("settings.keepData"),
    particulars: [nameOf(id), reason ?? undefined],
  }),
  deleteChild: about("settings.deleteChild"),
};
