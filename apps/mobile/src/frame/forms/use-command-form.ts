import type { Outcome } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Refusal, Refused } from "@pocket/rules";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useFormState,
  useWatch,
} from "react-hook-form";

import { useExplain } from "../refusals.tsx";

type TextField<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

interface FormOptions<Values extends FieldValues, Result> {
  /** Name the fields as the command does, and its refusals appear beside them. Amounts are held as typed. */
  initial: Values;
  /** `amount` reads a typed amount, and ends the submission with that field's error if it cannot. */
  save: (
    values: Values,
    amount: (name: TextField<Values>, whenEmpty?: number) => number,
  ) => Promise<Outcome<Result>>;
  onSaved?: (result: Result, values: Values) => void;
  /** Hears that someone else has changed what is edited, and makes the next save replace their change. */
  onStale?: () => void;
  /** For a command's field, or a refusal code without one, that the form holds under another name. */
  fieldFor?: Record<string, keyof Values & string>;
}

export interface FormStatus {
  submit: () => void;
  isBusy: boolean;
  /** Whether leaving would lose something that was typed. */
  isDirty: boolean;
  /** Leaving after a save needs no question, and comes before the next render. */
  wasSaved: () => boolean;
  /** The message of a refusal that belongs to no field. */
  problem?: string;
  hasFieldError: boolean;
}

export interface CommandForm<Values> extends FormStatus {
  values: Values;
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
export function useCommandForm<Values extends FieldValues, Result = void>(
  options: FormOptions<Values, Result>,
): CommandForm<Values> {
  const { initial, save, onSaved, onStale, fieldFor = {} } = options;
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const progress = useRef<"editing" | "saving" | "saved">("editing");

  const placeOf = ({ field, code }: Refusal): string | undefined =>
    [fieldFor[field ?? code], field?.split(".")[0]].find((name) => name !== undefined && name in initial);

  const set = (changed: Partial<Values>): void => {
    for (const [name, value] of Object.entries(changed)) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    }
    if (progress.current === "saved") progress.current = "editing";
    if (refusals.length > 0)
      setRefusals(refusals.filter((each) => !((placeOf(each) ?? "") in changed) && placeOf(each)));
  };

  const attempt = async (typed: Values): Promise<Outcome<Result>> => {
    try {
      return await save(typed, (name, whenEmpty) => {
        if (whenEmpty !== undefined && typed[name].trim() === "") return whenEmpty;
        const read = format.readAmount(typed[name]);
        if (!read.ok) throw new Refused({ ...read.refusal, field: name });
        return read.amountMinor;
      });
    } catch (error) {
      if (error instanceof Refused) return { ok: false, refusals: [error.refusal] };
      throw error;
    }
  };

  const saveOnce = async (typed: Values): Promise<void> => {
    // A second tap must not record the same thing again, neither during the save nor while the screen leaves.
    if (progress.current !== "editing") return;
    progress.current = "saving";
    // The button shows that it is busy before the write renders every screen that it changes.
    await new Promise<void>((resolve) => setTimeout(resolve));
    const outcome = await attempt(typed).finally(() => (progress.current = "editing"));
    // The paywall says that the subscription has ended.
    setRefusals(outcome.ok ? [] : outcome.refusals.filter(({ code }) => code !== "subscription_expired"));
    if (!outcome.ok) return outcome.refusals[0].code === "stale" ? onStale?.() : undefined;
    progress.current = "saved";
    onSaved?.(outcome.value, typed);
  };

  const errorAt = (place: string | undefined): string | undefined => {
    const refusal = refusals.find((each) => placeOf(each) === place);
    if (refusal?.code === "stale" && onStale) return `${explain(refusal)} ${t("shell.saveAgain")}`;
    return refusal && explain(refusal);
  };

  return {
    values,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as FieldValues as Partial<Values>),
      error: errorAt(name),
    }),
    amountOf(name) {
      const read = format.readAmount(values[name]);
      return read.ok ? read.amountMinor : undefined;
    },
    abandon: () => void (progress.current = "saved"),
    submit: () => void form.handleSubmit(saveOnce)(),
    isBusy: isSubmitting,
    isDirty,
    wasSaved: () => progress.current === "saved",
    problem: errorAt(undefined),
    hasFieldError: refusals.some(placeOf),
    refusal: refusals[0],
  };
}
