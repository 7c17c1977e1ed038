import { translatorFor } from "@pocket/i18n/text";
import { checkCommandInput, derivedId, LOCALES } from "@pocket/rules";

import { choresFrom, STARTERS, takersOf } from "./starters.ts";

const TODAY = "2026-10-06";
const [liv, ava, ben] = [2022, 2018, 2013].map((birthYear) => ({ id: derivedId(`${birthYear}`), birthYear }));
const named = (wanted) => STARTERS.find(({ name }) => name === wanted);
const takers = (name, chosen, planned = []) => takersOf(named(name), name, chosen, planned, TODAY);

test.each(LOCALES)("every starter makes chores that the rules accept, in %s", (locale) => {
  const picks = STARTERS.map((starter) => ({
    starter,
    title: translatorFor(locale)(`starters.names.${starter.name}`),
    takers: [ava, ben],
  }));
  expect(new Set(picks.map(({ title }) => title)).size).toBe(STARTERS.length);
  for (const chore of choresFrom(picks, TODAY, 1))
    expect(checkCommandInput("addChore", { ...chore, id: derivedId("new") })).toMatchObject({ ok: true });
});

test("a child who is too young is left out, unless nobody older was chosen", () => {
  expect(takers("dishwasher", [liv, ava, ben])).toEqual([ava, ben]);
  expect(takers("lawn", [ava])).toEqual([ava]);
});

test("what is planned already is not planned twice", () => {
  const planned = (title) => [{ title, active: true, childIds: [ava.id] }];
  expect(takers("teeth", [liv, ava], planned("Teeth"))).toEqual([liv]);
  expect(takers("table", [liv, ava], planned("table"))).toEqual([]);
});

test("shared chores begin with different children", () => {
  const picks = ["pet", "table", "dishes"].map((name) => ({
    starter: named(name),
    title: name,
    takers: [liv, ava, ben],
  }));
  expect(choresFrom(picks, TODAY, 1).map(({ childIds }) => childIds[0])).toEqual([liv.id, ava.id, ben.id]);
});
