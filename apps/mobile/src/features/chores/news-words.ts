import type { MessageKey } from "@pocket/i18n";
import type { AwayNews, ChoreDayNews, ChoreNews, News, ProposalNews } from "@pocket/rules";
import type { IconName } from "@pocket/ui";

import type { NewsWording, NewsWords, Wording } from "../../frame/wording.ts";
import { awayWords, daysWords } from "./day-words.ts";

type Under<Key> = Key extends `chores.news.${infer Name}` ? Name : never;
type Sentence = Under<MessageKey>;
type Rewarded = { rewardMinor: number; formerRewardMinor?: number };

function sentence(key: Sentence, news: News<object>, { t, nameOf }: Wording, more?: object): string {
  const replace = { ...news.about, by: nameOf(news.by), child: nameOf(news.childId), ...more };
  return t(`chores.news.${key}`, { replace });
}

function rewardWords({ rewardMinor, formerRewardMinor }: Rewarded, { t, format }: Wording): string | false {
  const now = format.money(rewardMinor);
  return formerRewardMinor === undefined
    ? rewardMinor > 0 && now
    : t("chores.news.insteadOf", { now, former: format.money(formerRewardMinor) });
}

function quoted(text: string | undefined, { t }: Wording): string | undefined {
  return text && t("common.quoted", { text });
}

function ofADay(
  icon: IconName,
  pick: (news: News<ChoreDayNews>, wording: Wording) => Sentence = ({ about }) => about.kind,
): (news: News<ChoreDayNews>, wording: Wording) => NewsWords {
  return (news, wording) => {
    const { t, format, nameOf, readerId } = wording;
    const { kind, date, formerDate, wantedDate, rewardMinor, reason, occurrenceId: id } = news.about;
    const day = format.shortDay(date);
    const isUndone = kind === "choreUndone";
    const namesReward = ["choreDone", "choreApproved", "choreGiven", "offerFree"].includes(kind);
    const isOutOfSight = kind === "choreTakenAway" || kind === "offerTaken";
    return {
      icon,
      title: sentence(pick(news, wording), news, wording, { day }),
      details: [
        isUndone && news.childId !== readerId && nameOf(news.childId),
        formerDate
          ? t("chores.movedFrom", { day: format.shortDay(formerDate) })
          : kind === "choreAsked" && wantedDate
            ? t("chores.fromTo", { from: day, to: format.shortDay(wantedDate) })
            : day,
        namesReward && rewardWords(news.about, wording),
        isUndone && rewardMinor > 0 && t("chores.news.takenBack", { amount: format.money(rewardMinor) }),
        quoted(reason, wording),
      ],
      opens: isOutOfSight ? undefined : ["Occurrence", { id }],
    };
  };
}

function counted(key: Sentence, sign = 0): (news: News<Rewarded>[], wording: Wording) => string {
  return (news, wording) => {
    const totalMinor = sign * news.reduce((sum, { about }) => sum + about.rewardMinor, 0);
    const words = news[0] && sentence(key, news[0], wording, { count: news.length });
    return [words, totalMinor !== 0 && wording.format.money(totalMinor)].filter(Boolean).join(": ");
  };
}

function ofAProposal(news: News<ProposalNews>, wording: Wording): NewsWords {
  const { kind, changed, reason } = news.about;
  return {
    icon: "idea",
    title: sentence(changed ? "proposalChanged" : kind, news, wording),
    details: [kind !== "proposalDeclined" && rewardWords(news.about, wording), quoted(reason, wording)],
    opens: kind === "choreProposed" ? ["Approvals", undefined] : ["Chores", undefined],
  };
}

function ofDaysAway(news: News<AwayNews>, wording: Wording): NewsWords {
  const details = [awayWords(news.about, wording.t, wording.format)];
  return { icon: "away", title: sentence(news.about.kind, news, wording), details };
}

const planChanges = counted("manyChanged");

export const CHORE_NEWS_WORDS: NewsWording<ChoreNews> = {
  choreDone: {
    one: ofADay("waiting", ({ childId }, { readerId }) =>
      childId === readerId ? "choreDoneForYou" : "choreDone",
    ),
    many: counted("manyDone"),
  },
  choreReopened: { one: ofADay("undo") },
  choreApproved: { one: ofADay("approved"), many: counted("manyApproved", 1) },
  choreUndone: { one: ofADay("undo"), many: counted("manyUndone", -1) },
  choreRejected: { one: ofADay("retry") },
  choreSkipped: {
    one: ofADay("skip", ({ about }) => (about.granted ? "skipGranted" : "choreSkipped")),
    many: planChanges,
  },
  choreUnskipped: { one: ofADay("retry"), many: planChanges },
  choreMoved: {
    one: ofADay("move", ({ about }) => (about.granted ? "moveGranted" : "choreMoved")),
    many: planChanges,
  },
  choreGiven: { one: ofADay("swap"), many: planChanges },
  choreTakenAway: { one: ofADay("swap"), many: planChanges },
  choreAsked: { one: ofADay("move", ({ about }) => (about.wantedDate ? "choreAskedToMove" : "choreAsked")) },
  choreAskDeclined: { one: ofADay("chore") },
  offerTaken: { one: ofADay("grab") },
  offerFree: { one: ofADay("grab") },
  choreProposed: { one: ofAProposal },
  proposalAccepted: { one: ofAProposal },
  proposalDeclined: { one: ofAProposal },
  chorePlanChanged: {
    one(news, wording) {
      const { t, format } = wording;
      const { gained, lost, title, formerTitle, formerRewardMinor } = news.about;
      const isNew = gained.length > 0 && lost.length === 0 && !formerTitle && formerRewardMinor === undefined;
      return {
        icon: "chore",
        title: sentence(isNew ? "planGained" : "planChanged", news, wording),
        details: [
          formerTitle &&
            t("chores.news.insteadOf", { now: quoted(title, wording), former: quoted(formerTitle, wording) }),
          gained.length > 0 && t("chores.news.gained", { days: daysWords(gained, t, format) }),
          lost.length > 0 && t("chores.news.lost", { days: daysWords(lost, t, format) }),
          (isNew || formerRewardMinor !== undefined) && rewardWords(news.about, wording),
        ],
      };
    },
    many: planChanges,
  },
  awayAdded: { one: ofDaysAway },
  awayRemoved: { one: ofDaysAway },
};
