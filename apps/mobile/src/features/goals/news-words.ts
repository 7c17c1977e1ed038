import type { GoalNews, News } from "@pocket/rules";

import type { NewsWording, NewsWords, Wording } from "../../frame/wording.ts";

type Title = "addedBy" | "editedBy" | "putInBy" | "takenOutBy" | "deletedBy";

function words(
  title: Title,
  { by, about }: News<GoalNews>,
  wording: Wording,
  detail?: "target" | "returned",
): NewsWords {
  const { t, format, nameOf } = wording;
  const amount = format.money(Math.abs(about.amountMinor));
  const details = { target: `${t("goals.target")}: ${amount}`, returned: t("goals.returned", { amount }) };
  return {
    icon: "goal",
    title: t(`goals.${title}`, { name: nameOf(by), goal: about.name, amount }),
    details: [detail && about.amountMinor > 0 && details[detail]],
  };
}

export const GOAL_NEWS_WORDS: NewsWording<GoalNews> = {
  goalAdded: { one: (news, wording) => words("addedBy", news, wording, "target") },
  goalEdited: { one: (news, wording) => words("editedBy", news, wording, "target") },
  goalMoneyMoved: {
    one: (news, wording) => words(news.about.amountMinor > 0 ? "putInBy" : "takenOutBy", news, wording),
  },
  goalDeleted: { one: (news, wording) => words("deletedBy", news, wording, "returned") },
};
