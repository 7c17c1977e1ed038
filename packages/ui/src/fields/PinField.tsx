import { plainTyping } from "@pocket/rules";
import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { View } from "../base/elements";
import { fieldBox, FieldFrame } from "./FieldFrame.tsx";
import { type InputProps, useInput } from "./use-input.ts";

const DIGITS = 4;
// iOS sends no touches to a view that is fully transparent.
const UNSEEN = { opacity: 0.02, color: "transparent", fontSize: 16 };

/** One unseen input over a box for each digit, so that pasting and screen readers work as in any field. */
export function PinField({ onChange, ...props }: InputProps): ReactElement {
  const { frame, input, focused } = useInput({
    ...props,
    onChange: (text) => onChange(plainTyping(text).replace(/\D/g, "").slice(0, DIGITS)),
  });
  const current = Math.min(props.value.length, DIGITS - 1);
  return (
    <FieldFrame {...frame}>
      <View className="relative max-w-72 flex-row gap-3">
        {Array.from({ length: DIGITS }, (_, index) => (
          <View
            key={index}
            className={`h-15 flex-1 justify-center ${fieldBox(focused && index === current, frame.error)}`}
          >
            {index < props.value.length && <View className="h-3.5 w-3.5 rounded-full bg-ink" />}
          </View>
        ))}
        <TextInput
          secureTextEntry
          caretHidden
          inputMode="numeric"
          autoComplete="off"
          style={[StyleSheet.absoluteFill, UNSEEN]}
          {...input}
        />
      </View>
    </FieldFrame>
  );
}
