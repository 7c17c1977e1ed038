import { useText } from "@pocket/i18n";
import { Chip, TextField, View } from "@pocket/ui";
import type { ReactElement } from "react";

const USUAL = ["EUR", "DKK", "CHF", "GBP", "USD"];

/** Any ISO code can be typed, and the usual ones take a tap. */
export function CurrencyField({
  isFixed,
  ...field
}: {
  value: string;
  onChange: (code: string) => void;
  error?: string;
  isFixed?: boolean;
}): ReactElement {
  const t = useText();
  return (
    <View className="gap-2">
      <TextField
        label={t("account.currency")}
        hint={t(isFixed ? "errors.currency_fixed" : "account.currencyHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={isFixed}
        {...field}
      />
      {!isFixed && (
        <View className="flex-row flex-wrap gap-2">
          {USUAL.map((code) => (
            <Chip
              key={code}
              label={code}
              selected={code === field.value.trim().toUpperCase()}
              onPress={() => field.onChange(code)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
