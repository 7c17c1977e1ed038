import { pictureOf } from "./pictures.ts";

const guessed = (title: string) => pictureOf("chore", title).name;

test("a title in any of the three languages finds its picture", () => {
  expect(["Brush your teeth", "Zähne putzen", "Børst tænder"].map(guessed)).toEqual(Array(3).fill("teeth"));
  expect(["Fold the laundry", "Wäsche falten", "Læg tøj sammen"].map(guessed)).toEqual(
    Array(3).fill("laundry"),
  );
  expect(["Vacuum the carpet", "Ryd legetøj op"].map(guessed)).toEqual(["vacuum", "toys"]);
  expect(pictureOf("goal", "Neues Fahrrad").name).toBe("bike");
});

test("a word that only contains a telling one gets the plain picture", () => {
  const titles = [
    "Roll up the carpet",
    "Buy bread",
    "Tidy the bedroom",
    "Für den Urlaub packen",
    "Count to a hundred",
  ];
  expect(new Set(titles.map(guessed))).toEqual(new Set(["chore"]));
});

test("a chosen picture wins over the title, unless this release does not know it", () => {
  expect(pictureOf("chore", "Walk the dog", "star").name).toBe("star");
  for (const unknown of ["hoverboard", "constructor", ""])
    expect(pictureOf("chore", "Walk the dog", unknown).name).toBe("dog");
});
