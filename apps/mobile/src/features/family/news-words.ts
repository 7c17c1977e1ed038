import type { FamilyNews } from "@pocket/rules";

import type { NewsWording } from "../../frame/wording.ts";

export const FAMILY_NEWS_WORDS: NewsWording<FamilyNews> = {
  deletionAsked: {
    one: ({ childId = "" }, { t, nameOf }) => ({
      icon: "delete",
      title: t("news.deletionAsked", { name: nameOf(childId) }),
      opens: ["Member", { id: childId }],
    }),
  },
};
