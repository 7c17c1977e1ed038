import { entryOf, type LEDGER_COMMANDS, sourceOf, valuesOf } from "@pocket/rules";

import type { Wording, WriteWording } from "../../frame/wording.ts";
import { valuesWords } from "./values-words.ts";

function entryNamed(id: string, wording: Wording): string[] {
  const { records, nameOf } = wording;
  const row = records.transactions.get(id);
  const entry = row && entryOf(sourceOf(records), row);
  return entry ? [nameOf(row.childId), ...valuesWords(valuesOf(entry), wording)] : [];
}

function requestNamed(id: string, { t, format, records, nameOf }: Wording): string[] {
  const request = records.moneyRequests.get(id);
  if (!request) return [];
  const { kind, childId, amountMinor, note } = request;
  return [t(`ledger.requests.${kind}By`, { name: nameOf(childId), amount: format.money(amountMinor) }), note];
}

export const LEDGER_WRITE_WORDS: WriteWording<typeof LEDGER_COMMANDS> = {
  recordEntry: (input, wording) => ({
    title: wording.t(`terms.lines.${input.kind ?? input.type}`),
    particulars: [
      wording.nameOf(input.childId),
      ...valuesWords({ ...input, category: input.type === "spend" ? input.category : undefined }, wording),
      wording.records.goals.get(input.goalId ?? "")?.name,
    ],
  }),
  recordCount: (input, wording) => ({
    title: wording.t("terms.lines.count"),
    particulars: [wording.nameOf(input.childId), ...valuesWords(input, wording)],
  }),
  answerCountQuestion: ({ id, counted }, wording) => ({
    title: wording.t(counted ? "ledger.inCount" : "ledger.afterCount"),
    particulars: entryNamed(id, wording),
  }),
  transferMoney: ({ fromChildId, toChildId, amountMinor, note }, { t, format, nameOf }) => ({
    title: t("ledger.transferAmount", { amount: format.money(amountMinor) }),
    particulars: [
      t("ledger.row.from", { name: nameOf(fromChildId) }),
      t("ledger.row.to", { name: nameOf(toChildId) }),
      note ?? undefined,
    ],
  }),
  undoEntry: ({ id }, wording) => ({ title: wording.t("ledger.undo"), particulars: entryNamed(id, wording) }),
  correctEntry({ id, childId, type, ...values }, wording) {
    const { t, nameOf } = wording;
    const wanted = [
      childId && nameOf(childId),
      type && t(`terms.lines.${type}`),
      ...valuesWords(values, wording),
    ];
    return {
      title: t("ledger.correct"),
      particulars: [...entryNamed(id, wording), `→ ${wanted.filter(Boolean).join(", ") || t("common.none")}`],
    };
  },
  requestMoney: ({ kind, amountMinor, note }, { t, format }) => ({
    title: t(`ledger.requests.${kind}`),
    particulars: [format.money(amountMinor), note],
  }),
  withdrawMoneyRequest: ({ id }, wording) => ({
    title: wording.t("ledger.requests.withdraw"),
    particulars: requestNamed(id, wording),
  }),
  approveMoneyRequest: ({ id, amountMinor }, wording) => ({
    title: amountMinor
      ? wording.t("ledger.requests.approveAmount", { amount: wording.format.money(amountMinor) })
      : wording.t("ledger.requests.approve"),
    particulars: requestNamed(id, wording),
  }),
  declineMoneyRequest: ({ id, reason }, wording) => ({
    title: wording.t("ledger.requests.decline"),
    particulars: [...requestNamed(id, wording), reason ?? undefined],
  }),
};
