import type { FAMILY_COMMANDS } from "@pocket/rules";

import { titled, type WriteWording } from "../../frame/wording.ts";

export const FAMILY_WRITE_WORDS: WriteWording<typeof FAMILY_COMMANDS> = {
  editFamily: titled("settings.members"),
  editMyself: titled("common.tabs.settings"),
  inviteCoparent: titled("settings.invite"),
  withdrawInvitation: titled("settings.withdrawInvitation"),
  signOutDevices: titled("settings.signOutDevices"),
  removeCoparent: titled("settings.removeCoparent"),
  subscribe: titled("paywall.subscribe"),
  deleteFamily: titled("settings.deleteFamily"),
  addChild: titled("account.addChild"),
  editChild: titled("account.profile"),
  renewJoinCode: titled("account.newCode"),
  resetPin: titled("account.resetPin"),
  askForDeletion: titled("settings.deleteMyData"),
  dropDeletionRequest: titled("chores.events.withdrawAsk"),
  deleteChild: titled("settings.deleteChild"),
};
