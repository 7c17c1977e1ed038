import { colors } from "@pocket/theme";
import { useId, useState } from "react";
import type { TextInputProps } from "react-native";

import type { FieldText } from "./FieldFrame.tsx";

export interface InputProps
  extends FieldText, Omit<TextInputProps, "onChange" | "onChangeText" | "onBlur" | "onFocus" | "style"> {
  value: string;
  onChange: (text: string) => void;
}

interface InputParts {
  frame: FieldText & { noteId: string };
  input: TextInputProps;
  focused: boolean;
}

/** Splits a field's props between its frame and its TextInput, and ties the two together. */
export function useInput({ label, hideLabel, hint, error, onChange, ...rest }: InputProps): InputParts {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const input = {
    "aria-label": label,
    "aria-invalid": !!error,
    "aria-describedby": error || hint ? noteId : undefined,
    accessibilityHint: error ?? hint,
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
    onChangeText: onChange,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    ...rest,
  };
  return { frame: { label, hideLabel, hint, error, noteId }, input, focused };
}
