import { answerText } from '../checklists/answers';
import { checklistOf } from '../checklists/order-checklist';
import type { PrintedDocument } from '../documents/printed-document';
import type { Table } from '../documents/table';
import type { Equipment } from '../equipment/model';
import { warrantyText } from '../equipment/warranty';
import { longDate, shortDate } from '../language/formats';
import { meterText } from '../meters/meter';
import { unitName, userName } from '../organisation/names';
import type { Reader } from '../records/types';
import { sumOf } from '../values/money';
import { compareKeys } from '../values/text';
import { dateIn } from '../values/zones';
import { WORK_KIND_NAMES, type MaintenanceRecord, type WorkOrder } from '../work-orders/model';
import { orderLabel } from '../work-orders/order-facts';
import type { Viewpoint } from './agenda';

function answersTable(db: Reader, order: WorkOrder, title: string): Table {
  const rows = checklistOf(db, order).map(({ step, answer }) => {
    if (!answer) return [step.text, 'Not answered', null, null];
    const corrective = db.get('workOrder', answer.correctiveOrderId);
    const remarks = [
      answer.failed && step.kind === 'number' && 'Outside its limits',
      answer.note,
      corrective && `Led to ${orderLabel(corrective)}`,
    ];
    return [answer.stepText, answerText(answer), remarks.filter(Boolean).join('. '), userName(db, answer.userId)];
  });
  return { title, columns: [{ title: 'Step' }, { title: 'Answer' }, { title: 'Remarks' }, { title: 'By' }], rows };
}

/** All work on a machine, newest first, and then the checklist of each service. */
export function serviceHistory(db: Reader, equipment: Equipment, { today, timeZone }: Viewpoint): PrintedDocument {
  const records = [...db.find('maintenanceRecord', 'targetId', equipment.id)].sort((a, b) =>
    compareKeys(b.doneAt, a.doneAt),
  );
  const dayOf = ({ doneAt }: MaintenanceRecord): string => dateIn(doneAt, timeZone);
  const nameOf = (record: MaintenanceRecord): string => {
    const order = db.get('workOrder', record.workOrderId);
    return order ? orderLabel(order) : record.title;
  };
  const work: Table = {
    title: 'Work done',
    columns: [
      { title: 'Date', kind: 'date' },
      { title: 'Work' },
      { title: 'Kind' },
      { title: 'By' },
      { title: 'Hours', kind: 'number' },
      { title: 'Notes' },
      { title: 'Cost', kind: 'money' },
    ],
    rows: records.map((each) => [
      dayOf(each),
      nameOf(each),
      WORK_KIND_NAMES[each.kind],
      userName(db, each.doneBy),
      each.hours,
      each.notes,
      each.costCents,
    ]),
    totals: ['Total', null, null, null, null, null, sumOf(records, ({ costCents }) => costCents)],
  };
  const checklists = records.flatMap((record) => {
    const order = db.get('workOrder', record.workOrderId);
    return order ? [answersTable(db, order, `${shortDate(dayOf(record))}: ${nameOf(record)}`)] : [];
  });
  const facts: [string, string | null | undefined][] = [
    ['Unit', unitName(db, equipment.unitId)],
    ['Asset tag', db.get('asset', equipment.assetId)?.tag],
    ['Manufacturer', equipment.manufacturer],
    ['Serial number', equipment.serial],
    ['Warranty', warrantyText(equipment, today)],
    ['Hour meter', equipment.hours === null ? null : meterText('equipment', equipment.hours)],
  ];
  return {
    title: `Service history: ${equipment.name}`,
    subtitle: `As of ${longDate(today)}`,
    facts: facts.filter((fact): fact is [string, string] => !!fact[1]),
    tables: [work, ...checklists.filter(({ rows }) => rows.length > 0)],
  };
}
