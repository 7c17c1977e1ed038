import { colors, fonts } from "@pocket/theme";
import type { ReactElement } from "react";
import { TextInput } from "react-native";

import { Text, View } from "../base/elements";
import { FieldFrame } from "./FieldFrame.tsx";
import { TextField } from "./TextField.tsx";
import { type InputProps, useInput } from "./use-input.ts";

const KEYPAD = { inputMode: "decimal", autoComplete: "off", autoCorrect: false, placeholder: "0" } as const;
const BIG = { fontFamily: fonts.bold, fontSize: 40, color: colors.ink, textAlign: "center" } as const;

export interface AmountFieldProps extends InputProps {
  /** The currency's sign or code. */
  currency: string;
  big?: boolean;
}

/** Holds the amount as it is typed. */
export function AmountField({ big, currency, ...props }: AmountFieldProps): ReactElement {
  return big ? (
    <BigAmount currency={currency} {...KEYPAD} {...props} />
  ) : (
    <TextField suffix={currency} {...KEYPAD} {...props} />
  );
}

function BigAmount({ currency, ...props }: AmountFieldProps): ReactElement {
  const { frame, input, focused } = useInput(props);
  const underline = frame.error ? "border-danger" : focused ? "border-primary" : "border-line";
  return (
    <FieldFrame center {...frame}>
      <View className="items-center gap-1">
        <TextInput
          className={`w-60 max-w-full border-b-2 py-1 ${underline}`}
          style={BIG}
          maxFontSizeMultiplier={1.2}
          {...input}
        />
        <Text variant="label" tone="muted">
          {currency}
        </Text>
      </View>
    </FieldFrame>
  );
}
