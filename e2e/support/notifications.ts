export const WITH_NOTIFICATIONS = { serviceWorkers: "allow", permissions: ["notifications"] };

const NOTE_EACH = `{
  const show = ServiceWorkerRegistration.prototype.showNotification;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await show.call(this, title, options);
    await notified((title + " " + options.body).trim());
  };
}`;

/** Fills with each notification that the browser has accepted from any tab. Chromium's own list can miss one. */
export async function notificationsOn({ page }): Promise<string[]> {
  const shown: string[] = [];
  await page.context().exposeFunction("notified", (words) => shown.push(words));
  await page.context().addInitScript(`if (self.ServiceWorkerRegistration) ${NOTE_EACH}`);
  await page.evaluate(NOTE_EACH);
  return shown;
}
