import { useIsPending, useNameOf, useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Absence } from "@pocket/rules";
import { AddRow, List, ListRow, Text } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { AwaySheet } from "./AwaySheet.tsx";

type Trip = [Absence, ...Absence[]];

/** Children who are away on the same days are one trip. The latest comes first. */
function tripsOf(absences: Iterable<Absence>): Trip[] {
  const trips = new Map<string, Trip>();
  for (const absence of absences) {
    const days = absence.from + absence.until;
    if (!trips.get(days)?.push(absence)) trips.set(days, [absence]);
  }
  return [...trips.values()].sort(([a], [b]) => b.from.localeCompare(a.from));
}

export function AwayScreen(): ReactElement {
  const t = useText();
  const whenSubscribed = useWhenSubscribed();
  const trips = tripsOf(useRecords("absences").values());
  const [edited, setEdited] = useState<Absence[]>();
  return (
    <Screen title={t("away.title")}>
      <Text tone="muted">{t("away.explained")}</Text>
      {trips.length > 0 && (
        <List>
          {trips.map((trip) => (
            <TripRow key={trip[0].id} trip={trip} onPress={whenSubscribed(() => setEdited(trip))} />
          ))}
        </List>
      )}
      <AddRow label={t("away.add")} onPress={whenSubscribed(() => setEdited([]))} />
      {edited && <AwaySheet trip={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

function TripRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  const nameOf = useNameOf();
  const names = trip.map(({ childId }) => nameOf(childId)).sort();
  return (
    <ListRow
      chevron
      icon="away"
      title={useFormat().range(trip[0])}
      subtitle={names.join(", ")}
      pending={useIsPending("absences", trip[0].id)}
      onPress={onPress}
    />
  );
}
