import { colors, tones } from "@pocket/theme";

export const STYLE = `
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0 auto; max-width: 40rem; padding: 12px 22px 40px; background: ${colors.page}; color: ${colors.ink};
  font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; hyphens: auto; }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
nav { display: flex; gap: 14px; }
nav a, summary { display: block; padding: 11px 0; color: ${colors.primary}; font-weight: 600; cursor: pointer; }
nav a[aria-current] { color: ${colors.ink}; text-decoration: none; }
summary { display: list-item; }
h1, h2 { font-family: Georgia, serif; line-height: 1.15; margin: 0; }
h1 { font-size: 1.75rem; margin-top: 12px; }
h2 { display: flex; align-items: center; gap: 12px; font-size: 1.3rem; }
h2::before { content: attr(data-step); flex: none; width: 2rem; border-radius: 50%; text-align: center;
  font: 700 1rem/2rem system-ui, sans-serif; background: ${tones.primary.tint}; color: ${tones.primary.onTint}; }
section { margin-top: 20px; padding: 18px; border-radius: 20px; background: ${colors.surface}; }
p { margin: 12px 0 0; }
ol { margin: 14px 0 0; padding-left: 1.4rem; }
li + li { margin-top: 8px; }
label, .quiet { display: block; margin-top: 14px; color: ${colors.muted}; font-size: 0.9rem; }
select, .button { display: block; width: 100%; min-height: 48px; font: inherit; }
select { margin-top: 4px; padding: 0 12px; border: 1px solid ${colors.edge}; border-radius: 16px;
  background: ${colors.field}; color: ${colors.ink}; }
.button { margin-top: 16px; padding: 13px 20px; border: 0; border-radius: 999px; background: ${colors.primary};
  color: ${colors.field}; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
.button:active, .button[aria-disabled="true"] { opacity: 0.7; }
details { margin: 6px 0 -10px; }
details[open] { margin-bottom: 0; }
details p:first-of-type { margin-top: 0; }
code { display: block; max-width: 24ch; margin-top: 4px; }
.good, .bad { padding: 12px 14px; border-radius: 16px; }
.good { background: ${tones.positive.tint}; color: ${tones.positive.onTint}; }
.bad { background: ${tones.danger.tint}; color: ${tones.danger.onTint}; }
.good::before { content: "✓ "; }
.bad::before { content: "✕ "; }
`;

// Chromium remembers a certificate that it has refused, so nothing is probed unasked, and each check gets a new one.
export const SCRIPT = `
const show = (key, value) => {
  for (const part of document.querySelectorAll("[data-" + key + "]"))
    part.hidden = !part.dataset[key].split(" ").includes(value);
};
const device = document.querySelector("select");
const agent = navigator.userAgent;
// An iPad calls itself a Mac.
const isApple = /Macintosh/.test(agent);
device.value = /iPhone|iPad/.test(agent) || (isApple && navigator.maxTouchPoints > 1) ? "ios"
  : /Android/.test(agent) ? "android"
  : isApple ? "mac"
  : /Windows/.test(agent) ? "windows" : "linux";
device.addEventListener("change", () => show("device", device.value));
show("device", device.value);

async function ask(url, method) {
  const patience = new AbortController();
  setTimeout(() => patience.abort(), 6000);
  const reply = await fetch(url, { method, cache: "no-store", signal: patience.signal });
  return reply.json();
}

async function check() {
  const { origins } = await ask("/check", "POST");
  const probes = origins.map((origin) => ask(origin + "/health").then(() => origin, () => undefined));
  for (const probe of probes) {
    const origin = await probe;
    if (!origin) continue;
    document.querySelector("#app").href = origin + "/";
    document.querySelector("#by-address").hidden = /local(host)?:|127\\.|\\[::1]/.test(origin);
    return "works";
  }
  return "fails";
}

document.querySelector("button").addEventListener("click", async ({ target }) => {
  if (target.ariaDisabled === "true") return;
  target.ariaDisabled = "true";
  show("state", "checking");
  const state = await check().catch(() => "unreachable");
  show("state", state);
  target.ariaDisabled = "false";
  document.querySelector(state === "works" ? "#opening" : "[role=status]").scrollIntoView({ block: "nearest" });
});
`;
