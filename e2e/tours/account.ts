import { DEMO, newAccount, perform, synced } from "@pocket/server/testing";

const INVITATION = "CCCCCCCC";

export async function show({ server, mia, ava, codes, t, openAs, see, into, sheet, tab }) {
  await perform(mia.call, "inviteCoparent", { joinCode: INVITATION });
  const { members } = (await synced(mia.call)).changes;
  const ben = members.find(({ displayName }) => displayName === "Ben");
  await perform(mia.call, "editChild", {
    id: ben.id,
    locale: members.find(({ id }) => id === ava.id).locale,
  });
  let device = await openAs();
  const openLink = (code) => device.page.goto(`${server.url}/app/join#${code}`);
  const showing = (text, name) => device.shows(text).then(() => see(name));
  await showing(t("account.tagline"), "welcome");
  await into(t("account.signUp"), "sign-up");
  await into(t("account.signIn"), "sign-in", () =>
    into(t("account.forgot"), "reset", () =>
      device.press(t("account.haveResetCode")).then(() => see("reset-code")),
    ),
  );
  await into(t("account.child"), "join-code");
  await openLink(INVITATION);
  await showing(t("account.haveAccount"), "invited");

  const join = async () => {
    await device.type({ [t("account.pin")]: DEMO.pin });
    await device.press(t("account.join"));
    await device.page.getByRole("tablist").waitFor();
  };
  await openLink(codes.Ava);
  await showing(t("account.knownPinHint"), "join-pin");
  await join();
  await openLink(codes.Ben);
  await showing(t("account.linkFor", { name: "Ben" }), "link-while-signed-in");
  await device.press(t("account.goOnAs", { name: "Ben" }));
  await join();
  await device.page.reload();
  await showing(t("account.whoAreYou"), "who-are-you");
  await device.press("Ben");
  await see("unlock");

  device = await openAs(await newAccount(server, "Tom"));
  await showing(t("account.familyName"), "create-family");
  await sheet(t("account.haveInvitation"), "join-family");

  device = await openAs(mia);
  await tab("settings", "parent");
  await into(/^Ben/, "member", async () => {
    await into(t("common.edit"), "child-editor");
    await sheet(t("settings.deleteChild"), "delete-child");
  });
  await into(t("settings.invite"), "coparent");
  await into("The Holms", "family-editor");
  await into(/^Mia/, "account", async () => {
    await into(t("account.email"), "email");
    await into(t("account.changePassword"), "password");
  });
  await sheet(t("paywall.title"), "paywall");

  device = await openAs(ava);
  await tab("settings", "child");
  await device.setOffline(true);
  await device.press(t("settings.deleteMyData"), t("settings.deleteMyData"));
  await perform(mia.call, "signOutDevices", { id: ava.id });
  await device.setOffline(false);
  await showing(t("account.leftBehindHint"), "left-behind");
}
