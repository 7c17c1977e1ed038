import type { Chore, CommandInput, Day, Member, PartOfDay } from "@pocket/rules";

import type { PictureName } from "../../../frame/pictures/pictures.ts";

export const STARTER_AGES = [3, 6, 9, 12] as const;

interface Idea {
  fromAge: (typeof STARTER_AGES)[number];
  picture: PictureName;
  partOfDay?: PartOfDay;
  /** Daily without them. */
  weekdays?: number[];
  /** Every child does their own, unchecked. The others are for the household, by turns, and a parent checks them. */
  isOwn?: boolean;
}

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** In the order in which a day meets them. */
const IDEAS = {
  bed: { fromAge: 6, picture: "bed", partOfDay: "morning", isOwn: true },
  dress: { fromAge: 3, picture: "clothes", partOfDay: "morning", isOwn: true },
  pet: { fromAge: 3, picture: "pet", partOfDay: "morning" },
  lunch: { fromAge: 9, picture: "lunch", partOfDay: "morning", weekdays: SCHOOL_DAYS, isOwn: true },
  shoes: { fromAge: 3, picture: "shoes", partOfDay: "afternoon", isOwn: true },
  homework: { fromAge: 6, picture: "homework", partOfDay: "afternoon", weekdays: SCHOOL_DAYS, isOwn: true },
  dishwasher: { fromAge: 6, picture: "dishwasher", partOfDay: "afternoon" },
  dog: { fromAge: 9, picture: "dog", partOfDay: "afternoon" },
  cook: { fromAge: 12, picture: "cook", partOfDay: "evening", weekdays: [3] },
  table: { fromAge: 3, picture: "table", partOfDay: "evening" },
  dishes: { fromAge: 9, picture: "dishes", partOfDay: "evening" },
  rubbish: { fromAge: 9, picture: "rubbish", partOfDay: "evening", weekdays: [1, 4] },
  toys: { fromAge: 3, picture: "toys", partOfDay: "evening", isOwn: true },
  schoolbag: {
    fromAge: 6,
    picture: "schoolbag",
    partOfDay: "evening",
    weekdays: [7, 1, 2, 3, 4],
    isOwn: true,
  },
  teeth: { fromAge: 3, picture: "teeth", partOfDay: "evening", isOwn: true },
  reading: { fromAge: 6, picture: "book", partOfDay: "evening", isOwn: true },
  room: { fromAge: 6, picture: "chore", weekdays: [6], isOwn: true },
  plants: { fromAge: 6, picture: "plant", weekdays: [7] },
  vacuum: { fromAge: 9, picture: "vacuum", weekdays: [6] },
  laundry: { fromAge: 9, picture: "laundry", weekdays: [7] },
  bathroom: { fromAge: 12, picture: "clean", weekdays: [6] },
  shopping: { fromAge: 12, picture: "shopping", weekdays: [5] },
  lawn: { fromAge: 12, picture: "lawn", weekdays: [6] },
} satisfies Record<string, Idea>;

export interface Starter extends Idea {
  name: keyof typeof IDEAS;
  position: number;
}

export const STARTERS: Starter[] = Object.entries(IDEAS).map(([name, idea], position) => ({
  ...idea,
  name: name as Starter["name"],
  position,
}));

/**
 * Who of the chosen children would get a starter: those who are old enough, or all if none is, since the parent has
 * then asked for it knowingly. Whoever has a chore of that name already does not get another.
 */
export function takersOf(
  starter: Starter,
  title: string,
  chosen: readonly Member[],
  planned: readonly Chore[],
  today: Day,
): Member[] {
  const year = Number(today.slice(0, 4));
  const oldEnough = chosen.filter(({ birthYear }) => !birthYear || year - birthYear >= starter.fromAge);
  const namesakes = planned.filter(
    (chore) => chore.active && chore.title.toLowerCase() === title.toLowerCase(),
  );
  if (!starter.isOwn && namesakes.length > 0) return [];
  return (oldEnough.length > 0 ? oldEnough : chosen).filter(
    ({ id }) => !namesakes.some(({ childIds }) => childIds.includes(id)),
  );
}

type NewChore = Omit<CommandInput<"addChore">, "id">;

export interface PickedStarter {
  starter: Starter;
  title: string;
  takers: Member[];
}

/** The chores that picked starters make. Each shared one begins with the next child, so that nobody has them all on one day. */
export function choresFrom(picks: readonly PickedStarter[], today: Day, weekStartsOn: number): NewChore[] {
  let shared = 0;
  return picks.flatMap(
    ({ starter: { picture, partOfDay, position, weekdays, isOwn }, title, takers }): NewChore[] => {
      const childIds = takers.map(({ id }) => id);
      const terms = {
        title,
        picture,
        partOfDay,
        position,
        weekdays,
        weekStartsOn,
        repeat: weekdays ? ("weekly" as const) : ("daily" as const),
        dueDate: today,
        rewardMinor: 0,
        needsApproval: !isOwn,
      };
      if (isOwn || childIds.length < 2) return childIds.map((childId) => ({ ...terms, childId }));
      const first = shared++ % childIds.length;
      return [
        {
          ...terms,
          assignment: "turns",
          childIds: [...childIds.slice(first), ...childIds.slice(0, first)],
        },
      ];
    },
  );
}
