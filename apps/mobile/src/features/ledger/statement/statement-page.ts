import { type EntryWording, entryWords, type Html, html } from "@pocket/i18n";
import { LINE_GROUPS, type ListedEntry, type Statement, sumMinor } from "@pocket/rules";
import { colors } from "@pocket/theme";

import { GROUP_TITLES } from "../looks.ts";

interface Printed {
  name: string;
  statement: Statement;
  /** What the last line is called. */
  closing: string;
  /** Newest first. Left out while the device lacks some of the month's. */
  entries?: readonly ListedEntry[];
}

/** The month on paper: from what the child had to what they have, and then each thing that happened. */
export function statementPage({ name, statement, closing, entries }: Printed, wording: EntryWording): string {
  const { t, format } = wording;
  const title = `${name} · ${format.month(statement.month)}`;
  const row = (kind: string, label: string, amount: string): Html =>
    html`<tr class="${kind}">
      <td>${label}</td>
      <td class="amount">${amount}</td>
    </tr>`;
  const groups = LINE_GROUPS.filter((group) => statement[group].length > 0).map((group) => [
    row("group", t(GROUP_TITLES[group]), format.signedMoney(sumMinor(statement[group]))),
    statement[group].map(({ line, amountMinor }) =>
      row("line", t(`terms.lines.${line}`), format.signedMoney(amountMinor)),
    ),
  ]);
  const days = entries
    ?.filter(({ reversal }) => !reversal)
    .reverse()
    .map((entry) => {
      const { title, details } = entryWords(entry, wording);
      return html`<tr>
        <td class="day">${format.shortDay(entry.lead.date)}</td>
        <td>${title} <small>${details.join(" · ")}</small></td>
        <td class="amount">${format.signedMoney(entry.amountMinor)}</td>
      </tr>`;
    });
  const list = days?.length
    ? html`<table>
        ${days}
      </table>`
    : html`<p>${t("ledger.quietMonth")}</p>`;
  return html`<!doctype html>
    <html lang="${format.locale}">
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>
        @page {
          margin: 18mm;
        }
        body {
          font:
            12pt/1.35 system-ui,
            sans-serif;
          color: ${colors.ink};
        }
        h1,
        h2 {
          font-family: Georgia, serif;
          margin: 0 0 0.3em;
          break-after: avoid;
        }
        h2 {
          margin-top: 1.2em;
        }
        table {
          width: 100%;
          border-collapse: collapse;
        }
        tr {
          break-inside: avoid;
        }
        td {
          padding: 0.3em 0.5em;
          border-bottom: 1px solid ${colors.line};
          vertical-align: top;
          overflow-wrap: anywhere;
        }
        .amount,
        .day {
          white-space: nowrap;
          width: 1%;
        }
        .amount {
          text-align: right;
        }
        .end td {
          font-size: 15pt;
          font-weight: bold;
          border-block: 2px solid ${colors.ink};
        }
        .group td {
          font-weight: bold;
          padding-top: 0.7em;
        }
        .line td {
          padding-inline: 1.6em;
        }
        .line,
        .day,
        small,
        p {
          color: ${colors.muted};
        }
      </style>
      <h1>${title}</h1>
      <p>${t("ledger.statement")}</p>
      <table>
        ${row("end", t("ledger.opening"), format.money(statement.openingMinor))} ${groups}
        ${row("end", closing, format.money(statement.closingMinor))}
      </table>
      ${
        days &&
        html`<h2>${t("ledger.entries")}</h2>
          ${list}`
      }
    </html>`.markup;
}
