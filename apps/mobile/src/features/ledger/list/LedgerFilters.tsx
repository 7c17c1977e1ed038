import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  CATEGORIES,
  type Category,
  ENTRY_TYPES,
  type EntryType,
  type LedgerFilter,
  LIMITS,
  monthOf,
} from "@pocket/rules";
import {
  Button,
  Chip,
  ChipChoice,
  type ChipOption,
  IconAction,
  List,
  Sheet,
  SwitchRow,
  TextField,
  View,
} from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { MonthStepper } from "../../../frame/MonthStepper.tsx";

const ANY = "any";

export function LedgerFilters({
  filter,
  onChange,
}: {
  filter: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const [isOpen, setOpen] = useState(false);
  const { search = "", type, category, line, month } = filter;
  const change = (changed: LedgerFilter): void => onChange({ ...filter, ...changed });
  const chosen = Object.entries({
    type: type && t(`terms.lines.${type}`),
    category: category && t(`terms.lines.${category}`),
    line: line && t(`terms.lines.${line}`),
    month: month && format.month(month),
  }).filter(([, label]) => label);
  const options = <Value extends EntryType | Category>(
    values: readonly Value[],
  ): ChipOption<Value | typeof ANY>[] => [
    { value: ANY, label: t("common.all") },
    ...values.map((value) => ({ value, label: t(`terms.lines.${value as EntryType | Category}`) })),
  ];
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextField
            hideLabel
            icon="search"
            label={t("ledger.search")}
            placeholder={t("ledger.search")}
            maxLength={LIMITS.noteLength}
            value={search}
            onChange={(search) => change({ search })}
          />
        </View>
        <IconAction
          icon="filter"
          label={t("ledger.filter")}
          count={chosen.length}
          onPress={() => setOpen(true)}
        />
      </View>
      {chosen.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map(([name, label = ""]) => (
            <Chip
              key={name}
              selected
              icon="close"
              label={label}
              spokenLabel={t("ledger.removeFilter", { label })}
              onPress={() => change({ [name]: undefined })}
            />
          ))}
        </View>
      )}
      {isOpen && (
        <Sheet
          visible
          title={t("ledger.filter")}
          onClose={() => setOpen(false)}
          footer={<Button label={t("ledger.showEntries")} onPress={() => setOpen(false)} />}
        >
          <ChipChoice
            label={t("ledger.columns.kind")}
            options={options(ENTRY_TYPES)}
            value={type ?? ANY}
            onChange={(value) =>
              change({
                type: value === ANY ? undefined : value,
                line: undefined,
                category: value === "spend" ? category : undefined,
              })
            }
          />
          <ChipChoice
            label={t("ledger.category")}
            options={options(CATEGORIES)}
            value={category ?? ANY}
            onChange={(value) =>
              change({
                line: undefined,
                category: value === ANY ? undefined : value,
                type: value === ANY ? type : undefined,
              })
            }
          />
          <List>
            <SwitchRow
              label={t("ledger.oneMonth")}
              value={!!month}
              onChange={(isOn) => change({ month: isOn ? thisMonth : undefined })}
            />
          </List>
          {month && <MonthStepper month={month} last={thisMonth} onChange={(month) => change({ month })} />}
        </Sheet>
      )}
    </View>
  );
}
