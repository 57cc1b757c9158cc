import { html } from '../../documents/html';
import type { PrintedDocument } from '../../documents/printed-document';
import type { Column } from '../../documents/table';
import { formatNumber, longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { dotted } from '../../values/dotted';
import { compareKeys, compareText } from '../../values/text';
import { dateIn } from '../../values/zones';
import type { Viewpoint } from '../agenda/agenda';
import { answerText, limitsText } from '../checklists/answers';
import type { ChecklistLine } from '../checklists/order-checklist';
import { unitName, userName } from '../organisation/names';
import { intervalText } from '../preventive/plan-wording';
import { periodText } from '../reports/period';
import { textColumns } from '../reports/report';
import { technicalLeadOf } from '../rounds/technical-lead';
import { doerOf } from '../rounds/visits';
import { ORDER_STATUS_NAMES, type MaintenanceRecord, type WorkOrder } from '../work-orders/model';
import { titleOf } from '../work-orders/system-text';
import { COMPLIANCE_RESULT_NAMES } from './compliance';
import { COMPLIANCE_BASIS, scoreText } from './compliance-document';
import { planFilterWords } from './plan-filter';
import {
  totalsOfEvidence,
  type Evidence,
  type Failure,
  type Proof,
  type ProofQuery,
  type ProvenService,
} from './proof';

type ProofTable = Proof['tables'][number];

const dateColumn = (title: string): Column => ({ title, kind: 'date' });

const numberOf = (order: WorkOrder | undefined): string | null => (order?.number ? `#${order.number}` : null);

const machinesTable = ({ machines }: Evidence): ProofTable => ({
  title: t('Machines'),
  columns: textColumns(t('Room'), t('Tag'), t('Machine'), t('Manufacturer'), t('Serial number'), t('Capacity')),
  small: true,
  rows: machines.map(({ room, tag, name, make, serial, capacity }) => [room, tag, name, make, serial, capacity]),
});

function scheduleTable({ plans, machines }: Evidence): ProofTable {
  const routines = plans.map(({ targetId, title, checklist, ...plan }) => ({
    targetId,
    words: [
      title,
      intervalText({ title, checklist, ...plan }),
      checklist.map((step) => dotted(step.text, limitsText(step))).join('; '),
    ],
  }));
  const namesOf = (ids: Set<string>) =>
    ids.size === machines.length && ids.size > 1
      ? t('All {count, plural, other {# machines}}', { count: ids.size })
      : machines
          .flatMap(({ id, tag, name }) => (ids.has(id) ? tag || name : []))
          .sort(compareText)
          .join(', ');
  return {
    title: t('Schedule'),
    columns: textColumns(t('Work'), t('How often'), t('Checklist'), t('Machines')),
    shares: [2, 2, 4, 4],
    small: true,
    rows: [...groupBy(routines, ({ words }) => words.join('\n'))]
      .sort(([a], [b]) => compareText(a, b))
      .map(([, alike]) => [...(alike[0]?.words ?? []), namesOf(new Set(alike.map(({ targetId }) => targetId)))]),
  };
}

function doneBy(db: Reader, record: MaintenanceRecord): string {
  const signer = db.get('round', record.roundId)?.signature?.name;
  return dotted(doerOf(db, record), signer && t('Signed by {name}', { name: signer }));
}

const lineText = ({ step, answer }: ChecklistLine): string =>
  `${answer?.stepText ?? step.text}: ${answer ? answerText(answer) : t('Not answered')}`;

function findings(db: Reader, { record, lines }: ProvenService): string {
  const answers = lines.map((line) =>
    line.answer?.failed && line.step.kind === 'number'
      ? `${lineText(line)} (${t('Outside its limits')})`
      : lineText(line),
  );
  const notes = record.notes || db.get('visit', record.visitId)?.notes;
  return [answers.join('; '), notes].filter(Boolean).join(' — ');
}

function serviceTables(db: Reader, { services }: Evidence, timeZone: string): ProofTable[] {
  return [...groupBy(services, ({ record }) => titleOf(record))]
    .sort(([a], [b]) => compareText(a, b))
    .map(([work, alike]) => ({
      title: t('Services: {work}', { work }),
      columns: [
        { title: t('Machine') },
        dateColumn(t('Date')),
        ...textColumns(t('Order'), t('Answers and notes'), t('By')),
      ],
      shares: [19, 13, 9, 42, 17],
      small: true,
      rows: alike.map((service) => [
        service.machine.label,
        dateIn(service.record.doneAt, timeZone),
        numberOf(service.order),
        findings(db, service),
        doneBy(db, service.record),
      ]),
    }));
}

function failuresTable(db: Reader, { failures }: Evidence, timeZone: string): ProofTable {
  const fault = (failure: Failure) =>
    failure.answer?.failed ? dotted(lineText(failure), failure.answer.note) : failure.step.text;
  const remedy = ({ corrective, repair }: Failure) =>
    repair
      ? dotted(repair.notes, userName(db, repair.doneBy))
      : dotted(t('Not repaired'), corrective && t(ORDER_STATUS_NAMES[corrective.status]));
  return {
    title: t('Failures and their repairs'),
    columns: [
      { title: t('Machine') },
      dateColumn(t(coded('failure.foundOn', 'Found'))),
      ...textColumns(t('Failure'), t('Order')),
      dateColumn(t(coded('failure.repairedOn', 'Repaired'))),
      { title: t(coded('failure.repair', 'Repair')) },
    ],
    small: true,
    rows: failures.map((failure) => [
      failure.service.machine.label,
      dateIn(failure.service.record.doneAt, timeZone),
      fault(failure),
      numberOf(failure.corrective),
      failure.repair ? dateIn(failure.repair.doneAt, timeZone) : null,
      remedy(failure),
    ]),
  };
}

const repairsTable = (db: Reader, { otherRepairs }: Evidence, timeZone: string): ProofTable => ({
  title: t('Other repairs'),
  columns: [{ title: t('Machine') }, dateColumn(t('Date')), ...textColumns(t('Order'), t('Work'), t('By'))],
  small: true,
  rows: otherRepairs.map(({ machine, record, order }) => [
    machine.label,
    dateIn(record.doneAt, timeZone),
    numberOf(order),
    dotted(titleOf(record), record.notes),
    doneBy(db, record),
  ]),
});

function shortfallsTable({ duties, machines }: Evidence): ProofTable {
  const labels = new Map(machines.map(({ id, label }) => [id, label]));
  return {
    title: t('Late, skipped and missed work'),
    columns: [
      dateColumn(t(coded('work.dueDate', 'Due'))),
      ...textColumns(t('Machine'), t('Work'), t('Result'), t('Reason')),
    ],
    small: true,
    rows: duties
      .filter(({ result }) => result !== 'onTime')
      .map(({ dueOn, targetId, title, result, reason }) => {
        return [dueOn, labels.get(targetId) ?? '', title, t(COMPLIANCE_RESULT_NAMES[result]), reason];
      })
      .sort((a, b) => compareKeys(a.join(), b.join())),
  };
}

export const proofOf = (db: Reader, evidence: Evidence, { timeZone }: Viewpoint): Proof => ({
  totals: totalsOfEvidence(evidence),
  tables: [
    machinesTable(evidence),
    scheduleTable(evidence),
    failuresTable(db, evidence, timeZone),
    repairsTable(db, evidence, timeZone),
    shortfallsTable(evidence),
    ...serviceTables(db, evidence, timeZone),
  ].filter(({ rows }) => rows.length > 0),
});

export function proofDocument(db: Reader, query: ProofQuery, proof: Proof, { today }: Viewpoint): PrintedDocument {
  const { machines, services, failures, unrepaired, score } = proof.totals;
  const lead = technicalLeadOf(db, query.unit);
  const leadTitle = t(coded('entity.technicalLead', 'Technical lead'));
  const facts: [string, string | null | undefined][] = [
    [t('Address'), db.get('unit', query.unit)?.address],
    [leadTitle, lead && dotted(lead.name, lead.registration)],
    [t('Machines'), formatNumber(machines)],
    [t('Services done'), formatNumber(services)],
    [t('Compliance'), scoreText(score)],
    [t('Failures'), formatNumber(failures)],
    [t('Not repaired'), formatNumber(unrepaired)],
  ];
  const asOf = t('Rooms, the schedule and repairs are as they stand on {date}.', { date: longDate(today) });
  return {
    title: t('Maintenance proof: {unit}', { unit: unitName(db, query.unit) }),
    subtitle: dotted(periodText(query), ...planFilterWords(db, query)),
    facts: facts.filter((fact): fact is [string, string] => !!fact[1]),
    figure: html`<p>${t(COMPLIANCE_BASIS)} ${asOf}</p>`,
    tables: proof.tables,
    signatures: [dotted(leadTitle, lead?.name, lead?.registration), t('Date')],
  };
}
