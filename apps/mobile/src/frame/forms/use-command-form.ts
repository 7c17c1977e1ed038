import type { Outcome } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isSameValue, type Refusal, Refused } from "@pocket/rules";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useExplain } from "../refusals.tsx";
import { amountSoFar, readAmount } from "./typed-amounts.ts";
import { useTypedValues } from "./use-typed-values.ts";

type TextField<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** Reads a typed amount, and ends the submission with that field's error if it cannot. */
export type AmountReader<Values> = (name: TextField<Values>, whenEmpty?: number) => number;

/** How to get past a refusal. Each choice saves again with its `answer`, which holds until something is changed. */
export interface WayOn<Values> {
  /** In place of the refusal's own words. */
  message?: string;
  choices: { label: string; answer: Partial<Values> }[];
}

interface FormOptions<Values, Result> {
  /**
   * The values as they are now, on every render: untouched fields follow them. Name the fields as the command does,
   * and its refusals appear beside them. Amounts are held as typed.
   */
  initial: Values;
  /** `seen` differs from `values` only in the fields that the person changed: see `editBetween`. */
  save: (
    values: Values,
    amount: AmountReader<Values>,
    seen: Values,
    seenAmount: AmountReader<Values>,
  ) => Promise<Outcome<Result>>;
  onSaved?: (result: Result, values: Values) => void;
  /** Why the record can no longer be saved, such as that it was deleted. The form keeps its last values. */
  closed?: string | false;
  wayOn?: (refusal: Refusal, values: Values) => WayOn<Values> | undefined;
  /** For a command's field, or a refusal code without one, that the form holds under another name. */
  fieldFor?: Record<string, keyof Values & string>;
}

/** Is called as a save begins. What it returns is called if the save succeeds. */
type SaveWatcher = () => (values: object) => void;

export interface FormStatus {
  submit: () => void;
  isBusy: boolean;
  /** It is being saved as it was last drawn, and nothing has been typed since. */
  isAtRest: boolean;
  /** Whether leaving would lose something that was typed. */
  isDirty: boolean;
  /** Leaving after a save needs no question, and comes before the next render. */
  wasSaved: () => boolean;
  closed?: string;
  /** Why the last save failed, and the ways on. */
  problem?: { message: string; isAlreadySo: boolean; choices: { label: string; onPress: () => void }[] };
  set: (values: object) => void;
  watchSaves: (watcher: SaveWatcher) => void;
}

export interface CommandForm<Values extends object> extends FormStatus {
  values: Values;
  seen: Values;
  /** The props of a control. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error?: string };
  set: (values: Partial<Values>) => void;
  /** A typed amount as it is understood so far. */
  amountOf: (name: TextField<Values>) => number | undefined;
  /** Lets the screen be left without a question, as after deleting what the form edits. */
  abandon: () => void;
  /** The last submission's first refusal, until something is changed. */
  refusal?: Refusal;
}

/** A form whose rules are the command's own. A refusal never clears what was typed. */
export function useCommandForm<Values extends object, Result = void>(
  options: FormOptions<Values, Result>,
): CommandForm<Values> {
  const { initial, save, onSaved, wayOn, fieldFor = {} } = options;
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const [lastOpen, setLastOpen] = useState(initial);
  if (!options.closed && !isSameValue(lastOpen, initial)) setLastOpen(initial);
  const { values, seen, typed, ...fields } = useTypedValues(options.closed ? lastOpen : initial);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [answers, setAnswers] = useState<Partial<Values>>({});
  const [stage, setStage] = useState<"editing" | "saving" | "saved">("editing");
  // A second tap comes before the next render.
  const progress = useRef(stage);
  const watcher = useRef<SaveWatcher>(undefined);
  const reach = (next: typeof stage): void => setStage((progress.current = next));

  const placeOf = ({ field, code }: Refusal): string | undefined =>
    [fieldFor[field ?? code], field?.split(".")[0]].find((name) => name !== undefined && name in initial);

  const set = (changed: Partial<Values>): void => {
    fields.set(changed);
    setAnswers({});
    if (progress.current === "saved") reach("editing");
    setRefusals(refusals.filter((each) => placeOf(each) && !((placeOf(each) ?? "") in changed)));
  };

  const amountsIn =
    (held: Values): AmountReader<Values> =>
    (name, whenEmpty) => {
      const text = held[name] as string;
      if (whenEmpty !== undefined && text.trim() === "") return whenEmpty;
      return readAmount(text, format, name);
    };

  const attempt = async (answer?: Partial<Values>): Promise<void> => {
    const tellWatcher = watcher.current?.();
    const answered = { ...values, ...answers, ...answer };
    setAnswers({ ...answers, ...answer });
    const saving = async (): Promise<Outcome<Result>> =>
      save(answered, amountsIn(answered), seen, amountsIn(seen));
    const outcome = await saving().catch((error): Outcome<Result> => {
      if (error instanceof Refused) return { ok: false, refusals: [error.refusal] };
      reach("editing");
      throw error;
    });
    reach(outcome.ok ? "saved" : "editing");
    // The paywall says that the subscription has ended.
    setRefusals(outcome.ok ? [] : outcome.refusals.filter(({ code }) => code !== "subscription_expired"));
    if (outcome.ok) {
      tellWatcher?.(values);
      return onSaved?.(outcome.value, answered);
    }
    if (outcome.refusals[0].code === "stale") fields.catchUp();
  };

  // A save begins after the render in which the button shows that it is busy, so it has what was set with the same tap.
  const [asked, setAsked] = useState<{ answer?: Partial<Values>; typed: object }>();
  const begin = useEffectEvent(attempt);
  useEffect(() => {
    if (asked) queueMicrotask(() => void begin(asked.answer));
  }, [asked]);
  const submit = (answer?: Partial<Values>): void => {
    if (progress.current !== "editing" || options.closed) return;
    reach("saving");
    setAsked({ answer, typed });
  };

  const [refusal] = refusals;
  const way = refusal && wayOn?.(refusal, values);
  const wordsFor = (each: Refusal): string =>
    each.code === "stale" ? `${explain(each)} ${t("shell.saveAgain")}` : explain(each);

  return {
    values,
    seen,
    set,
    field(name) {
      // A refusal that has a way on is a question, and no fault of the field.
      const atField = refusals.slice(way ? 1 : 0).find((each) => placeOf(each) === name);
      return {
        value: values[name],
        onChange: (value) => set({ [name]: value } as object),
        error: atField && explain(atField),
      };
    },
    amountOf: (name) => amountSoFar(values[name] as string, format),
    watchSaves: (watch) => void (watcher.current = watch),
    abandon: () => reach("saved"),
    submit: () => submit(),
    isBusy: stage === "saving",
    isAtRest: stage === "saving" && asked?.typed === typed,
    isDirty: !options.closed && Object.keys(typed).length > 0,
    wasSaved: () => progress.current === "saved",
    // The form's own save or deletion may be what closed the record.
    closed: (stage === "editing" && options.closed) || undefined,
    problem: refusal && {
      isAlreadySo: !!refusal.alreadySo,
      message: way?.message ?? wordsFor(refusal),
      choices: (way?.choices ?? []).map(({ label, answer }) => ({
        label,
        onPress: () => submit(answer),
      })),
    },
    refusal,
  };
}
