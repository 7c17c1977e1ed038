import { newAccount } from "@pocket/server/testing";

export async function show({ server, mia, ava, codes, t, openAs, see, into, sheet, tab }) {
  let device = await openAs();
  await device.shows(t("account.tagline"));
  await see("welcome");
  await into(t("account.signUp"), "sign-up");
  await into(t("account.signIn"), "sign-in", () => into(t("account.forgot"), "reset"));
  await into(t("account.child"), "join-code", async () => {
    await device.type({ [t("account.code")]: codes.Ben });
    await device.press(t("common.next"));
    await device.shows(t("account.knownPinHint"));
    await see("join-pin");
  });
  device = await openAs(await newAccount(server, "Tom"));
  await device.shows(t("account.familyName"));
  await see("create-family");
  await into(t("account.haveInvitation"), "join-family");

  await openAs(mia);
  await tab("settings", "parent");
  await into(/^Ben/, "member", () => into(t("common.edit"), "child-editor"));
  await into(t("settings.invite"), "coparent");
  await into("The Holms", "family-editor");
  await into(/^Mia/, "account", () => into(t("account.changePassword"), "password"));
  await sheet(t("paywall.title"), "paywall");

  await openAs(ava);
  await tab("settings", "child");
}
