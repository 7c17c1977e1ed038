import { dayOfLocalDate, localDateOfDay } from "@pocket/rules";
import { colors } from "@pocket/theme";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { useLabels } from "../base/labels.ts";
import { Touchable } from "../base/Touchable.tsx";
import { Button } from "../controls/Button.tsx";
import { Sheet } from "../layout/Sheet.tsx";
import type { DayPickerProps } from "./day-picker-props.ts";

export function DayPicker({ label, text, value, min, max, onChange, ...face }: DayPickerProps): ReactElement {
  const labels = useLabels();
  const [open, setOpen] = useState(false);
  const first = value || min || max;
  const shown = first ? localDateOfDay(first) : new Date();

  function pick(date: Date): void {
    setOpen(false);
    onChange(dayOfLocalDate(date));
  }

  const picker = {
    mode: "date",
    value: shown,
    minimumDate: min ? localDateOfDay(min) : undefined,
    maximumDate: max ? localDateOfDay(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => pick(date),
  } as const;
  const name = `${label}, ${text}`;

  if (Platform.OS === "android")
    return <Touchable label={name} onPress={() => DateTimePickerAndroid.open(picker)} {...face} />;
  // iOS reports no tap on the day that is already marked, so a button accepts that one.
  return (
    <>
      <Touchable label={name} onPress={() => setOpen(true)} {...face} />
      <Sheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={<Button label={labels.done} onPress={() => pick(shown)} />}
      >
        <DateTimePicker {...picker} display="inline" themeVariant="light" accentColor={colors.primary} />
      </Sheet>
    </>
  );
}
