export async function show({ mia, t, openAs, into }) {
  const device = await openAs(mia);
  await device.press(new RegExp(`^Ava.*${t("overview.available")}`, "i"));
  await into(new RegExp(`^${t("allowance.title")} [^+]*30`), "allowance");
}
