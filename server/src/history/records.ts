import {
  asPast,
  compareKeys,
  locatedReadings,
  NOBODY,
  pastOf,
  recordsWithIds,
  searchOrders,
  servicesOf,
  type HistoryQuery,
  type Past,
} from '@fmm/core';
import { sql } from 'kysely';
import { allOf, type Condition } from '../sync/first-sync/conditions';
import type { PastReader } from './past-reader';

const MOST_ORDERS = 500;
const MOST_LOCATIONS = 10_000;

export const record = (past: PastReader, { entity, id, with: more }: HistoryQuery<'record'>): Promise<Past> =>
  past.read((db) => (more === 'answers' ? servicesOf(db, id) : pastOf(db, entity, id)));

export const records = (past: PastReader, { ids }: HistoryQuery<'records'>): Promise<Past> =>
  past.read((db) => recordsWithIds(db, ids.split(',')));

/** The first of these records, whole. */
async function latest(
  past: PastReader,
  entity: 'workOrder' | 'odometerReading',
  found: { id: string }[],
  most: number,
) {
  const sent = found.slice(0, most);
  return past.read((db) => asPast({ [entity]: sent.map(({ id }) => db.get(entity, id)) }, found.length - sent.length));
}

export async function orders(past: PastReader, query: HistoryQuery<'orders'>): Promise<Past> {
  const { before, search = '', status, priority, type, unit: unitId, assignee: assigneeId } = query;
  const chosen = Object.entries({ status, priority, type, unitId, assigneeId }).filter(([, value]) => value);
  const conditions: Condition[] = [
    sql`${sql.id('closedAt')} < ${before}`,
    ...chosen.map(([field, value]) =>
      field === 'assigneeId' && value === NOBODY
        ? sql<boolean>`${sql.id(field)} is null`
        : sql<boolean>`${sql.id(field)} = ${value}`,
    ),
  ];
  const words = ['title', 'titleCode', 'titleParams', 'description', 'descriptionCode', 'descriptionParams'] as const;
  await past.narrow(
    'workOrder',
    ['unitId', 'closedAt', ...(search ? ([...words, 'number', 'location', 'assigneeId'] as const) : [])],
    allOf(...conditions),
  );
  const found = await past.read((db) => [...searchOrders(db, db.all('workOrder'), search)]);
  found.sort((a, b) => compareKeys(b.closedAt ?? '', a.closedAt ?? ''));
  return latest(past, 'workOrder', found, MOST_ORDERS);
}

export async function locations(past: PastReader, { before }: HistoryQuery<'locations'>): Promise<Past> {
  await past.narrow(
    'odometerReading',
    ['readAt', 'km', 'lat', 'lng'],
    sql`${sql.id('readAt')} < ${before} and lat is not null`,
  );
  const found = await past.read((db) => locatedReadings(db.all('odometerReading')));
  return latest(past, 'odometerReading', found, MOST_LOCATIONS);
}
