import { useIsPending, useNameOf, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Absence, comingStretch, type Day, groupedBy } from "@pocket/rules";
import { AddRow, List, ListRow, Text } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { awayWords } from "../day-words.ts";
import { AwaySheet } from "./AwaySheet.tsx";

type Trip = [Absence, ...Absence[]];

/** Children who are away on the same days are one trip. Those that repeat come first, and then the latest. */
function tripsOf(absences: Iterable<Absence>, today: Day): Trip[] {
  const standing = [...absences].filter(({ endDate = today }) => endDate >= today);
  const trips = groupedBy(standing, ({ from, until, everyWeeks = 0, endDate }) =>
    [everyWeeks, from, until, endDate].join(),
  );
  return [...trips].sort(([a], [b]) => (a < b ? 1 : -1)).map(([, trip]) => trip);
}

export function AwayScreen(): ReactElement {
  const t = useText();
  const whenSubscribed = useWhenSubscribed();
  const trips = tripsOf(useRecords("absences").values(), useToday());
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
      {edited && <AwaySheet opened={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

function TripRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const today = useToday();
  const [days] = trip;
  const names = [...new Set(trip.map(({ childId }) => childId))].map(nameOf).sort();
  const next = days.everyWeeks && t("away.next", { days: format.range(comingStretch(days, today)) });
  const rhythm = awayWords(days, t, format);
  return (
    <ListRow
      chevron
      icon={days.everyWeeks ? "homes" : "away"}
      title={days.endDate ? t("chores.untilDay", { rhythm, day: format.day(days.endDate) }) : rhythm}
      subtitle={[names.join(", "), next].filter(Boolean).join("\n")}
      pending={useIsPending("absences", days.id)}
      onPress={onPress}
    />
  );
}
