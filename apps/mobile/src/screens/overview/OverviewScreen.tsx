import { useText } from "@pocket/i18n";
import type { ReactElement } from "react";

import { Screen } from "../../shell/Screen.tsx";

export function OverviewScreen(): ReactElement {
  const t = useText();
  return <Screen title={t("overview.title")}>{null}</Screen>;
}
