import { useIsParent, useIsPending } from "@pocket/client";
import { isInterest, nextRunOf, type Regular } from "@pocket/rules";
import { ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { usePaydayWording } from "../payday-words.ts";
import { regularAmount, regularName } from "./regular-words.ts";

export function RegularRow({ regular }: { regular: Regular }): ReactElement {
  const { id, childId, type, times, paidCount } = regular;
  const { t, format, day } = usePaydayWording();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const progress = times && t("allowance.regular.progress", { paid: paidCount, of: times });
  return (
    <ListRow
      testID="regular"
      icon={isInterest(regular) ? "percent" : "repeat"}
      tone={type === "deposit" ? "positive" : "primary"}
      title={regularName(regular, t)}
      subtitle={[t(`allowance.${regular.frequency}`), progress].filter(Boolean).join("\n")}
      value={regularAmount(regular, t, format)}
      valueNote={day(nextRunOf(regular))}
      valueTone={type === "deposit" ? "positive" : undefined}
      pending={useIsPending("regulars", id)}
      onPress={isParent ? () => navigation.navigate("Regular", { childId, id }) : undefined}
    />
  );
}
