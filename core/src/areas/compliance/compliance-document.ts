import { html } from '../../documents/html';
import type { PrintedDocument } from '../../documents/printed-document';
import type { Cell, Table } from '../../documents/table';
import { formatNumber, formatPercent, longDate } from '../../language/formats';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { dotted } from '../../values/dotted';
import { dateIn } from '../../values/zones';
import { assigneeName, NOBODY, type Viewpoint } from '../agenda/agenda';
import { unitName } from '../organisation/names';
import { machineName, machineOf } from '../preventive/plan-meter';
import { periodText } from '../reports/period';
import { numberColumns, textColumns } from '../reports/report';
import { chartHtml } from '../reports/report-document';
import {
  COMPLIANCE_RESULT_NAMES,
  type Compliance,
  type ComplianceQuery,
  type ComplianceResult,
  type Duty,
  type Score,
} from './compliance';
import { planFilterWords } from './plan-filter';

export const COMPLIANCE_BASIS = phrase(
  'Compliance is the work done on time, out of all that came due. On time is up to a tenth of the interval after the due date.',
);

/** Rounded down, so that 100% means that nothing was left undone. */
export const wholePercent = ({ onTime, due }: Score): number | null =>
  due === 0 ? null : Math.floor((onTime * 100) / due);

export const scoreText = (score: Score): string =>
  score.due === 0
    ? t('Nothing due')
    : t('{percent} ({onTime, number} of {due, number})', {
        percent: formatPercent(wholePercent(score) ?? 0),
        onTime: score.onTime,
        due: score.due,
      });

const RESULTS = Object.keys(COMPLIANCE_RESULT_NAMES) as ComplianceResult[];

export const BREAKDOWN_NAMES = { months: phrase('By month'), units: phrase('By unit'), people: phrase('By person') };

const BREAKDOWN_COLUMNS = { months: phrase('Month'), units: phrase('Unit'), people: phrase('Person') };

export function scoreTable(by: keyof typeof BREAKDOWN_NAMES, compliance: Compliance): Table {
  const row = (score: Score): Cell[] => [
    score.name,
    wholePercent(score),
    score.due,
    ...RESULTS.map((result) => score[result]),
  ];
  return {
    title: t(BREAKDOWN_NAMES[by]),
    columns: [
      { title: t(BREAKDOWN_COLUMNS[by]) },
      { title: t('Compliance'), kind: 'percent' },
      ...numberColumns(
        t(coded('compliance.dueCount', 'Due')),
        ...RESULTS.map((result) => t(COMPLIANCE_RESULT_NAMES[result])),
      ),
    ],
    rows: compliance[by].map(row),
    totals: row(compliance.total),
  };
}

export function machineOfDuty(db: Reader, duty: Duty): string {
  const machine = machineOf(db, duty);
  return machine ? machineName(machine) : t(coded('machine.deleted', 'Deleted'));
}

function shortfallTable(db: Reader, { shortfalls }: Compliance, { timeZone }: Viewpoint): Table {
  return {
    title: t('Late, skipped and missed work'),
    columns: [
      { title: t(coded('work.dueDate', 'Due')), kind: 'date' },
      ...textColumns(t('Result'), t('Plan'), t('Machine'), t('Unit'), t('Person')),
      { title: t(coded('work.doneDate', 'Done')), kind: 'date' },
      { title: t('Reason') },
    ],
    rows: shortfalls.map((duty) => [
      duty.dueOn,
      t(COMPLIANCE_RESULT_NAMES[duty.result]),
      duty.title,
      machineOfDuty(db, duty),
      unitName(db, duty.unitId),
      assigneeName(db, duty.assigneeId),
      duty.settledAt && dateIn(duty.settledAt, timeZone),
      duty.reason,
    ]),
  };
}

export function complianceDocument(
  db: Reader,
  query: ComplianceQuery,
  compliance: Compliance,
  viewpoint: Viewpoint,
): PrintedDocument {
  const { total, months } = compliance;
  const { unit, person } = query;
  const bars = months.map((month) => ({ label: month.name, value: wholePercent(month) ?? 0, text: scoreText(month) }));
  const whose = person && assigneeName(db, person === NOBODY ? null : person);
  return {
    title: t('Preventive maintenance compliance'),
    subtitle: dotted(
      periodText(query),
      unit ? unitName(db, unit) : t('All units'),
      whose,
      ...planFilterWords(db, query),
    ),
    facts: [
      [t('Compliance'), scoreText(total)],
      ...RESULTS.map((result) => [t(COMPLIANCE_RESULT_NAMES[result]), formatNumber(total[result])] as const),
    ],
    figure: html`<p>${t(COMPLIANCE_BASIS)} ${t('Made on {date}.', { date: longDate(viewpoint.today) })}</p>${chartHtml({ title: t('Done on time'), bars }, 100)}`,
    tables: [
      scoreTable('months', compliance),
      scoreTable('units', compliance),
      scoreTable('people', compliance),
      shortfallTable(db, compliance, viewpoint),
    ],
  };
}
