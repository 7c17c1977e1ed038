import { type MoneyWrite, useMoneyWrites } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Answers, type Balance, type Refusal, refuseField } from "@pocket/rules";

import { amountSoFar } from "../../frame/forms/typed-amounts.ts";
import { type CommandForm, useCommandForm, type WayOn } from "../../frame/forms/use-command-form.ts";
import { useExplain } from "../../frame/refusals.tsx";
import { useOwingWords } from "./use-owing-question.tsx";

/** Every form about money has one amount at most, which it holds as typed. */
export interface MoneyValues extends Answers {
  amountMinor: string;
  /** Whom it is for, where the form lets that be chosen. */
  childIds?: string[];
}

interface MoneyFormOptions<Values> {
  initial: Values;
  /** None, when there is nothing to change. `amountMinor` is the typed amount's size. */
  writesOf: (values: Values, amountMinor: number, seen: Values, seenMinor: number) => MoneyWrite[];
  onSaved?: () => void;
  closed?: string | false;
}

export interface MoneyForm<Values extends object> extends CommandForm<Values> {
  /** The typed amount as it is understood so far. */
  amountMinor?: number;
  /** What saving would leave. */
  balancesAfter: Balance[];
}

/** A form that moves money. Before saving, it asks a parent about a count that may hold it, and about a debt. */
export function useMoneyForm<Values extends MoneyValues>({
  writesOf,
  ...options
}: MoneyFormOptions<Values>): MoneyForm<Values> {
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const owingWords = useOwingWords();
  const { send, balancesAfter } = useMoneyWrites();
  const answersIn = ({ advance, counted }: Values): Answers => ({ advance, counted });
  const sizeIn = ({ amountMinor }: Values): number | undefined => amountSoFar(amountMinor, format);

  function wayOn(refusal: Refusal): WayOn<Answers> | undefined {
    if (refusal.code === "may_be_counted") {
      const yes = { label: t("ledger.wasCounted"), answer: { counted: true } };
      return { choices: [yes, { label: t("ledger.wasNotCounted"), answer: { counted: false } }] };
    }
    if (refusal.details?.shortMinor === undefined) return undefined;
    const isSpend = refusal.code === "insufficient_balance";
    const debt = `${owingWords(refusal.details)}.`.replace(/\.\.$/, ".");
    return {
      message: isSpend ? `${explain(refusal)} ${debt}` : `${debt} ${t("ledger.paidBack")}`,
      choices: [{ label: t(isSpend ? "ledger.giveAdvance" : "ledger.goOn"), answer: { advance: true } }],
    };
  }

  const form = useCommandForm<Values>({
    ...options,
    fieldFor: { totalMinor: "amountMinor", priceMinor: "amountMinor" },
    wayOn: wayOn as (refusal: Refusal) => WayOn<Values> | undefined,
    async save(values, amount, seen) {
      if (values.childIds?.length === 0) refuseField("childIds", "child_required");
      const writes = writesOf(values, amount("amountMinor" as never), seen, sizeIn(seen) ?? 0);
      return send(writes, answersIn(values));
    },
  });
  const { values, seen } = form;
  const amountMinor = sizeIn(values);
  const isOpen = amountMinor !== undefined && !form.isBusy && !form.wasSaved() && !options.closed;
  const writes =
    isOpen && values.childIds?.length !== 0 ? writesOf(values, amountMinor, seen, sizeIn(seen) ?? 0) : [];
  return { ...form, amountMinor, balancesAfter: balancesAfter(writes, answersIn(values)) };
}
