import { dayOrderOf, placementsAfterMove } from "./day-order.ts";

const CHORES = [
  { id: "1", title: "Bed", partOfDay: "morning" },
  { id: "2", title: "Bed", partOfDay: "morning" },
  { id: "3", title: "Dress", partOfDay: "morning" },
  { id: "4", title: "Teeth", partOfDay: "evening", position: 7 },
  { id: "5", title: "Room" },
];

function afterMoves(...moves) {
  let chores = CHORES;
  for (const [title, by] of moves) {
    const order = dayOrderOf(chores);
    const step = Object.values(order)
      .flat()
      .find((each) => each.title === title);
    const placements = placementsAfterMove(order, step, by);
    chores = chores.map((chore) => ({ ...chore, ...placements.find(({ id }) => id === chore.id) }));
  }
  return Object.values(dayOrderOf(chores))
    .map((steps) => steps.map(({ title, chores }) => title + chores.length).join(" "))
    .join(" | ");
}

test("a step changes places with its neighbour, for every child who has it", () => {
  expect(afterMoves(["Bed", 1])).toBe("Dress1 Bed2 |  | Teeth1 | Room1");
  expect(afterMoves(["Bed", 1], ["Bed", -1])).toBe(afterMoves());
});

test("past the end of its part of the day it enters the next, at the near end", () => {
  expect(afterMoves(["Dress", 1])).toBe("Bed2 | Dress1 | Teeth1 | Room1");
  expect(afterMoves(["Room", -1])).toBe("Bed2 Dress1 |  | Teeth1 Room1 | ");
  expect(afterMoves(["Teeth", 1])).toBe("Bed2 Dress1 |  |  | Teeth1 Room1");
});

test("the day's first and last go no further", () => {
  expect(afterMoves(["Bed", -1], ["Room", 1])).toBe(afterMoves());
});
