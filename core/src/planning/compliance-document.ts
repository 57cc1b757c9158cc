import { html } from '../documents/html';
import type { PrintedDocument } from '../documents/printed-document';
import type { Cell, Table } from '../documents/table';
import { longDate } from '../language/formats';
import { unitName } from '../organisation/names';
import { machineName, machineOf } from '../preventive/plan-meter';
import type { Reader } from '../records/types';
import { periodText } from '../reports/period';
import { numberColumns, textColumns } from '../reports/report';
import { chartHtml } from '../reports/report-document';
import { dateIn } from '../values/zones';
import { assigneeName, NOBODY, type Viewpoint } from './agenda';
import {
  COMPLIANCE_RESULT_NAMES,
  type Compliance,
  type ComplianceQuery,
  type ComplianceResult,
  type Duty,
  type Score,
} from './compliance';

export const COMPLIANCE_BASIS =
  'Compliance is the work done on time, out of all that came due. On time is up to a tenth of the interval after the due date.';

/** Rounded down, so that 100% means that nothing was left undone. */
export const wholePercent = ({ onTime, due }: Score): number | null =>
  due === 0 ? null : Math.floor((onTime * 100) / due);

export const scoreText = (score: Score): string =>
  score.due === 0 ? 'Nothing due' : `${wholePercent(score)}% (${score.onTime} of ${score.due})`;

const RESULTS = Object.keys(COMPLIANCE_RESULT_NAMES) as ComplianceResult[];

export function scoreTable(by: 'Month' | 'Unit' | 'Person', scores: readonly Score[], total: Score): Table {
  const row = (score: Score): Cell[] => [
    score.name,
    wholePercent(score),
    score.due,
    ...RESULTS.map((result) => score[result]),
  ];
  return {
    title: `By ${by.toLowerCase()}`,
    columns: [
      { title: by },
      { title: 'Compliance', kind: 'percent' },
      ...numberColumns('Due', ...Object.values(COMPLIANCE_RESULT_NAMES)),
    ],
    rows: scores.map(row),
    totals: row(total),
  };
}

export function machineOfDuty(db: Reader, duty: Duty): string {
  const machine = machineOf(db, duty);
  return machine ? machineName(machine) : 'Deleted';
}

function shortfallTable(db: Reader, { shortfalls }: Compliance, { timeZone }: Viewpoint): Table {
  return {
    title: 'Late, skipped and missed work',
    columns: [
      { title: 'Due', kind: 'date' },
      ...textColumns('Result', 'Plan', 'Machine', 'Unit', 'Person'),
      { title: 'Done', kind: 'date' },
      { title: 'Reason' },
    ],
    rows: shortfalls.map((duty) => [
      duty.dueOn,
      COMPLIANCE_RESULT_NAMES[duty.result],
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
  const { total, months, units, people } = compliance;
  const { unit, person } = query;
  const bars = months.map((month) => ({ label: month.name, value: wholePercent(month) ?? 0, text: scoreText(month) }));
  const whose = person && assigneeName(db, person === NOBODY ? null : person);
  return {
    title: 'Preventive maintenance compliance',
    subtitle: [periodText(query), unit ? unitName(db, unit) : 'All units', whose].filter(Boolean).join(' · '),
    facts: [
      ['Compliance', scoreText(total)],
      ...RESULTS.map((result) => [COMPLIANCE_RESULT_NAMES[result], String(total[result])] as const),
    ],
    figure: html`<p>${COMPLIANCE_BASIS} Made on ${longDate(viewpoint.today)}.</p>${chartHtml({ title: 'Done on time', bars }, 100)}`,
    tables: [
      scoreTable('Month', months, total),
      scoreTable('Unit', units, total),
      scoreTable('Person', people, total),
      shortfallTable(db, compliance, viewpoint),
    ],
  };
}
