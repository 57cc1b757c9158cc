import { exportName } from '../../documents/export-name';
import { html, type Html } from '../../documents/html';
import type { PrintedDocument } from '../../documents/printed-document';
import { longDate } from '../../language/formats';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { unitName, userName } from '../organisation/names';
import { REPORTS, type ReportKind } from './catalogue';
import { periodText } from './period';
import type { Figure, Report, ReportFilter } from './report';

// The bars are drawn as SVG, because browsers leave background colours out when they print.
export function chartHtml({ title, bars }: Report['chart'], fullBar = 1): Html {
  const longest = Math.max(fullBar, ...bars.map(({ value }) => value));
  const row = ({ label, value, text }: Figure) =>
    html`<tr><td width="30%">${label}</td><td><svg width="100%" height="10"><rect width="${(100 * value) / longest}%" height="10" rx="2" fill="#0077b6" /></svg></td><td class="number" width="18%">${text}</td></tr>`;
  return html`${bars.length > 0 && html`<h2>${title}</h2><table>${bars.map(row)}</table>`}`;
}

const coverage = (db: Reader, filter: ReportFilter): string =>
  [
    periodText(filter),
    filter.unitId ? unitName(db, filter.unitId) : t('All units'),
    ...(filter.userId ? [userName(db, filter.userId)] : []),
  ].join(' · ');

export function reportDocument(
  db: Reader,
  kind: ReportKind,
  filter: ReportFilter,
  { totals, chart, tables }: Report,
  today: CalendarDate,
): PrintedDocument {
  const { title, basis } = REPORTS[kind];
  return {
    title: t(title),
    subtitle: coverage(db, filter),
    facts: totals.map(({ label, text }) => [label, text]),
    figure: html`<p>${t(basis)} ${t('Made on {date}.', { date: longDate(today) })}</p>${chartHtml(chart)}`,
    tables,
  };
}

export const reportFileName = (db: Reader, subject: string, { from, to, unitId, userId }: ReportFilter): string =>
  exportName(
    subject,
    unitId && unitName(db, unitId),
    userId && userName(db, userId),
    from === to ? to : t('{from} to {to}', { from, to }),
  );
