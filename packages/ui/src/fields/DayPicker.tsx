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
  // While the sheet is open, the day that it marks.
  const [marked, setMarked] = useState<Date>();
  const first = value || min || max;
  const shown = first ? localDateOfDay(first) : new Date();

  function pick(date: Date): void {
    setMarked(undefined);
    onChange(dayOfLocalDate(date));
  }

  const picker = {
    mode: "date",
    value: marked ?? shown,
    minimumDate: min ? localDateOfDay(min) : undefined,
    maximumDate: max ? localDateOfDay(max) : undefined,
  } as const;
  const name = `${label}, ${text}`;

  if (Platform.OS === "android")
    return (
      <Touchable
        label={name}
        onPress={() => DateTimePickerAndroid.open({ ...picker, onValueChange: (_event, date) => pick(date) })}
        {...face}
      />
    );
  // iOS reports every turn of the month and year wheels as a choice, so only the button accepts one.
  return (
    <>
      <Touchable label={name} onPress={() => setMarked(shown)} {...face} />
      <Sheet
        visible={!!marked}
        title={label}
        onClose={() => setMarked(undefined)}
        footer={<Button label={labels.done} onPress={() => pick(picker.value)} />}
      >
        <DateTimePicker
          {...picker}
          onValueChange={(_event, date) => setMarked(date)}
          display="inline"
          themeVariant="light"
          accentColor={colors.primary}
        />
      </Sheet>
    </>
  );
}
