import { type Formats, Html, html, type Translate } from "@pocket/i18n";
import { dayOfMonth, isFinished, type Occurrence, weekdayOf } from "@pocket/rules";
import { colors, type Tone, tones } from "@pocket/theme";
import { iconCharacter, type IconName } from "@pocket/ui";

import type { DayPlan } from "../calendar/use-plan.ts";
import type { BoardRow } from "./board-rows.ts";
import { moneyAndAbsences } from "./day-lines.ts";
import type { Badge, Badges } from "./marks.ts";

export interface BoardToPrint {
  days: DayPlan[];
  rows: BoardRow[];
  childId?: string;
}

interface Printing {
  t: Translate;
  format: Formats;
  badges: Badges;
  familyName: string;
  fontFace: string;
}

interface Line {
  icon: IconName;
  tone: Tone;
  title: string;
  note: string;
  cells: Html[][];
}

// What is left for the lines on both A4 and Letter, inside the margins and under the headings.
const ROOM_MM = 218;
const TALLEST_STEP_MM = 10;

/** The week as one page for the fridge. The more lines it has, the smaller each is. */
export function printedBoard({ days, rows, childId }: BoardToPrint, printing: Printing): string {
  const { t, format, badges, familyName, fontFace } = printing;
  const child = badges.get(childId);
  const showsWho = !child && badges.size > 1;
  const glyph = (name: IconName): Html => html`<i>${iconCharacter(name)}</i>`;
  const entry = (badge: Badge | undefined, sign: Html, words?: string): Html => {
    const label = words ?? (!badge ? t("board.anyone") : showsWho ? badge.name : "");
    return html`<p style="--own:${badge?.paint.backgroundColor ?? colors.edge}">
      ${sign}${label && html`<span>${label}</span>`}
    </p>`;
  };
  const box = (each: Occurrence): Html =>
    entry(badges.get(each.childId), html`<b>${isFinished(each) && glyph("tick")}</b>`);
  const lines: Line[] = [
    ...rows.map(({ title, picture, partOfDay, rewardMinor, cells }) => ({
      ...picture,
      title,
      note: [partOfDay && t(`board.parts.${partOfDay}`), rewardMinor && format.money(rewardMinor)]
        .filter(Boolean)
        .join(" · "),
      cells: cells.map((cell) => cell.filter(({ status }) => status !== "skipped").map(box)),
    })),
    ...moneyAndAbsences(days, badges, t, format).map(({ marks, ...line }) => ({
      ...line,
      note: "",
      cells: marks.map((day) =>
        day.map(({ badge, icon, label }) => entry(badge, glyph(icon), showsWho ? undefined : label)),
      ),
    })),
  ].filter(({ cells }) => cells.some((cell) => cell.length > 0));

  const stepsOf = ({ cells }: Line): number => Math.max(2, ...cells.map((cell) => cell.length)) + 0.3;
  const stepMm = Math.min(TALLEST_STEP_MM, ROOM_MM / lines.reduce((sum, line) => sum + stepsOf(line), 0));
  const title = child
    ? t("board.printedForChild", { name: child.name })
    : t("board.printedTitle", { name: familyName });
  const range = format.range({ from: days[0]?.day ?? "", until: days.at(-1)?.day ?? "" });
  const heads = days.map(
    ({ day }) =>
      html`<div>${format.weekday(weekdayOf(day), "short")}<strong>${dayOfMonth(day)}</strong></div>`,
  );
  const body = lines.map(
    (line) =>
      html`<section style="height:${stepsOf(line) * stepMm}mm">
        <h2>
          <em style="background:${tones[line.tone].tint};color:${tones[line.tone].onTint}"
            >${glyph(line.icon)}</em
          >
          <span>${line.title}<small>${line.note}</small></span>
        </h2>
        ${line.cells.map((cell) => html`<div>${cell}</div>`)}
      </section>`,
  );
  return html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${new Html(fontFace + styleOf(stepMm, showsWho))}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <span>${range}</span>
        </header>
        <section class="days">
          <h2></h2>
          ${heads}
        </section>
        ${body}
      </body>
    </html>`.markup;
}

function styleOf(stepMm: number, showsWho: boolean): string {
  const steps = (count: number, mostMm: number): string => `${Math.min(count * stepMm, mostMm)}mm`;
  const box = steps(showsWho ? 0.72 : 0.9, showsWho ? 5.5 : 9);
  return `
    @page { size: portrait; margin: 12mm; }
    * { box-sizing: border-box; margin: 0; min-width: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { max-width: 186mm; margin: auto; color: ${colors.ink}; font-family: system-ui, sans-serif; }
    header { height: 16mm; display: flex; gap: 5mm; align-items: center; white-space: nowrap; font-size: 4.5mm; }
    header span { flex: none; }
    h1 { flex: 1; font: 800 8mm Georgia, serif; color: ${colors.primary}; overflow: hidden; text-overflow: ellipsis; }
    section { display: flex; border-bottom: 0.25mm solid ${colors.edge}; overflow: hidden; }
    section > div { flex: 1; display: flex; flex-direction: column; justify-content: space-evenly; padding: 0 1mm;
      align-items: ${showsWho ? "flex-start" : "center"}; border-left: 0.25mm solid ${colors.line}; }
    .days { height: 13mm; font-size: 3.3mm; }
    .days > div { align-items: center; justify-content: center; }
    strong { font-size: 5mm; }
    h2 { flex: 0 0 28%; display: flex; gap: 2mm; align-items: center; padding-right: 1mm; overflow-wrap: anywhere;
      font-size: ${steps(0.52, 3.7)}; line-height: 1.15; }
    small { display: block; font-weight: normal; color: ${colors.muted}; }
    em, b { flex: none; display: flex; align-items: center; justify-content: center; }
    em { width: ${steps(1.7, 11)}; height: ${steps(1.7, 11)}; border-radius: 50%; font-size: ${steps(1.1, 7)}; }
    i { flex: none; font: normal 400 1em/1 icons; }
    p { max-width: 100%; display: flex; flex-direction: ${showsWho ? "row" : "column"}; gap: ${steps(0.12, 1)};
      align-items: center; color: var(--own); font-size: ${box}; }
    p:only-child { flex-direction: column; align-self: center; }
    p span { max-width: 100%; color: ${colors.ink}; font-size: ${steps(0.55, 3)}; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
    b { width: 1em; height: 1em; border: 0.07em solid; border-radius: 0.22em; }
    b i { font-size: 0.8em; }`;
}
