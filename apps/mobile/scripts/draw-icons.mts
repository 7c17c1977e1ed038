import { writeFileSync } from "node:fs";
import { colors, piggyBank } from "@pocket/theme";
import { Resvg } from "@resvg/resvg-js";

/** Draws the piggy bank centred in a square of `side` drawing units. */
function draw(file: string, side: number, pixels: number, background?: string, only?: string): void {
  const paths = piggyBank.map(({ d, fill }) => `<path d="${d}" fill="${only ?? fill}"/>`).join("");
  const box = `${100 - side / 2} ${92 - side / 2} ${side} ${side}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${paths}</svg>`;
  writeFileSync(new URL(`../${file}`, import.meta.url), new Resvg(svg, { background }).render().asPng());
}

draw("assets/icon.png", 232, 1024, colors.page);
draw("public/icon.png", 232, 512, colors.page);
// Android crops adaptive icons to their middle 61%.
draw("assets/mark.png", 340, 1024);
// Android shows only the outline of a notification's icon.
draw("assets/notification.png", 200, 96, undefined, colors.white);
