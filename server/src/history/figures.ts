import {
  addDays,
  complianceOf,
  complianceToSend,
  countResult,
  groupBy,
  orderCostCents,
  REPORTS,
  reportToSend,
  type Entity,
  type HistoryAnswer,
  type HistoryQuery,
  type ReportFilter,
} from '@fmm/core';
import { sql } from 'kysely';
import { allOf, anyOf, isOpen, isSince, type Condition } from '../sync/first-sync/conditions';
import type { PastReader } from './past-reader';

// Wide enough for any zone, and for work that is dated at the end of the day on which it was closed.
const MARGIN_DAYS = 3;

const notBefore = (field: string, { from }: ReportFilter): Condition => isSince(field, addDays(from, -MARGIN_DAYS));

const notAfter = (field: string, { to }: ReportFilter): Condition =>
  sql`${sql.id(field)} <= ${addDays(to, MARGIN_DAYS)}`;

const around = (field: string, period: ReportFilter): Condition =>
  allOf(notBefore(field, period), notAfter(field, period));

const TITLE = ['title', 'titleCode', 'titleParams'] as const;
const DUTY = ['planId', 'orderId', 'title', 'unitId', 'assigneeId', 'dueOn'] as const;
const OUTCOME = ['outcome', 'onTime', 'settledAt', 'settledBy'] as const;
const REASONS = ['reason', 'reasonCode', 'reasonParams', 'postponeReason'] as const;

/** Whatever is found missing has the work done again, so all else is loaded by a run without the long lists. */
async function rehearse(past: PastReader, longLists: Entity[], compute: () => Promise<unknown>): Promise<void> {
  await past.read((db) => [db.all('unit'), db.all('user')]);
  for (const entity of longLists) await past.narrow(entity, [], anyOf());
  await compute();
}

const JOB = ['unitId', 'kind', 'doneAt', 'costCents'] as const;
const SPELL = ['unitId', 'departures', 'status', 'type', 'targetType', 'createdAt', 'doneAt', 'closedAt'] as const;

/** The few rows of a screen load their whole records. For an export, their fields come with the lists. */
async function narrowToJobs(past: PastReader, period: ReportFilter, { onlyCosts = false, listsAll = false }) {
  await past.narrow(
    'maintenanceRecord',
    listsAll ? [...JOB, 'workOrderId', 'doneBy', 'targetType', 'targetId', ...TITLE] : JOB,
    allOf(around('doneAt', period), onlyCosts ? sql`${sql.id('costCents')} <> 0` : allOf()),
    { alsoById: listsAll, bare: true },
  );
  // An order that was finished offline may have been made on the server after it was closed.
  await past.narrow(
    'workOrder',
    listsAll ? [...SPELL, 'number', 'assigneeId', ...TITLE] : SPELL,
    allOf(
      anyOf(isOpen('workOrder'), notBefore('closedAt', period), notBefore('createdAt', period)),
      anyOf(notAfter('createdAt', period), notAfter('doneAt', period), notAfter('closedAt', period)),
      onlyCosts ? sql`${sql.id('targetType')} = 'none'` : allOf(),
    ),
    { alsoById: listsAll, bare: true },
  );
  await past.read((db) => {
    for (const { id, targetType } of db.all('workOrder')) if (targetType === 'none') orderCostCents(db, id);
  });
}

export async function report(
  past: PastReader,
  { kind, rows = 'first', ...filter }: HistoryQuery<'report'>,
): Promise<HistoryAnswer<'report'>> {
  const setting = await past.setting();
  const compute = () => past.read((db) => REPORTS[kind].compute(db, filter, setting));
  if (kind === 'maintenance' || kind === 'financial') {
    await rehearse(past, ['maintenanceRecord', 'workOrder'], compute);
    await narrowToJobs(past, filter, kind === 'financial' ? { onlyCosts: true } : { listsAll: rows === 'all' });
  } else if (kind === 'fleet') {
    await past.narrow(
      'routeRun',
      ['routeName', 'unitId', 'date', 'status', 'startKm', 'endKm', 'replacedKm'],
      around('date', filter),
    );
  }
  const computed = await compute();
  return past.read(() => reportToSend(computed, rows));
}

export async function compliance(
  past: PastReader,
  { rows = 'first', ...query }: HistoryQuery<'compliance'>,
): Promise<HistoryAnswer<'compliance'>> {
  const viewpoint = await past.setting();
  const compute = () => past.read((db) => complianceOf(db, query, viewpoint));
  await rehearse(past, ['planOccurrence'], compute);
  await past.narrow('planOccurrence', [...DUTY, ...OUTCOME, ...REASONS], around('dueOn', query));
  return complianceToSend(await compute(), rows);
}

export async function counts(past: PastReader): Promise<HistoryAnswer<'counts'>> {
  await past.read((db) => db.all('stocktake'));
  await past.narrow('stocktakeLine', ['outcome', 'seenAt'], allOf());
  const lines = await past.read((db) => groupBy(db.all('stocktakeLine'), ({ stocktakeId }) => stocktakeId));
  return { results: Object.fromEntries([...lines].map(([id, findings]) => [id, countResult(findings)])) };
}
