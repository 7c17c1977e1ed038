import { useBalance, useGoals, useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AmountField, ChipChoice, ChipMultiChoice, List, Segments, SwitchRow, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { useChildOptions, useWithoutDeleted } from "../../../frame/people.ts";
import { CategoryPicker } from "../CategoryPicker.tsx";
import { EntryDayChoice } from "../EntryDayChoice.tsx";
import type { MoneyForm } from "../use-money-form.ts";
import {
  ADJUSTMENTS,
  DIRECTIONS,
  type EntryFormValues,
  type FormKind,
  isAdjustment,
} from "./entry-values.ts";
import { RecentChips } from "./RecentChips.tsx";

interface FieldsProps {
  form: MoneyForm<EntryFormValues>;
  /** Whose entry it is, or was before the correction. */
  childId: string;
  isCorrection?: boolean;
}

/** Every entry is made and corrected on these fields. */
export function EntryFields({ hint, ...props }: FieldsProps & { hint: string }): ReactElement {
  const { form, childId, isCorrection } = props;
  const t = useText();
  const format = useFormat();
  const { kind, childIds } = form.values;
  useWithoutDeleted(childIds, form.field("childIds").onChange);
  const needsReason = kind === "plus" || kind === "minus";
  return (
    <>
      <KindChoice {...props} />
      <AmountField
        big
        autoFocus={!isAdjustment(kind)}
        label={t(kind === "count" ? "ledger.counted" : "ledger.amount")}
        hint={isCorrection || childIds.join() === childId ? hint : undefined}
        currency={format.currencySign}
        onSubmitEditing={form.submit}
        {...form.field("amountMinor")}
      />
      {!isCorrection && (kind === "spend" || kind === "deposit") && (
        <RecentChips
          childId={childId}
          type={kind}
          onPick={({ lead: { note = "", category = "other" }, amountMinor }) =>
            form.set({ note, category, amountMinor: format.editableAmount(Math.abs(amountMinor)) })
          }
        />
      )}
      {!isCorrection && kind === "deposit" && <SeveralChildren {...props} />}
      {kind === "spend" && <CategoryPicker {...form.field("category")} />}
      <TextField label={t(needsReason ? "ledger.why" : "ledger.note")} {...form.field("note")} />
      {kind !== "count" && kind !== "allowance" && <EntryDayChoice {...form.field("date")} />}
      {!isCorrection && kind === "spend" && <GoalChoice {...props} />}
      {isCorrection ? (
        kind !== "count" && kind !== "allowance" && <OtherChild {...props} />
      ) : (
        <BeforeCount {...props} />
      )}
    </>
  );
}

function KindChoice({ form, childId, isCorrection }: FieldsProps): ReactElement | null {
  const t = useText();
  const isParent = useIsParent();
  const { kind, amountMinor } = form.values;
  const isFree = kind === "plus" || kind === "minus";
  const optionsOf = (kinds: readonly FormKind[]): { value: FormKind; label: string }[] =>
    kinds.map((value) => ({
      value,
      label: value === "plus" || value === "minus" ? t(`ledger.${value}`) : t(`terms.lines.${value}`),
    }));
  // Setting the amount again clears an error that was about the other kind.
  const onChange = (kind: FormKind): void =>
    form.set({ kind, amountMinor, ...(!isCorrection && { childIds: [childId] }) });
  if (!isParent || kind === "allowance") return null;
  if (!isAdjustment(kind))
    return (
      <Segments
        label={t("ledger.columns.kind")}
        options={optionsOf(DIRECTIONS)}
        value={kind}
        onChange={onChange}
      />
    );
  if (isCorrection && !isFree) return null;
  return (
    <ChipChoice
      label={t("ledger.kind")}
      hint={t(`ledger.kindHints.${isFree ? "free" : kind}`)}
      options={optionsOf(isCorrection ? ["plus", "minus"] : ADJUSTMENTS)}
      value={kind}
      onChange={onChange}
    />
  );
}

function SeveralChildren({ form, childId }: FieldsProps): ReactElement | null {
  const t = useText();
  const options = useChildOptions();
  if (options.length < 2 && form.values.childIds[0] === childId) return null;
  return (
    <ChipMultiChoice
      label={t("ledger.children")}
      options={options}
      values={form.values.childIds}
      error={form.field("childIds").error}
      onChange={(childIds) => childIds.length > 0 && form.set({ childIds })}
    />
  );
}

function OtherChild({ form, childId }: FieldsProps): ReactElement | null {
  const t = useText();
  const options = useChildOptions();
  if (options.length < 2 && form.values.childIds[0] === childId) return null;
  return (
    <ChipChoice
      label={t("ledger.child")}
      options={options}
      value={form.values.childIds[0]}
      error={form.field("childIds").error}
      onChange={(childId) => form.set({ childIds: [childId] })}
    />
  );
}

function GoalChoice({ form, childId }: FieldsProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { goalId, amountMinor } = form.values;
  const goals = useGoals(childId).live.filter(({ savedMinor }) => savedMinor > 0);
  if (goals.length === 0 && !goalId) return null;
  const options = goals.map(({ id, name, savedMinor }) => ({
    value: id,
    label: `${name} ${format.money(savedMinor)}`,
  }));
  return (
    <ChipChoice
      {...form.field("goalId")}
      label={t("ledger.paidFrom")}
      options={[{ value: "", label: t("overview.available") }, ...options]}
      onChange={(goalId) => form.set({ goalId, amountMinor })}
    />
  );
}

/** An entry of a count's own day comes after it, unless the parent says otherwise. */
function BeforeCount({ form, childId }: FieldsProps): ReactElement | null {
  const t = useText();
  const isParent = useIsParent();
  const { kind, date, counted } = form.values;
  const isCountDay = useBalance(childId).counts?.at(-1)?.date === date;
  const canBeCounted = kind === "spend" || kind === "deposit" || kind === "cash";
  if (!counted && !(isParent && isCountDay && canBeCounted)) return null;
  return (
    <List>
      <SwitchRow
        label={t("ledger.beforeCount")}
        hint={t("ledger.beforeCountHint")}
        value={!!counted}
        onChange={(isOn) => form.set({ counted: isOn || undefined })}
      />
    </List>
  );
}
