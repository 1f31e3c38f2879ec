// The van sheet as a page. It reads as well in black and white: colour and shading only repeat what words say.
import escapeHtml from 'escape-html';
import { markShape } from '@/components/ui/markShape';
import { i18n } from '@/i18n';
import { joinWithDots } from '@/i18n/roster';
import { palettes } from '@/theme/colors';
import type { SheetRow } from './sheetRows';
import type { VanSheet } from './vanSheet';

const { t } = i18n;
const ink = palettes.light;

interface Markup {
  markup: string;
}

type Part = string | number | false | Markup | Markup[];

function write(part: Part = ''): string {
  if (Array.isArray(part)) return part.map(write).join('');
  if (typeof part === 'object') return part.markup;
  return part === false ? '' : escapeHtml(`${part}`);
}

/** Escapes every text that is put into it, so that no name can be taken for markup. */
const safe = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: pieces.map((piece, index) => piece + write(parts[index])).join(''),
});

const styles = safe`
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${ink.text}; overflow-wrap: anywhere; }
header { padding: 16px 20px; border-radius: 14px; color: ${ink.onFill}; background: linear-gradient(${ink.headerTop}, ${ink.headerBottom}); }
h1 { margin-top: 6px; font: bold 26px/1.2 Georgia, 'Times New Roman', serif; }
.brand, .stats { display: flex; align-items: center; gap: 8px; }
.brand, dt, th, .night { font-size: 9px; font-weight: bold; letter-spacing: 1px; text-transform: uppercase; }
.scope { margin-left: auto; padding: 3px 12px; border-radius: 12px; font-size: 12px; color: ${ink.primary}; background: ${ink.onFill}; }
.stats { margin-top: 12px; }
.stats div { flex: auto; padding: 6px 10px; border-radius: 9px; text-align: center; background: ${palettes.header.card}; }
dd { font-size: 15px; font-weight: bold; }
.key { margin: 10px 4px; font-size: 10px; color: ${ink.secondary}; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
th { padding: 7px 6px; text-align: left; color: ${ink.onFill}; background: ${ink.primary}; }
th:first-child { border-radius: 7px 0 0 7px; }
th:last-child { border-radius: 0 7px 7px 0; }
tr { break-inside: avoid; page-break-inside: avoid; }
td { padding: 5px 6px; border-bottom: 1px solid ${ink.divider}; }
.dark td { background: ${ink.nightShade}; }
.break { break-after: avoid; font-size: 10px; font-weight: bold; text-align: center; color: ${ink.secondary}; background: ${ink.inset}; }
small { display: block; font-size: 10px; color: ${ink.faint}; }
.number { font: bold 17px/1.1 -apple-system, Roboto, Arial, sans-serif; }
.night { font-size: 8px; letter-spacing: 0.4px; white-space: nowrap; color: ${ink.text}; }
.time { font-size: 13px; white-space: nowrap; font-variant-numeric: tabular-nums; }
.leave { color: ${ink.urgent}; }
.alert { font-weight: bold; color: ${ink.text}; }
.contacts { margin-top: 12px; padding: 0 6px; columns: 3; list-style: none; break-inside: avoid; }
.contacts li { padding: 3px 0; break-inside: avoid; }
.van1 { color: ${ink.van1}; }
.van2 { color: ${ink.van2}; }
.whole { white-space: nowrap; }
.blank { height: 26px; border: 1px solid ${ink.outline}; border-radius: 6px; line-height: 24px; text-align: center; background: ${ink.raised}; }
`;

const COLUMN_COUNT = 6;

/** Each column's heading and its width in percent. */
const listColumns = ({ travel }: VanSheet) =>
  [
    [t('vanSheet.column.leg'), 6],
    [t('vanSheet.column.runner'), 19],
    [t(`vanSheet.column.exchange.${travel}`), 37],
    [t(`vanSheet.column.leaveBy.${travel}`), 15],
    [t('vanSheet.column.expected'), 13],
    [t('vanSheet.column.actual'), 10],
  ] as const;

const mark = safe`<svg width="16" height="16" viewBox="0 0 100 100" fill="none" stroke-width="${markShape.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
<path d="${markShape.moon}" fill="${ink.onFill}"/><path d="${markShape.road}" stroke="${ink.onFill}"/>
<path d="${markShape.nextLeg}" stroke="${ink.glow}"/></svg>`;

const renderDeparture = ({ leaveBy, leaveWithin, leadsWithRelative }: Omit<SheetRow, 'exchange'>) =>
  leadsWithRelative
    ? safe`<strong class="leave">${leaveWithin}</strong><small>${t('vanSheet.earliest', { time: leaveBy })}</small>`
    : safe`<strong class="leave time">${leaveBy}</strong><small>${leaveWithin}</small>`;

const renderContact = ({ member, name, role }: VanSheet['contacts'][number]) =>
  safe`<li><strong>${name}</strong> <span class="whole">${member.contact.phone}</span><small>${role}</small></li>`;

const renderRow = ({ exchange, ...row }: SheetRow) => safe`
${row.breakBefore && safe`<tr class="break"><td colspan="${COLUMN_COUNT}">${row.breakBefore}</td></tr>`}
<tr class="${row.isNight && 'dark'}">
  <td><div class="number">${row.number > 0 && row.number}</div>${row.isNight && safe`<div class="night">${t('vanSheet.night')}</div>`}</td>
  <td><strong>${row.runner}</strong><small><strong class="van${row.van ?? ''}">${row.vanName}</strong></small><small>${row.terrain}</small></td>
  <td>
    <strong>${exchange.place || exchange.title}</strong>
    <small>${exchange.place && exchange.title} <span class="whole">${row.coordinates && `(${row.coordinates})`}</span></small>
    <small>${joinWithDots(row.drive, exchange.runners)}</small>
    <small><em>${row.note}</em></small>
    ${row.alerts.map((alert) => safe`<small class="alert">${alert}</small>`)}
  </td>
  <td>${renderDeparture(row)}</td>
  <td class="time">${row.expected}<small>${row.expectedAfter}</small></td>
  <td><div class="blank time">${row.actual}</div></td>
</tr>`;

export const renderVanSheetHtml = (sheet: VanSheet, pageMargin: string): string =>
  write(safe`<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${sheet.fileName}</title>
  <style>@page { margin: ${pageMargin}; } ${styles}</style>
</head>
<body>
  <header>
    <div class="brand">${mark} ${t('vanSheet.brand')} <span class="scope">${sheet.scopeName}</span></div>
    <h1>${sheet.teamName}</h1>
    <p>${sheet.raceLine}</p>
    <dl class="stats">${sheet.stats.map(({ value, label }) => safe`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
  </header>
  <p class="key">${sheet.key} ${sheet.printed}.</p>
  <table>
    <thead><tr>${listColumns(sheet).map(([heading, width]) => safe`<th style="width: ${width}%">${heading}</th>`)}</tr></thead>
    <tbody>${sheet.rows.map(renderRow)}</tbody>
  </table>
  <ul class="contacts">${sheet.contacts.map(renderContact)}</ul>
</body>
</html>`);
