import { colors } from "@pocket/theme";
import type { ReactElement } from "react";

import { Icon, Text } from "../base/elements";
import { ChipFace, chipFrame } from "../controls/Chips.tsx";
import type { DayPickerProps } from "./day-picker-props.ts";
import { DayPicker } from "./DayPicker";
import { fieldBox, FieldFrame, type FieldText } from "./FieldFrame.tsx";

type DayProps = Omit<DayPickerProps, "className" | "children">;

/** Shows `text`, the day as the member reads it, and opens the platform's calendar. */
export function DateField({ hideLabel, hint, error, ...day }: DayProps & FieldText): ReactElement {
  return (
    <FieldFrame label={day.label} hideLabel={hideLabel} hint={hint} error={error}>
      <DayPicker {...day} className={`gap-2 px-4 py-3 ${fieldBox(false, error)}`}>
        <Text tone={day.value ? "ink" : "muted"} className="flex-1">
          {day.text}
        </Text>
        <Icon name="calendar" color={colors.primary} />
      </DayPicker>
    </FieldFrame>
  );
}

export function DateChip({ selected, ...day }: DayProps & { selected?: boolean }): ReactElement {
  const face = { label: day.text, icon: "calendar", selected } as const;
  return (
    <DayPicker {...day} className={chipFrame(face)}>
      <ChipFace {...face} />
    </DayPicker>
  );
}
