import type { AllowanceNews, News } from "@pocket/rules";

import type { NewsWording, NewsWords, Wording } from "../../frame/wording.ts";
import { paydayWords } from "./payday-words.ts";
import { regularAmount, regularName } from "./regulars/regular-words.ts";

const childPage = ({ childId = "" }: News<AllowanceNews>): NewsWords["opens"] => ["Child", { childId }];

/** The child reads "your", and a parent the child's name. */
function whose(
  { childId, by }: News<AllowanceNews>,
  { readerId, nameOf }: Wording,
): { name: string; by: string; context?: "own" } {
  return { name: nameOf(childId), by: nameOf(by), context: childId === readerId ? "own" : undefined };
}

export const ALLOWANCE_NEWS_WORDS: NewsWording<AllowanceNews> = {
  payday: {
    one: ({ about, date }, { t, format }) => ({
      icon: "payday",
      title: t("allowance.news.payday", { amount: format.money(about.amountMinor) }),
      details: [
        about.date !== date && t("allowance.forDays", { days: format.dayAndMonth(about.date) }),
        about.savedMinor > 0 && t("allowance.news.saved", { amount: format.money(about.savedMinor) }),
      ],
      opens: ["EntryDetail", { id: about.entryId }],
    }),
    many: (news, { t, format }) =>
      t("allowance.news.paydays", {
        number: news.length,
        amount: format.money(news.reduce((sum, { about }) => sum + about.amountMinor, 0)),
      }),
  },
  paydayHeld: {
    one(news, wording) {
      const { t, format, readerId } = wording;
      const { done, count, amountMinor, date } = news.about;
      const isOwn = news.childId === readerId;
      return {
        icon: "waiting",
        title: isOwn ? t("allowance.held.own") : t("allowance.held.title", whose(news, wording)),
        details: [
          t("allowance.held.for", { amount: format.money(amountMinor), day: format.dayAndMonth(date) }),
          t("allowance.done", { done, of: count }),
        ],
        opens: isOwn ? childPage(news) : ["Approvals", undefined],
      };
    },
  },
  paydayReleased: {
    one(news, wording) {
      const { t, format } = wording;
      const { amountMinor, fullMinor, date, reason } = news.about;
      const amount = format.money(amountMinor);
      return {
        icon: "payday",
        title: t(amountMinor ? "allowance.news.released" : "allowance.news.withheld", {
          ...whose(news, wording),
          amount,
        }),
        details: [
          t("allowance.forDays", { days: format.dayAndMonth(date) }),
          amountMinor !== fullMinor && t("allowance.held.inFull", { amount: format.money(fullMinor) }),
          reason && t("common.quoted", { text: reason }),
        ],
        opens: childPage(news),
      };
    },
  },
  allowanceSet: {
    one: (news, { t, format, nameOf }) => ({
      icon: "payday",
      title: t("allowance.news.set", { by: nameOf(news.by) }),
      details: [
        `${format.money(news.about.amountMinor)} ${paydayWords(news.about, t, format)}`,
        news.about.from && t("allowance.writes.from", { day: format.day(news.about.from) }),
      ],
      opens: childPage(news),
    }),
  },
  allowancePaused: {
    one: (news, { t, format, nameOf }) => ({
      icon: "pause",
      title: t(news.about.days ? "allowance.news.pausePlanned" : "allowance.news.paused", {
        by: nameOf(news.by),
      }),
      details: [news.about.days && format.range(news.about.days)],
      opens: childPage(news),
    }),
  },
  allowanceResumed: {
    one: (news, { t, format, nameOf }) => ({
      icon: "play",
      title: t("allowance.news.resumed", { by: nameOf(news.by) }),
      details: [news.about.next && t("allowance.nextIs", { payday: format.longDay(news.about.next) })],
      opens: childPage(news),
    }),
  },
  allowanceRaised: {
    one: (news, { t, format }) => ({
      icon: "raise",
      title: t("allowance.news.raised", { amount: format.money(news.about.amountMinor) }),
      opens: childPage(news),
    }),
  },
  savingsChanged: {
    one: (news, { t, nameOf }) => ({
      icon: "goal",
      title: t(news.about.goalNames.length > 0 ? "allowance.news.saves" : "allowance.news.savesNothing", {
        by: nameOf(news.by),
      }),
      details: news.about.goalNames,
      opens: childPage(news),
    }),
  },
  allowanceTied: {
    one: (news, { t, nameOf }) => ({
      icon: "chore",
      title: t(news.about.tied ? "allowance.news.tied" : "allowance.news.untied", { by: nameOf(news.by) }),
      opens: childPage(news),
    }),
  },
  pauseTooLate: {
    one: ({ childId, about }, { t, format, nameOf }) => ({
      icon: "warning",
      title: t("allowance.news.tooLate", { name: nameOf(childId) }),
      details: [
        t("allowance.news.undoIt", {
          amount: format.money(about.amountMinor),
          day: format.dayAndMonth(about.date),
        }),
      ],
      opens: ["EntryDetail", { id: about.entryId }],
    }),
  },
  shareRests: {
    one: ({ childId = "", about }, { t, nameOf }) => ({
      icon: "goal",
      title: t(about.deleted ? "allowance.news.shareEnded" : "allowance.shareRests", {
        goal: about.goalName,
      }),
      details: [t("allowance.news.keepsShare", { name: nameOf(childId) })],
      opens: ["Allowance", { childId }],
    }),
  },
  regularSet: {
    one: (news, { t, format, nameOf }) => ({
      icon: "repeat",
      title: t(news.about.changed ? "allowance.news.regularChanged" : "allowance.news.regularSet", {
        by: nameOf(news.by),
        what: regularName(news.about, t),
      }),
      details: [
        `${regularAmount(news.about, t, format)} ${paydayWords(news.about, t, format)}`,
        !!news.about.times && t("allowance.regular.timesOf", { count: news.about.times }),
      ],
      opens: childPage(news),
    }),
  },
  regularEnded: {
    one: (news, { t, nameOf }) => ({
      icon: "repeat",
      title: t("allowance.news.regularEnded", { by: nameOf(news.by), what: regularName(news.about, t) }),
      opens: childPage(news),
    }),
  },
  regularPaid: {
    one: ({ about }, { t, format }) => ({
      icon: about.basisPoints ? "percent" : "repeat",
      title: `${regularName(about, t)}: ${regularAmount(about, t, format)}`,
      details: [about.instalment && t("allowance.instalment", about.instalment)],
      opens: ["EntryDetail", { id: about.entryId }],
    }),
  },
  regularSkipped: {
    one(news, wording) {
      const { t, format } = wording;
      const { amountMinor = 0, availableMinor, date, paydayHeld } = news.about;
      const amounts = { amount: format.money(-amountMinor), available: format.money(availableMinor) };
      return {
        icon: "skip",
        title: t("allowance.news.skipped", {
          what: regularName(news.about, t),
          day: format.dayAndMonth(date),
        }),
        details: [
          t("allowance.news.short", { ...whose(news, wording), ...amounts }),
          paydayHeld && t("allowance.news.whileHeld"),
        ],
        opens: childPage(news),
      };
    },
  },
};
