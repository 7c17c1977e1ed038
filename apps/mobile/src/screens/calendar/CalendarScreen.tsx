import { useText } from "@pocket/i18n";
import type { ReactElement } from "react";

import { Screen } from "../../shell/Screen.tsx";

export function CalendarScreen(): ReactElement {
  const t = useText();
  return <Screen title={t("calendar.title")}>{null}</Screen>;
}
