import { kindWords } from "@pocket/i18n";
import { type LedgerNews, type News, sumMinor, type ToldEntry, type ToldRequest } from "@pocket/rules";

import type { NewsWording, NewsWords, Wording } from "../../frame/wording.ts";
import { LINE_ICONS } from "./looks.ts";
import { valuesWords } from "./values-words.ts";

function whatOf(entry: ToldEntry, wording: Wording): string {
  return kindWords(entry, { ...wording, nameOf: (id) => wording.records.members.get(id ?? "")?.displayName });
}

function aboutEntry(
  title: "recorded" | "undone" | "corrected" | "foundInCount",
  { by, about: { entry } }: News<{ entry: ToldEntry }>,
  wording: Wording,
): NewsWords {
  const { t, format, nameOf } = wording;
  const { id, line, amountMinor, note, date, advanceMinor } = entry;
  return {
    icon: title === "undone" ? "undo" : LINE_ICONS[line],
    title: t(`ledger.news.${title}`, { name: nameOf(by), what: whatOf(entry, wording) }),
    details: [
      ...valuesWords({ amountMinor, note, date }, wording),
      !!advanceMinor && t("ledger.row.advanced", { amount: format.money(advanceMinor) }),
    ],
    opens: ["EntryDetail", { id }],
  };
}

function requestDetails({ kind, note }: ToldRequest, { t }: Wording): string[] {
  return [t(`ledger.requests.${kind}Of`), note];
}

export const LEDGER_NEWS_WORDS: NewsWording<LedgerNews> = {
  entryRecorded: {
    one: (news, wording) => aboutEntry("recorded", news, wording),
    many: (news, { t, format, nameOf }) =>
      t("ledger.news.recordedMany", {
        name: nameOf(news[0]?.by),
        number: news.length,
        amount: format.signedMoney(sumMinor(news.map(({ about }) => about.entry))),
      }),
  },
  entryUndone: { one: (news, wording) => aboutEntry("undone", news, wording) },
  entryCorrected: {
    one(news, wording) {
      const { details = [], ...words } = aboutEntry("corrected", news, wording);
      const before = valuesWords(news.about.before, wording).join(", ");
      return { ...words, details: [...details, `${wording.t("ledger.before")}: ${before}`] };
    },
  },
  foundInCount: {
    one: (news, wording) => ({
      ...aboutEntry("foundInCount", news, wording),
      details: [news.about.entry.note, wording.format.signedMoney(news.about.amountMinor)],
    }),
  },
  mayBeCounted: {
    one: ({ childId, about: { entry, countedOn } }, wording) => ({
      icon: "count",
      title: wording.t("ledger.news.mayBeCounted", {
        name: wording.nameOf(childId),
        day: wording.format.day(countedOn),
      }),
      details: valuesWords(entry, wording),
      opens: ["EntryDetail", { id: entry.id }],
    }),
  },
  moneyRequested: {
    one: ({ childId, about: { request } }, { t, format, nameOf }) => ({
      icon: request.kind,
      title: t(`ledger.requests.${request.kind}By`, {
        name: nameOf(childId),
        amount: format.money(request.amountMinor),
      }),
      details: [request.note],
      opens: ["Approvals", undefined],
    }),
  },
  moneyRequestWithdrawn: {
    one: ({ by, about: { request } }, { t, format, nameOf }) => ({
      icon: "undo",
      title: t("ledger.news.withdrawn", { name: nameOf(by) }),
      details: [format.money(request.amountMinor), request.note],
    }),
  },
  moneyRequestApproved: {
    one({ by, about: { request, entry } }, wording) {
      const { t, format, nameOf } = wording;
      const grantedMinor = Math.abs(entry.amountMinor);
      const values = {
        name: nameOf(by),
        amount: format.money(grantedMinor),
        asked: format.money(request.amountMinor),
      };
      return {
        icon: request.kind,
        title: t(
          grantedMinor === request.amountMinor ? "ledger.news.granted" : "ledger.news.grantedOther",
          values,
        ),
        details: requestDetails(request, wording),
        opens: ["EntryDetail", { id: entry.id }],
      };
    },
  },
  moneyRequestDeclined: {
    one: ({ by, about: { request, reason } }, wording) => ({
      icon: "rejected",
      title: wording.t("ledger.news.declined", {
        name: wording.nameOf(by),
        amount: wording.format.money(request.amountMinor),
      }),
      details: [...requestDetails(request, wording), reason && wording.t("common.quoted", { text: reason })],
    }),
  },
};
