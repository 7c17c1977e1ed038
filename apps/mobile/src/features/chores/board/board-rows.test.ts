import { boardRows, initialsOf } from "./board-rows.ts";

const day = (choreId, childId, more?) => ({ choreId, childId, title: choreId, rewardMinor: 0, ...more });

test("rows run from morning to evening, and children who each have a chore share its row", () => {
  const chores = new Map([
    ["teeth", { title: "Teeth", partOfDay: "evening" }],
    ["bed of Ben", { title: "Bed", partOfDay: "morning", position: 1 }],
    ["bed of Ava", { title: "bed", partOfDay: "morning", position: 1 }],
    ["dress", { title: "Get dressed", partOfDay: "morning", position: 0 }],
  ]);
  const monday = [
    day("ended", "ava"),
    day("teeth", "ava"),
    day("bed of Ben", "ben"),
    day("bed of Ava", "ava"),
  ];
  const rows = boardRows([{ occurrences: monday }, { occurrences: [day("dress", "ben")] }], chores, [
    "ava",
    "ben",
  ]);
  expect(
    rows.map(({ title, cells }) => [title, ...cells.map((cell) => cell.map(({ childId }) => childId))]),
  ).toEqual([
    ["Get dressed", [], ["ben"]],
    ["bed", ["ava", "ben"], []],
    ["Teeth", ["ava"], []],
    ["ended", ["ava"], []],
  ]);
});

test("a renamed chore keeps one row, which names no reward while its days differ in it", () => {
  const days = [100, 200, 100].map((rewardMinor) => ({
    occurrences: [day("dishes", "ava", { title: `At ${rewardMinor}`, rewardMinor })],
  }));
  const rows = boardRows(days, new Map([["dishes", { title: "Wash up" }]]), ["ava"]);
  expect(rows).toMatchObject([{ title: "Wash up", rewardMinor: undefined }]);
});

test("children whose names begin alike get a second letter that tells them apart", () => {
  expect(initialsOf(["Ava", "ben", "Åse"])).toEqual(["A", "B", "Å"]);
  expect(initialsOf(["Mia", "Mila", "Ben"])).toEqual(["Ma", "Ml", "B"]);
  expect(initialsOf(["Jo", "Jonas"])).toEqual(["Jo", "Jn"]);
});
