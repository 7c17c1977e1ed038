import { translatorFor } from "@pocket/i18n/text";

import { chorePicture } from "./chore-picture.ts";

test.each(["en", "de", "da"])("each suggested chore has its picture in %s", (locale) => {
  const titles = Object.values(translatorFor(locale)("chores.suggestions", { returnObjects: true }));
  expect(titles.map(chorePicture).join(" ")).toBe(
    "dishes dishes chore bed delete chore laundry pet pet plant book car",
  );
});

test("a word that only contains a telling one gets the plain picture", () => {
  const titles = [
    "Vacuum the carpet",
    "Buy bread",
    "Ryd legetøj op",
    "Tidy the bedroom",
    "Für den Urlaub packen",
  ];
  expect(new Set(titles.map(chorePicture))).toEqual(new Set(["chore"]));
});
