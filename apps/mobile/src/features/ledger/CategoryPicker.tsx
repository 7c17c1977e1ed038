import { useText } from "@pocket/i18n";
import { CATEGORIES, type Category } from "@pocket/rules";
import { BubblePicker } from "@pocket/ui";
import type { ReactElement } from "react";

import { LINE_ICONS } from "./looks.ts";

export function CategoryPicker(field: {
  value: Category;
  onChange: (category: Category) => void;
}): ReactElement {
  const t = useText();
  const options = CATEGORIES.map((value) => ({
    value,
    label: t(`terms.lines.${value}`),
    icon: LINE_ICONS[value],
  }));
  return <BubblePicker hideLabel label={t("ledger.category")} options={options} {...field} />;
}
