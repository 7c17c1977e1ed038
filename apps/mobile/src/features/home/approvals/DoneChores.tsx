import { useToday } from "@pocket/client";
import { useFormat } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";
import { Checkbox, List, ListRow } from "@pocket/ui";
import { memo, type ReactElement } from "react";

import { useFirstFew } from "../../chores/index.ts";

const SHOWN_AT_FIRST = 14;

interface Handlers {
  onChoose: (id: string, isChosen: boolean) => void;
  onOpen: (occurrence: Occurrence) => void;
}

/** One child's done chores, each with a box that says whether it is approved with the others. */
export function DoneChores({
  done,
  leftOut,
  ...handlers
}: Handlers & { done: Occurrence[]; leftOut: string[] }): ReactElement {
  const [shown, more] = useFirstFew(done, SHOWN_AT_FIRST);
  return (
    <List>
      {shown.map((each) => (
        <DoneChore key={each.id} occurrence={each} isChosen={!leftOut.includes(each.id)} {...handlers} />
      ))}
      {more}
    </List>
  );
}

const DoneChore = memo(function DoneChore({
  occurrence,
  isChosen,
  onChoose,
  onOpen,
}: Handlers & { occurrence: Occurrence; isChosen: boolean }) {
  const format = useFormat();
  const { id, title, date, rewardMinor } = occurrence;
  const day = format.relativeDay(date, useToday());
  return (
    <ListRow
      chevron
      title={title}
      subtitle={day}
      value={rewardMinor > 0 ? format.money(rewardMinor) : undefined}
      valueTone="positive"
      leading={
        <Checkbox
          hideLabel
          label={`${title}, ${day}`}
          value={isChosen}
          onChange={(chosen) => onChoose(id, chosen)}
        />
      }
      onPress={() => onOpen(occurrence)}
    />
  );
});
