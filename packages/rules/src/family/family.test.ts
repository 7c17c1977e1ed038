import assert from "node:assert/strict";
import { test } from "node:test";

import { editBetween } from "../core/edit.ts";
import { checkInput } from "../core/fields.ts";
import { AVA, BEN, Household, MIA, TOM } from "../testing/household.ts";
import { joinCode } from "./codes.ts";
import { pin } from "./fields.ts";
import { initialOf, isSameName } from "./names.ts";

const told = (home, readerId) =>
  home.all("news", { readerId }).map(({ about, by }) => [about.kind, by, about.reason]);

test("two parents who edit different fields of a child both get their way", () => {
  const home = new Household();
  const seen = { displayName: "Child", birthYear: undefined, color: "#8c491a" };
  home.must(
    "editChild",
    { id: AVA, ...editBetween(seen, { ...seen, displayName: "Eva", birthYear: 2018 }) },
    TOM,
  );
  home.must("editChild", { id: AVA, ...editBetween(seen, { ...seen, color: "#000000" }) });
  const { displayName, birthYear, color } = home.records.members.get(AVA);
  assert.deepEqual([displayName, birthYear, color], ["Eva", 2018, "#000000"]);
});

for (const [name, target, field, other] of [
  ["editChild", { id: AVA }, "displayName", { color: "#000000" }],
  ["editFamily", {}, "name", { timeZone: "Europe/Berlin" }],
])
  test(`${name} conflicts on the same field alone, and names who changed that field`, () => {
    const home = new Household();
    const expect = { [field]: name === "editChild" ? "Child" : "Test" };
    home.must(name, { ...target, [field]: "Tom's", expect }, TOM);
    home.must(name, { ...target, ...other });
    assert.deepEqual(home.run(name, { ...target, [field]: "Mia's", expect }), {
      code: "stale",
      field,
      details: { by: TOM },
    });
    assert.equal(home.run(name, { ...target, [field]: "Tom's", expect }), undefined);
    assert.equal(home.run(name, { ...target, [field]: "Mia's" }), undefined);
  });

test("a cleared birth year stays cleared, and switching notifications off is a change", () => {
  const home = new Household();
  home.must("editChild", { id: AVA, birthYear: 2018 });
  home.must("editChild", { id: AVA, birthYear: null, expect: { birthYear: 2018 } });
  home.must("editMyself", { notifications: false }, AVA);
  const { birthYear, notifications } = home.records.members.get(AVA);
  assert.deepEqual([birthYear, notifications], [undefined, false]);
});

test("a request for deletion is told once, and so is its refusal with the reason", () => {
  const home = new Household();
  for (let count = 0; count < 2; count++) home.must("askForDeletion", {}, AVA);
  for (const parent of [MIA, TOM]) home.must("dropDeletionRequest", { id: AVA, reason: "Not yet" }, parent);
  const [asked, declined] = [
    ["deletionAsked", AVA, undefined],
    ["deletionDeclined", MIA, "Not yet"],
  ];
  assert.deepEqual(
    [MIA, TOM, AVA, BEN].map((id) => told(home, id)),
    [[asked], [asked, declined], [declined], []],
  );
});

test("removing the co-parent ends every code, and withdrawing an invitation only that", () => {
  const home = new Household();
  const codes = () => Object.keys(home.records.families.get("family").joinCodes);
  assert.equal(home.run("withdrawInvitation", {}).code, "invitation_used");
  home.must("removeCoparent", { id: TOM }, TOM);
  assert.deepEqual(codes(), []);
  home.must("renewJoinCode", { id: AVA, joinCode: "AAAAAAAA" });
  home.must("inviteCoparent", { joinCode: "CCCCCCCC" });
  home.must("withdrawInvitation", {});
  assert.deepEqual(codes(), ["AAAAAAAA"]);
});

test("a PIN and a code are read from any keypad, and from a paste with unseen marks", () => {
  for (const typed of ["١٩٣٠", "۱۹۳۰", "१९३०", "１９３０", "𝟙𝟡𝟛𝟘", "\u202d19 30\u202c"])
    assert.deepEqual(checkInput(pin, typed), { ok: true, value: "1930" });
  for (const typed of ["193", "19300", "19³0", "1e30"]) assert.equal(checkInput(pin, typed).ok, false);
  assert.deepEqual(checkInput(joinCode, "\u200eacde-٣٤67"), { ok: true, value: "ACDE3467" });
});

test("names are the same when a reader cannot tell them apart", () => {
  for (const [a, b] of [
    ["Sam", " sam "],
    ["Anna Lena", "anna\u00a0 lena"],
    ["Zoë", "zoe\u0308"],
    ["Sam", "Sam\u200b"],
  ])
    assert.ok(isSameName(a, b), b);
  assert.ok(!isSameName("Sam", "Sam B") && !isSameName("Zoe", "Zoë"));
});

test("an initial is a whole character", () => {
  const names = ["👩‍🚀 Ava", "🇩🇰 Bo", "👍🏽", " e\u0301mile", "\u200eøystein", ""];
  assert.deepEqual(names.map(initialOf), ["👩‍🚀", "🇩🇰", "👍🏽", "É", "Ø", ""]);
});
