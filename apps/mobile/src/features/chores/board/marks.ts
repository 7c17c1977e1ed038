import { useChildren } from "@pocket/client";
import type { Translate } from "@pocket/i18n";
import { isFinished, isMoved, type Occurrence } from "@pocket/rules";
import { textColorOn } from "@pocket/theme";
import type { StatusTagProps } from "@pocket/ui";
import { useMemo } from "react";

import { statusTag } from "../looks.ts";
import { initialsOf } from "./board-rows.ts";

/** A child as the board shows them. */
export interface Badge {
  name: string;
  initials: string;
  paint: { backgroundColor: string; color: string };
}

export type Badges = ReadonlyMap<string | undefined, Badge>;

export function useBadges(): Badges {
  const children = useChildren();
  return useMemo(() => {
    const initials = initialsOf(children.map(({ displayName }) => displayName));
    return new Map(
      children.map(({ id, displayName: name, color }, at) => [
        id,
        {
          name,
          initials: initials[at] ?? "",
          paint: { backgroundColor: color, color: textColorOn(color) },
        },
      ]),
    );
  }, [children]);
}

/** One thing in a cell: whose it is, and how it stands. */
export interface Mark extends StatusTagProps {
  badge?: Badge;
  isMoved?: boolean;
  /** Nothing is left for the child to do, so it steps back. */
  isSettled?: boolean;
}

export function markOf(occurrence: Occurrence, badges: Badges, t: Translate): Mark {
  const { childId, status } = occurrence;
  const tag: StatusTagProps =
    !childId && status === "open"
      ? { icon: "grab", tone: "primary", label: t("chores.grabs") }
      : statusTag(occurrence, t);
  return {
    ...tag,
    badge: badges.get(childId),
    isMoved: isMoved(occurrence),
    isSettled: isFinished(occurrence) || status === "skipped",
  };
}

/** Whether the marks say the same of every child, so that one mark can stand for them. */
export function isSameForAll(marks: readonly Mark[], badges: Badges): boolean {
  const alike = marks.filter((mark) => mark.badge && mark.icon === marks[0]?.icon && !mark.isMoved);
  return (
    marks.length > 1 &&
    marks.length === badges.size &&
    new Set(alike.map(({ badge }) => badge)).size === badges.size
  );
}

export function spokenMark(mark: Mark, t: Translate): string {
  return [mark.badge?.name, mark.label, mark.isMoved && t("board.moved")].filter(Boolean).join(", ");
}
