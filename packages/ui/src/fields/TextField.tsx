import { colors, fonts } from "@pocket/theme";
import { type ReactElement, useState } from "react";
import { TextInput } from "react-native";

import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { IconAction } from "../controls/IconButtons.tsx";
import { fieldBox, FieldFrame } from "./FieldFrame.tsx";
import { type InputProps, useInput } from "./use-input.ts";

const TYPED = { fontFamily: fonts.regular, fontSize: 16, color: colors.ink };
const LOCKED = { backgroundColor: colors.track };

export interface TextFieldProps extends InputProps {
  password?: boolean;
  icon?: IconName;
  suffix?: string;
}

export function TextField({ password, icon, suffix, ...props }: TextFieldProps): ReactElement {
  const labels = useLabels();
  const [revealed, setRevealed] = useState(false);
  const { frame, input, focused } = useInput(props);
  return (
    <FieldFrame {...frame}>
      <View className={fieldBox(focused, frame.error)} style={props.readOnly ? LOCKED : undefined}>
        {icon && (
          <View className="-mr-2 pl-3.5">
            <Icon name={icon} color={colors.muted} />
          </View>
        )}
        <TextInput
          className={`min-w-0 flex-1 self-stretch px-4 py-3 ${props.multiline ? "min-h-24" : ""}`}
          style={TYPED}
          textAlignVertical={props.multiline ? "top" : "center"}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false })}
          {...input}
        />
        {!!suffix && (
          <Text variant="label" tone="muted" className="pr-4">
            {suffix}
          </Text>
        )}
        {password && (
          <IconAction
            bare
            icon={revealed ? "hide" : "show"}
            label={revealed ? labels.hidePassword : labels.showPassword}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
