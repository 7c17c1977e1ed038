import {
  inPlanOrder,
  useMe,
  useOccurrencesByDay,
  useRecords,
  useSession,
  useToday,
  useUndecided,
} from "@pocket/client";
import { feelSuccess } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import {
  asShown,
  availableActions,
  childsList,
  isAway,
  isFinished,
  type Occurrence,
  plusDays,
} from "@pocket/rules";
import { celebrate } from "@pocket/ui";
import type { ReactElement } from "react";

import { useReport } from "../../../frame/refusals.tsx";
import { statusTag } from "../looks.ts";
import { worthWords } from "../worth-words.ts";
import { DayProgress } from "./DayProgress.tsx";
import { FoldedChores } from "./FoldedChores.tsx";
import { byRoutine, DAY_PARTS, PART_LOOKS, routineOf } from "./routine.ts";
import { TileGroup } from "./TileGroup.tsx";

// A parent may reject a chore long after its day, and the child must still see why.
const DAYS_LOOKED_BACK = 28;

const paidFirst = (a: Occurrence, b: Occurrence): number =>
  b.rewardMinor - a.rewardMinor || inPlanOrder(a, b);

/** A child's today from morning to evening, what is on offer, and what is left from earlier days. */
export function ChildsDay(): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const session = useSession();
  const today = useToday();
  const me = useMe();
  const chores = useRecords("chores");
  const absences = useRecords("absences");
  const { byDay } = useOccurrencesByDay({
    from: plusDays(today, -DAYS_LOOKED_BACK),
    until: plusDays(today, 1),
  });
  const near = childsList([...byDay.values()].flat(), me.id, today);
  const own = near.filter(({ childId }) => childId);
  const todays = own.filter(({ date }) => date === today).sort(byRoutine(chores));
  const due = todays.filter(({ status }) => status !== "skipped");
  const left = due.filter((each) => !isFinished(each));
  const earlier = own.filter(
    (each) => each.date < today && availableActions(each, me, today).includes("done"),
  );
  const sentBack = earlier.find(({ status }) => status === "rejected");
  const awaiting = useUndecided().done.filter(({ date }) => date !== today);
  // What was claimed for tomorrow stays among the offers, so that the tap has something to show.
  const offers = near.filter(({ childId, date, upForGrabs }) => !childId || (upForGrabs && date > today));

  const finish = async (occurrences: Occurrence[]): Promise<void> => {
    if (!(await report(session.queueAll("markDone", occurrences.map(asShown))))) return;
    feelSuccess();
    if (left.every((each) => occurrences.includes(each))) celebrate();
  };
  return (
    <>
      <DayProgress
        count={due.length}
        finished={due.length - left.length}
        isAway={isAway([...absences.values()], me.id, today)}
      />
      {DAY_PARTS.map((part) => (
        <TileGroup
          key={part}
          title={t(`board.parts.${part}`)}
          {...PART_LOOKS[part]}
          occurrences={todays.filter((each) => (routineOf(each, chores).partOfDay ?? "anyTime") === part)}
          onFinish={finish}
        />
      ))}
      <TileGroup
        title={t("chores.grabs")}
        icon="grab"
        tone="primary"
        occurrences={offers.sort(byRoutine(chores))}
        onFinish={finish}
      />
      <FoldedChores
        icon="history"
        title={t("board.earlier", { count: earlier.length })}
        subtitle={worthWords(earlier, format)}
        status={sentBack && statusTag(sentBack, t)}
        occurrences={earlier}
        order={paidFirst}
      />
      <FoldedChores
        icon="waiting"
        tone="warning"
        title={t("board.awaiting", { count: awaiting.length })}
        subtitle={worthWords(awaiting, format)}
        occurrences={awaiting}
        order={inPlanOrder}
      />
    </>
  );
}
