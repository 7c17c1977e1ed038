import type { FamilyNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const FAMILY_NEWS_WORDS: NewsWording<FamilyNews> = {
  deletionAsked: {
    one: ({ childId = "" }, { t, nameOf }) => ({
      icon: "delete",
      title: t("settings.asksForDeletion", { name: nameOf(childId) }),
      opens: ["Member", { id: childId }],
    }),
  },
  deletionWithdrawn: {
    one: ({ childId }, { t, nameOf }) => ({
      icon: "undo",
      title: t("settings.deletionWithdrawn", { name: nameOf(childId) }),
    }),
  },
  deletionDeclined: {
    one: ({ childId, by, about }, { t, nameOf, readerId }) => ({
      icon: "person",
      title: t(childId === readerId ? "settings.deletionDeclined" : "settings.deletionDeclinedFor", {
        by: nameOf(by),
        name: nameOf(childId),
      }),
      details: [about.reason],
    }),
  },
  trialEnding: {
    one: ({ about }, { t, format }) => ({
      icon: "subscription",
      title: t("paywall.trialEnds", { moment: format.moment(about.endsAt) }),
    }),
  },
};
