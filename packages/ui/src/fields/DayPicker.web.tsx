import { type CSSProperties, type ReactElement, useState } from "react";

import { View } from "../base/elements";
import type { DayPickerProps } from "./day-picker-props.ts";

const COVER: CSSProperties = {
  position: "absolute",
  inset: -2,
  width: "calc(100% + 4px)",
  height: "calc(100% + 4px)",
  opacity: 0,
  cursor: "pointer",
};

/** The browser's own date input, unseen, over the face that shows the day in the member's language. */
export function DayPicker({
  label,
  value,
  min,
  max,
  onChange,
  testID,
  className,
  children,
}: DayPickerProps): ReactElement {
  // Typing passes through half-written years, which the form must not get. Any whole day is the form's to judge.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View
      className={`${className} relative focus-within:outline focus-within:outline-2 focus-within:outline-offset-2 focus-within:outline-ink`}
    >
      {children}
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        value={draft ?? value ?? ""}
        min={min ?? "2000-01-01"}
        max={max ?? "2099-12-31"}
        style={COVER}
        onClick={(event) => event.currentTarget.showPicker()}
        onBlur={() => setDraft(null)}
        onChange={({ target }) => {
          const usable = target.value.startsWith("20");
          setDraft(usable ? null : target.value);
          if (usable) onChange(target.value);
        }}
      />
    </View>
  );
}
