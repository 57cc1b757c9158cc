import type { Cell, CellKind, Table } from '../../documents/table';
import { decimalMark } from '../../language/formats';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { foldText } from '../../values/text';
import { asTypedNumber } from '../../values/typed-numbers';
import { dateIn } from '../../values/zones';
import { ownValue } from '../assets/own-fields';
import type { Equipment } from '../equipment/model';
import { VEHICLE_STATUS_NAMES, type Vehicle } from '../fleet/model';
import { unitName, userName } from '../organisation/names';
import type { PreventivePlan, Routine } from '../preventive/model';
import { unmovedDate } from '../preventive/plan-calendar';
import { isMeterUnread, machineOf, meterInterval } from '../preventive/plan-meter';
import { asLines } from './cell-spellings';
import { NEW_PLAN_COLUMNS, termCells, termColumns } from './plan-terms';

type Written<Item> = [title: string, cell: (item: Item) => Cell | undefined, kind?: CellKind];

const columnsOf = <Item>(written: Written<Item>[]) => written.map(([title, , kind]) => ({ title, kind }));
const cellsOf = <Item>(written: Written<Item>[], item: Item) => written.map(([, cell]) => cell(item) ?? null);

const tableOf = <Item>(items: readonly Item[], written: Written<Item>[]): Table => ({
  columns: columnsOf(written),
  rows: items.map((item) => cellsOf(written, item)),
});

/** A column of ids, where some of these machines have a namesake in their unit and no tag to tell them from it. */
function idColumn<Item>(db: Reader, items: readonly Item[], idOf: (item: Item) => string): Written<Item>[] {
  const namesakes = groupBy(db.all('equipment'), ({ name, unitId }) => `${unitId} ${foldText(name)}`);
  const untagged = [...namesakes.values()].flatMap((alike) => alike.filter((each) => alike[1] && !each.assetId));
  const ids = new Set(untagged.map(({ id }) => id));
  return items.some((item) => ids.has(idOf(item))) ? [[t('Machine id'), idOf]] : [];
}

const odometerOf = (vehicle: Vehicle | undefined) => (isMeterUnread(vehicle) ? null : vehicle?.odometerKm);

/** "6 months or 10000 km": exactly what is stored, and with no mark between thousands that could be misread. */
function plainInterval(routine: Routine): string {
  const { intervalDays, intervalMonths, intervalKm } = routine;
  const period =
    (intervalDays && t('{count, plural, one {{count} day} other {{count} days}}', { count: intervalDays })) ||
    (intervalMonths && t('{count, plural, one {{count} month} other {{count} months}}', { count: intervalMonths }));
  const figure = asTypedNumber(meterInterval(routine) ?? '', decimalMark());
  const amount = figure && `${figure} ${intervalKm ? 'km' : 'h'}`;
  return period && amount
    ? t(coded('export.eitherInterval', '{period} or {amount}', { period, amount }))
    : period || amount || '';
}

// Like the register's, these tables' files import back, whichever language they are in.

export const equipmentTable = (db: Reader, equipment: readonly Equipment[]): Table =>
  tableOf(equipment, [
    [t('Tag'), ({ assetId }) => db.get('asset', assetId)?.tag],
    [t('Name'), ({ name }) => name],
    [t('Unit'), ({ unitId }) => unitName(db, unitId)],
    [t('Room'), ({ assetId }) => db.get('asset', assetId)?.location],
    [t('Serial number'), ({ serial }) => serial],
    [t('Manufacturer'), ({ manufacturer }) => manufacturer],
    [t('Capacity'), ({ capacity }) => capacity],
    [t('Warranty ends'), ({ warrantyEnd }) => warrantyEnd, 'date'],
    [t('Hour meter'), ({ hours }) => hours, 'number'],
    ...idColumn(db, equipment, ({ id }) => id),
  ]);

export const vehicleTable = (db: Reader, vehicles: readonly Vehicle[]): Table =>
  tableOf(vehicles, [
    [t('Plate'), ({ plate }) => plate],
    [t('Model'), ({ model }) => model],
    [t('Year'), ({ year }) => year?.toString()],
    [t('Unit'), ({ unitId }) => unitName(db, unitId)],
    [t('Odometer'), odometerOf, 'number'],
    [t('Status'), ({ status }) => t(VEHICLE_STATUS_NAMES[status])],
    [t('Notes'), ({ notes }) => notes],
    ...[...new Set(vehicles.flatMap(({ extra }) => Object.keys(extra ?? {})))].map((name): Written<Vehicle> => [
      name,
      (vehicle) => ownValue(vehicle, name),
    ]),
  ]);

/** One that counts from a first reading still to come would be taken for a fixed one. */
const NO_DUE_READING = { nextDueHours: null, nextDueKm: null };

export function planTable(db: Reader, plans: readonly PreventivePlan[]): Table {
  const timeZone = db.all('organisation')[0]?.timeZone ?? 'UTC';
  const equipment = ({ targetId }: PreventivePlan) => db.get('equipment', targetId);
  const vehicle = ({ targetId }: PreventivePlan) => db.get('vehicle', targetId);
  const contract = ({ contractId }: PreventivePlan) => db.get('contract', contractId);
  const { covers, unmovedDate: unmoved } = NEW_PLAN_COLUMNS;
  const written: Written<PreventivePlan>[] = [
    [t('Tag'), (plan) => db.get('asset', equipment(plan)?.assetId)?.tag],
    [t('Name'), (plan) => equipment(plan)?.name ?? vehicle(plan)?.model],
    [t('Plate'), (plan) => vehicle(plan)?.plate],
    [t('Unit'), (plan) => unitName(db, machineOf(db, plan)?.unitId ?? null)],
    [t('Serial number'), (plan) => equipment(plan)?.serial],
    [t('Task'), ({ title }) => title],
    [t('Service interval'), plainInterval],
    [t('Last serviced'), ({ lastDoneAt }) => lastDoneAt && dateIn(lastDoneAt, timeZone), 'date'],
    [t('Next due'), ({ nextDueAt }) => nextDueAt, 'date'],
    [t(unmoved.label), (plan) => (unmovedDate(plan) === plan.nextDueAt ? null : unmovedDate(plan)), 'date'],
    [
      t(covers.label),
      ({ coversPlanIds }) => asLines(coversPlanIds.map((id) => [db.get('preventivePlan', id)?.title ?? ''])),
    ],
    [t('Assignee'), ({ assigneeId }) => assigneeId && userName(db, assigneeId)],
    [t('Contract'), (plan) => contract(plan)?.number || contract(plan)?.supplierName],
    [t('Hour meter'), (plan) => equipment(plan)?.hours, 'number'],
    [t('Odometer'), (plan) => odometerOf(vehicle(plan)), 'number'],
    ...idColumn(db, plans, ({ targetId }) => targetId),
  ];
  return {
    columns: [...columnsOf(written), ...termColumns()],
    rows: plans.map((plan) => [
      ...cellsOf(written, plan),
      ...termCells(plan.awaitsReading ? { ...plan, ...NO_DUE_READING } : plan),
    ]),
  };
}
