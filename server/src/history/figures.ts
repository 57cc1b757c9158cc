import {
  addDays,
  complianceOf,
  complianceToSend,
  countResult,
  groupBy,
  reportToSend,
  REPORTS,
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

async function narrowToJobs(past: PastReader, period: ReportFilter): Promise<void> {
  await past.narrow(
    'maintenanceRecord',
    ['unitId', 'kind', 'workOrderId', 'doneAt', 'doneBy', 'costCents', ...TITLE],
    around('doneAt', period),
  );
  // An order that was finished offline may have been made on the server after it was closed.
  await past.narrow(
    'workOrder',
    ['unitId', 'departures', 'status', 'type', 'assigneeId', 'createdAt', 'doneAt', 'closedAt', ...TITLE],
    allOf(
      anyOf(isOpen('workOrder'), notBefore('closedAt', period), notBefore('createdAt', period)),
      anyOf(notAfter('createdAt', period), notAfter('doneAt', period), notAfter('closedAt', period)),
    ),
  );
}

export async function report(
  past: PastReader,
  { kind, rows = 'first', ...filter }: HistoryQuery<'report'>,
): Promise<HistoryAnswer<'report'>> {
  const setting = await past.setting();
  // Whatever is found missing later has the whole report worked out again.
  await past.read((db) => [db.all('unit'), db.all('withdrawal')]);
  if (kind === 'maintenance' || kind === 'financial') await narrowToJobs(past, filter);
  if (kind === 'fleet') {
    const fields = ['routeName', 'unitId', 'date', 'status', 'startKm', 'endKm'] as const;
    await past.narrow('routeRun', fields, around('date', filter));
  }
  const computed = await past.read((db) => REPORTS[kind].compute(db, filter, setting));
  return past.read(() => reportToSend(computed, rows));
}

export async function compliance(
  past: PastReader,
  { rows = 'first', ...query }: HistoryQuery<'compliance'>,
): Promise<HistoryAnswer<'compliance'>> {
  const viewpoint = await past.setting();
  await past.read((db) => [db.all('unit'), db.all('user')]);
  const compute = () => past.read((db) => complianceOf(db, query, viewpoint));
  // A run with no lines loads all that the plans need, so that the run over the years is made only once.
  await past.narrow('planOccurrence', [], anyOf());
  await compute();
  await past.narrow('planOccurrence', [...DUTY, ...OUTCOME, ...REASONS], around('dueOn', query));
  return complianceToSend(await compute(), rows);
}

export async function counts(past: PastReader): Promise<HistoryAnswer<'counts'>> {
  await past.read((db) => db.all('stocktake'));
  await past.narrow('stocktakeLine', ['outcome', 'seenAt'], allOf());
  const lines = await past.read((db) => groupBy(db.all('stocktakeLine'), ({ stocktakeId }) => stocktakeId));
  return { results: Object.fromEntries([...lines].map(([id, findings]) => [id, countResult(findings)])) };
}
