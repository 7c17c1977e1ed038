import { useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Day, Occurrence } from "@pocket/rules";
import { colors } from "@pocket/theme";
import { Button, Checkbox, Icon, IconBubble, List, Text, Touchable, View } from "@pocket/ui";
import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { byRoutine, routineOf, useApprove, useFirstFew } from "../../chores/index.ts";

const SHOWN_AT_FIRST = 14;
const ROOM_FOR_A_PICTURE = 360;

interface Handlers {
  onChoose: (id: string, isChosen: boolean) => void;
  onOpen: (occurrence: Occurrence) => void;
}

interface DoneChoresProps extends Handlers {
  name: string;
  done: Occurrence[];
  leftOut: string[];
}

/** One child's done chores, day by day, each with a box that says whether it is approved with the others. */
export function DoneChores({ name, done, leftOut, ...handlers }: DoneChoresProps): ReactElement {
  const [shown, more] = useFirstFew(done, SHOWN_AT_FIRST, byRoutine(useRecords("chores")));
  const isChosen = ({ id }: Occurrence): boolean => !leftOut.includes(id);
  return (
    <List>
      {[...new Set(shown.map(({ date }) => date))].map((day) => (
        <View key={day} testID="done-day" className="pb-1">
          <DayHeading
            day={day}
            name={name}
            unpaid={done.filter((each) => each.date === day && each.rewardMinor === 0 && isChosen(each))}
          />
          {shown
            .filter(({ date }) => date === day)
            .map((each) => (
              <DoneChore key={each.id} occurrence={each} isChosen={isChosen(each)} {...handlers} />
            ))}
        </View>
      ))}
      {more}
    </List>
  );
}

function DayHeading({ day, name, unpaid }: { day: Day; name: string; unpaid: Occurrence[] }): ReactElement {
  const t = useText();
  const approve = useApprove();
  const title = useFormat().relativeDay(day, useToday());
  const label = t("approvals.approveUnpaid", { count: unpaid.length });
  return (
    <View className="min-h-9 flex-row flex-wrap items-center justify-between pl-4 pr-1">
      <Text role="heading" aria-level={3} variant="overline" tone="muted" className="max-w-full py-2">
        {title}
      </Text>
      {unpaid.length > 0 && (
        <Button
          size="small"
          variant="quiet"
          icon="checkAll"
          label={label}
          spokenLabel={`${label}: ${name}, ${title}`}
          onPress={() => void approve(unpaid)}
        />
      )}
    </View>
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
  const { picture } = routineOf(occurrence, useRecords("chores"));
  const { width, fontScale } = useWindowDimensions();
  const day = format.relativeDay(date, useToday());
  const amount = rewardMinor > 0 && format.money(rewardMinor);
  return (
    <View className="flex-row items-center pl-2">
      <Checkbox
        hideLabel
        label={`${title}, ${day}`}
        value={isChosen}
        onChange={(chosen) => onChoose(id, chosen)}
      />
      <Touchable
        label={[title, amount, day].filter(Boolean).join(", ")}
        onPress={() => onOpen(occurrence)}
        className="flex-1 flex-row items-center gap-2.5 rounded-card py-1 pl-1 pr-3"
      >
        {width >= ROOM_FOR_A_PICTURE * fontScale && (
          <IconBubble icon={picture.icon} tone={picture.tone} size={32} />
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
          <Text variant={amount ? "strong" : "body"} className="shrink grow basis-24">
            {title}
          </Text>
          {amount && (
            <Text variant="strong" tone="positive">
              {amount}
            </Text>
          )}
        </View>
        <Icon name="next" size={20} color={colors.muted} />
      </Touchable>
    </View>
  );
});
