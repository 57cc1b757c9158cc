import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { ENTITIES } from '../../records/entities';
import type { Reach } from '../../records/horizon';
import type { Stamped } from '../../records/types';
import type { DeviceView } from '../../sync/device/device-view';
import type { CalendarDate, Instant } from '../../values/dates';
import type { Target } from '../work-orders/model';
import type { PastSubject } from './questions';

const olderReadings = (date: { date: CalendarDate }) =>
  coded('gap.readings', 'Not all readings from before {date} are on this device.', { date });

/** What a screen may lack of the past, each with the horizon that it goes by and the words that tell of it. */
const GAPS = {
  work: ['results', (date) => coded('gap.work', 'Work done before {date} is not on this device.', { date })],
  hours: ['readings', olderReadings],
  odometer: ['results', olderReadings],
  trips: ['results', (date) => coded('gap.trips', 'Trips before {date} are not on this device.', { date })],
  services: ['results', (date) => coded('gap.services', 'Services before {date} are not on this device.', { date })],
  runs: ['results', (date) => coded('gap.runs', 'Runs before {date} are not on this device.', { date })],
  locations: ['results', (date) => coded('gap.locations', 'Locations before {date} are not on this device.', { date })],
  orders: ['results', (date) => coded('gap.orders', 'Orders closed before {date} are not on this device.', { date })],
  names: [
    'details',
    () => coded('gap.names', "The names of older records are not on this device, so some can't be shown."),
  ],
  orderDetails: [
    'details',
    () => coded('gap.orderDetails', "This order's answers, comments, files and timeline are not on this device."),
  ],
  countResults: [
    'details',
    (date) => coded('gap.countResults', 'The results of counts closed before {date} are not on this device.', { date }),
  ],
  answers: [
    'details',
    (date) => coded('gap.answers', 'The answers of services before {date} are not on this device.', { date }),
  ],
  figures: [
    'results',
    (date) =>
      coded('gap.figures', 'These figures need records from before {date}, which are not on this device.', { date }),
  ],
} satisfies Record<string, [Reach, (date: { date: CalendarDate }) => Message]>;

export type Gap = keyof typeof GAPS;

/** What is missing, or null where the device has dropped nothing of the kind. */
export function gapText({ horizon, awaitsPast }: DeviceView, gap: Gap): Message | null {
  const [reach, words] = GAPS[gap];
  const date = horizon[reach];
  if (date === null) return null;
  return awaitsPast ? coded('gap.stillArriving', 'Past records are still arriving on this device.') : words({ date });
}

export const leftOutText = (count: number): string | false =>
  count > 0 &&
  t('{count, plural, one {# older record is} other {# older records are}} left out. Narrow your choice to see more.', {
    count,
  });

/** A device keeps each log's last entry before its horizon, so a newer record without one has nothing earlier. */
function startsBefore(db: DeviceView, reach: Reach, owner: Stamped | undefined, times: readonly Instant[]): boolean {
  const since = db.horizon[reach];
  return !!owner && since !== null && (owner.createdAt < since || times.some((time) => time < since));
}

function lacksWork(db: DeviceView, type: Target, id: string): boolean {
  const machines = type === 'asset' ? db.find('equipment', 'assetId', id) : [];
  const times = db.find('maintenanceRecord', 'targetId', id).map(({ doneAt }) => doneAt);
  return (
    startsBefore(db, 'results', db.get(type, id), times) ||
    machines.some((machine) => lacksWork(db, 'equipment', machine.id))
  );
}

const timesRead = (readings: readonly { readAt: Instant }[]) => readings.map(({ readAt }) => readAt);

const GAPS_OF: Record<PastSubject, (db: DeviceView, id: string) => (Gap | false)[]> = {
  asset: (db, id) => [lacksWork(db, 'asset', id) && 'work'],
  equipment: (db, id) => [
    lacksWork(db, 'equipment', id) && 'work',
    startsBefore(db, 'readings', db.get('equipment', id), timesRead(db.find('meterReading', 'equipmentId', id))) &&
      'hours',
  ],
  vehicle(db, id) {
    const times = timesRead(db.find('odometerReading', 'vehicleId', id));
    const older: Gap[] = startsBefore(db, 'results', db.get('vehicle', id), times)
      ? ['odometer', 'trips', 'locations']
      : [];
    return [lacksWork(db, 'vehicle', id) && 'work', ...older];
  },
  preventivePlan: (db) => [db.wholeSince !== null && 'services'],
  route: (db) => (db.wholeSince === null ? [] : ['runs', 'locations']),
  workOrder(db, id) {
    if (!db.source.get('workOrder', id)) return [db.wholeSince !== null && 'orders'];
    return [!db.hasDetails('workOrder', id) && 'orderDetails'];
  },
  stocktake: (db, id) => [!!db.get('stocktake', id) && !db.hasDetails('stocktake', id) && 'countResults'],
};

/** What this device lacks of one record's past. */
export const gapsOf = (db: DeviceView, entity: PastSubject, id: string): Gap[] =>
  GAPS_OF[entity](db, id).filter((gap) => gap !== false);

/** What this device lacks for a machine's printed history, which gives the answers of every service. */
export function gapInServices(db: DeviceView, equipmentId: string): Gap | undefined {
  if (lacksWork(db, 'equipment', equipmentId)) return 'work';
  const orderIds = db.find('maintenanceRecord', 'targetId', equipmentId).map(({ workOrderId }) => workOrderId);
  const isBare = (id: string | null) => !!id && !!db.get('workOrder', id) && !db.hasDetails('workOrder', id);
  return orderIds.some(isBare) ? 'answers' : undefined;
}

/** Whether the list of orders has closed ones under this filter, or under none. */
export const listsClosedOrders = (filter: string | undefined): boolean =>
  !filter || filter === 'done' || filter === 'cancelled';

/** Those of these ids that may be of records which have left this device. */
export const idsLacking = (db: DeviceView, ids: readonly (string | null | undefined)[]): string[] =>
  db.horizon.details === null
    ? []
    : [...new Set(ids)].filter((id): id is string => !!id && !ENTITIES.some((entity) => db.source.get(entity, id)));
