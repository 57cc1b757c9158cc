import type { PrintedDocument } from '../../documents/printed-document';
import type { Table } from '../../documents/table';
import { longDate, shortDate } from '../../language/formats';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import type { Viewpoint } from '../agenda/agenda';
import { answerText } from '../checklists/answers';
import { checklistOf } from '../checklists/order-checklist';
import type { Equipment } from '../equipment/model';
import { warrantyText } from '../equipment/warranty';
import { meterText } from '../meters/meter';
import { unitName, userName } from '../organisation/names';
import { doerOf } from '../rounds/visits';
import { WORK_KIND_NAMES, type MaintenanceRecord, type WorkOrder } from '../work-orders/model';
import { orderLabel } from '../work-orders/order-facts';
import { titleOf } from '../work-orders/system-text';

function answersTable(db: Reader, order: WorkOrder, title: string): Table {
  const rows = checklistOf(db, order).map(({ step, answer }) => {
    if (!answer) return [step.text, t('Not answered'), null, null];
    const corrective = db.get('workOrder', answer.correctiveOrderId);
    const remarks = [
      answer.failed && step.kind === 'number' && t('Outside its limits'),
      answer.note,
      corrective && t('Led to {order}', { order: orderLabel(corrective) }),
    ];
    return [answer.stepText, answerText(answer), remarks.filter(Boolean).join('. '), userName(db, answer.userId)];
  });
  return {
    title,
    columns: [{ title: t('Step') }, { title: t('Answer') }, { title: t('Remarks') }, { title: t('By') }],
    rows,
  };
}

/** All work on a machine, newest first, and then the checklist of each service. */
export function serviceHistory(db: Reader, equipment: Equipment, { today, timeZone }: Viewpoint): PrintedDocument {
  const records = [...db.find('maintenanceRecord', 'targetId', equipment.id)].sort((a, b) =>
    compareKeys(b.doneAt, a.doneAt),
  );
  const dayOf = ({ doneAt }: MaintenanceRecord): string => dateIn(doneAt, timeZone);
  const nameOf = (record: MaintenanceRecord): string => {
    const order = db.get('workOrder', record.workOrderId);
    return order ? orderLabel(order) : titleOf(record);
  };
  const work: Table = {
    title: t('Work done'),
    columns: [
      { title: t('Date'), kind: 'date' },
      { title: t('Work') },
      { title: t('Kind') },
      { title: t('By') },
      { title: t('Hours'), kind: 'number' },
      { title: t('Notes') },
      { title: t('Cost'), kind: 'money' },
    ],
    rows: records.map((each) => [
      dayOf(each),
      nameOf(each),
      t(WORK_KIND_NAMES[each.kind]),
      doerOf(db, each),
      each.hours,
      each.notes,
      each.costCents,
    ]),
    totals: [t('Total'), null, null, null, null, null, sumOf(records, ({ costCents }) => costCents)],
  };
  const checklists = records.flatMap((record) => {
    const order = db.get('workOrder', record.workOrderId);
    return order ? [answersTable(db, order, `${shortDate(dayOf(record))}: ${nameOf(record)}`)] : [];
  });
  const facts: [string, string | null | undefined][] = [
    [t('Unit'), unitName(db, equipment.unitId)],
    [t('Asset tag'), db.get('asset', equipment.assetId)?.tag],
    [t('Manufacturer'), equipment.manufacturer],
    [t('Capacity'), equipment.capacity],
    [t('Serial number'), equipment.serial],
    [t('Warranty'), warrantyText(equipment, today)],
    [t('Hour meter'), equipment.hours === null ? null : meterText('equipment', equipment.hours)],
  ];
  return {
    title: t('Service history: {name}', { name: equipment.name }),
    subtitle: t('As of {date}', { date: longDate(today) }),
    facts: facts.filter((fact): fact is [string, string] => !!fact[1]),
    tables: [work, ...checklists.filter(({ rows }) => rows.length > 0)],
  };
}
