import { useChildren, useIsParent, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, DAYS_PLANNED_AHEAD, type Occurrence, plusDays, weekOf } from "@pocket/rules";
import { AddRow, Button, EmptyState, Notice, Sheet, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { FetchState } from "../../../frame/FetchState.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { DayNotes } from "../calendar/DayNotes.tsx";
import { type PlanViewProps, usePlan } from "../calendar/use-plan.ts";
import { boardRows } from "./board-rows.ts";
import { BoardGrid } from "./BoardGrid.tsx";
import { CellSheet } from "./CellSheet.tsx";
import { usePrintBoard } from "./use-print-board.ts";

// Every change redraws the board, which a hundred rows would make slow.
const ROWS_AT_FIRST = 24;

/** The family's week: chores down, days across. */
export function WeekBoard({ day, childId, onAdd }: PlanViewProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const children = useChildren();
  const chores = useRecords("chores");
  const week = weekOf(day, format.firstWeekday);
  const { days, ...fetching } = usePlan(week, childId);
  const rows = useMemo(
    () =>
      boardRows(
        days,
        chores,
        children.map(({ id }) => id),
      ),
    [days, chores, children],
  );
  const [showsAll, setShowsAll] = useState(false);
  const shownRows = useMemo(() => (showsAll ? rows : rows.slice(0, ROWS_AT_FIRST)), [rows, showsAll]);
  const [openCell, setOpenCell] = useState<Occurrence[]>();
  const [openDay, setOpenDay] = useState<Day>();
  const openPlan = days.find((plan) => plan.day === openDay);
  const print = usePrintBoard();
  const openStarters = useWhenSubscribed()(() => navigation.navigate("Starters"));
  const isUnplanned = week.until > plusDays(useToday(), DAYS_PLANNED_AHEAD);
  const isEmpty = rows.length === 0 && !isUnplanned && !fetching.isLoading && !fetching.refusal;
  const addLabel = t(isParent ? "chores.add" : "chores.propose");
  return (
    <>
      <FetchState {...fetching} />
      {isUnplanned && <Notice message={t("calendar.unplanned", { days: DAYS_PLANNED_AHEAD })} />}
      <BoardGrid
        days={days}
        rows={shownRows}
        showsWho={!childId && children.length > 1}
        onOpenCell={setOpenCell}
        onOpenDay={setOpenDay}
      />
      {shownRows.length < rows.length && (
        <Button
          variant="quiet"
          size="small"
          label={t("chores.more", { rest: rows.length - shownRows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {isEmpty && (
        <EmptyState
          icon="board"
          title={t("board.empty")}
          message={t(isParent ? "board.emptyForParent" : "board.emptyForChild")}
          action={
            isParent && children.length > 0
              ? { label: t("starters.title"), onPress: openStarters }
              : undefined
          }
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow">
          <AddRow label={addLabel} onPress={() => onAdd(day)} />
        </View>
        {rows.length > 0 && (
          <Button
            size="small"
            variant="outline"
            icon="print"
            label={t("board.print")}
            onPress={() => void print({ days, rows, childId })}
          />
        )}
      </View>
      {openCell && (
        <CellSheet ids={openCell.map(({ id }) => id)} week={week} onClose={() => setOpenCell(undefined)} />
      )}
      {openPlan && (
        <Sheet visible title={format.longDay(openPlan.day)} onClose={() => setOpenDay(undefined)}>
          <DayNotes plan={openPlan} />
          <AddRow
            label={addLabel}
            onPress={() => {
              setOpenDay(undefined);
              onAdd(openPlan.day);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
