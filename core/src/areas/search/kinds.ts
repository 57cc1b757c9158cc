import { t } from '../../language/translate';
import { reasonOf } from '../../language/reasons';
import { linkedNames, recordSearch, type RecordSearch } from '../../records/record-search';
import { ROLE_NAMES } from '../../records/roles';
import { perLanguage } from '../../language/language';
import type { Entity, Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { dotted } from '../../values/dotted';
import { textSearch } from '../../values/text-search';
import { searchRegister } from '../assets/asset-search';
import { ASSET_STATUS_NAMES } from '../assets/model';
import { routeLabel, searchTransfers, transferTitle } from '../assets/transfers';
import { searchContracts } from '../contracts/lists';
import { everyCustodian, searchCustodians, searchHandovers } from '../custody/lists';
import { handoverTitle } from '../custody/names';
import { listEquipment, searchEquipment } from '../equipment/equipment-list';
import { searchVehicles } from '../fleet/lists';
import { searchUnits, searchUsers, unitList, userList } from '../organisation/lists';
import { unitName } from '../organisation/names';
import { everyStanding, searchPlans } from '../preventive/plan-lists';
import { machineName } from '../preventive/plan-meter';
import { requestSummary, requestTitle, searchRequests } from '../requests/requests';
import { countTitle } from '../stocktakes/count-document';
import type { Stocktake } from '../stocktakes/model';
import { ORDER_STATUS_NAMES } from '../work-orders/model';
import { orderLabel, targetBesideTitle } from '../work-orders/order-facts';
import { searchOrders } from '../work-orders/order-search';
import { isUnfinished } from '../work-orders/order-writes';
import { searchWriteOffs, writeOffTitle } from '../write-offs/write-offs';

export interface Findable {
  id: string;
  /** A paper's or an order's is a count, by which the newest comes first. */
  number?: number | string | null;
}

export interface Kind<Item extends Findable> {
  items(db: Reader, today: CalendarDate): readonly Item[];
  /** The one that the kind's own list has, so that both find the same. */
  search: RecordSearch<Item>;
  /** What is printed on it, and so may be scanned. */
  codes?(item: Item): (string | null | undefined)[];
  /** Closed, disposed of or gone, and so less likely to be meant. */
  isPast?(item: Item): boolean;
  words(db: Reader, item: Item): [title: string, detail: string | null];
}

const kind = <Item extends Findable>(rules: Kind<Item>) => rules as unknown as Kind<Findable>;

const searchCounts = recordSearch<Stocktake>(
  perLanguage(() => textSearch((count) => [countTitle(count)])),
  linkedNames(['unitId', 'unit']),
);

/** Of two that match equally well, the earlier kind comes first. */
export const KINDS = {
  unit: kind({
    items: (db) => unitList(db),
    search: recordSearch(() => searchUnits),
    isPast: ({ archivedAt }) => !!archivedAt,
    words: (_db, { name, address }) => [name, address],
  }),
  custodian: kind({
    items: (db) => everyCustodian(db),
    search: recordSearch(() => searchCustodians),
    codes: ({ reference }) => [reference],
    isPast: ({ retiredAt }) => !!retiredAt,
    words: (_db, { name, reference }) => [name, reference],
  }),
  user: kind({
    items: (db) => userList(db),
    search: recordSearch(searchUsers),
    codes: ({ email }) => [email],
    isPast: ({ active }) => !active,
    words: (_db, { displayName, role, email }) => [displayName, dotted(t(ROLE_NAMES[role]), email)],
  }),
  equipment: kind({
    items: listEquipment,
    search: recordSearch(() => searchEquipment),
    codes: ({ equipment, asset }) => [equipment.serial, asset?.serial],
    isPast: ({ asset }) => asset?.status === 'disposed',
    words: (db, { equipment, asset }) => [
      equipment.name,
      dotted(asset?.tag, unitName(db, equipment.unitId), asset?.location),
    ],
  }),
  vehicle: kind({
    items: (db) => db.all('vehicle'),
    search: recordSearch(() => searchVehicles),
    codes: ({ plate, plateKey }) => [plate, plateKey],
    words: (db, vehicle) => [machineName(vehicle), unitName(db, vehicle.unitId)],
  }),
  asset: kind({
    items: (db) => db.all('asset'),
    search: searchRegister,
    codes: ({ serial }) => [serial],
    isPast: ({ status }) => status === 'disposed',
    words: (db, { name, tag, status, unitId, location }) => [
      name,
      dotted(tag, status !== 'in_use' && t(ASSET_STATUS_NAMES[status]), unitName(db, unitId), location),
    ],
  }),
  contract: kind({
    items: (db) => db.all('contract'),
    search: recordSearch(() => searchContracts),
    codes: ({ number }) => [number],
    isPast: ({ status }) => status !== 'active',
    words: (_db, { supplierName, number }) => [supplierName, number],
  }),
  workOrder: kind({
    items: (db) => db.all('workOrder'),
    search: searchOrders,
    isPast: (order) => !isUnfinished(order),
    words: (db, order) => [
      orderLabel(order),
      dotted(t(ORDER_STATUS_NAMES[order.status]), targetBesideTitle(db, order), unitName(db, order.unitId)),
    ],
  }),
  preventivePlan: kind({
    items: everyStanding,
    search: recordSearch(() => searchPlans),
    isPast: ({ plan }) => !plan.active,
    words: (db, { plan, machine }) => [plan.title, dotted(machineName(machine), unitName(db, machine.unitId))],
  }),
  transfer: kind({
    items: (db) => db.all('transfer'),
    search: searchTransfers,
    isPast: ({ status }) => status === 'closed',
    words: (db, transfer) => [transferTitle(transfer), dotted(routeLabel(db, transfer), reasonOf(transfer))],
  }),
  moveRequest: kind({
    items: (db) => db.all('moveRequest'),
    search: searchRequests,
    isPast: ({ closedAt }) => !!closedAt,
    words: (db, request) => [requestTitle(request), requestSummary(db, request)],
  }),
  handover: kind({
    items: (db) => db.all('handover'),
    search: recordSearch(() => searchHandovers),
    isPast: () => true,
    words: (_db, handover) => [handoverTitle(handover), dotted(handover.receiver.name, handover.note)],
  }),
  writeOff: kind({
    items: (db) => db.all('writeOff'),
    search: recordSearch(() => searchWriteOffs),
    isPast: () => true,
    words: (_db, writeOff) => [writeOffTitle(writeOff), dotted(reasonOf(writeOff), writeOff.reference)],
  }),
  stocktake: kind({
    items: (db) => db.all('stocktake'),
    search: searchCounts,
    isPast: ({ status }) => status === 'closed',
    words: (db, count) => [countTitle(count), unitName(db, count.unitId)],
  }),
} satisfies Partial<Record<Entity, Kind<Findable>>>;

export type SearchKind = keyof typeof KINDS;

export const SEARCH_KINDS = Object.keys(KINDS) as SearchKind[];
