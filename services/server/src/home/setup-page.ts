import type { X509Certificate } from "node:crypto";

import { html, LANGUAGE_NAMES } from "@pocket/i18n/text";
import { type Locale, LOCALES } from "@pocket/rules";
import { piggyBank } from "@pocket/theme";

import { nameOf } from "./apple-profile.ts";
import { DEVICES, SETUP_WORDS } from "./setup-words.ts";

export function setupPage(locale: Locale, root: X509Certificate): string {
  const words = SETUP_WORDS[locale];
  const named = (text: string): string => text.replace("{name}", nameOf(root));

  const languages = LOCALES.map(
    (each) =>
      html`<a href="/?lang=${each}" lang="${each}" ${each === locale && html`aria-current="page"`}
        >${LANGUAGE_NAMES[each]}</a
      >`,
  );
  const steps = DEVICES.map(
    (device) =>
      html`<div data-device="${device}">
        <ol>
          ${words.devices[device].steps.map((step) => html`<li>${named(step)}</li>`)}
        </ol>
        <a class="button" href="/root.${device === "ios" ? "mobileconfig" : "crt"}">${words.download}</a>
      </div>`,
  );

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title} · Pocket Money</title>
        <link rel="stylesheet" href="/setup.css" />
        <script src="/setup.js" defer></script>
      </head>
      <body>
        <header>
          <svg width="52" height="52" viewBox="0 0 200 184" aria-hidden="true">
            ${piggyBank.map(({ d, fill }) => html`<path d="${d}" fill="${fill}" />`)}
          </svg>
          <nav>${languages}</nav>
        </header>
        <main>
          <h1>${words.title}</h1>
          <p>${words.intro}</p>
          <section>
            <h2 data-step="1">${words.trust}</h2>
            <label for="device">${words.device}</label>
            <select id="device">
              ${DEVICES.map((device) => html`<option value="${device}">${words.devices[device].name}</option>`)}
            </select>
            ${steps}
            <details>
              <summary>${words.safe}</summary>
              <p>${words.safeBecause}</p>
              <p class="quiet">${named(words.fingerprint)}</p>
              <code>${root.fingerprint256}</code>
            </details>
          </section>
          <section>
            <h2 data-step="2">${words.check}</h2>
            <button class="button" data-state="checking fails unreachable">${words.installed}</button>
            <div role="status">
              <p data-state="checking" hidden>${words.checking}</p>
              <p data-state="works" class="good" hidden>${words.works}</p>
              <p data-state="fails" class="bad" hidden>${words.fails}</p>
              <p data-state="unreachable" class="bad" hidden>${words.unreachable}</p>
            </div>
          </section>
          <section id="opening">
            <h2 data-step="3">${words.open}</h2>
            <p data-state="checking fails unreachable" class="quiet">${words.afterCheck}</p>
            <div data-state="works" hidden>
              ${DEVICES.map((device) => html`<p data-device="${device}">${words.devices[device].homeScreen}</p>`)}
              <a id="app" class="button">${words.openApp}</a>
              <p class="quiet">${words.away}</p>
              <p id="by-address" class="quiet">${words.byAddress}</p>
            </div>
          </section>
        </main>
      </body>
    </html>`.markup;
}
