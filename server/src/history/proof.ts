import { addDays, evidenceOf, proofOf, totalsOfEvidence, type HistoryAnswer, type HistoryQuery } from '@fmm/core';
import { sql } from 'kysely';
import { allOf, anyOf, isSince, type Condition } from '../sync/first-sync/conditions';
import type { PastReader } from './past-reader';

const LINE = ['planId', 'orderId', 'title', 'unitId', 'assigneeId', 'dueOn', 'outcome', 'onTime'] as const;
const SETTLING = ['settledAt', 'settledBy', 'reason', 'reasonCode', 'reasonParams', 'postponeReason'] as const;
const WORK = ['unitId', 'kind', 'planId', 'workOrderId', 'roundId', 'visitId', 'doneAt', 'doneBy', 'notes'] as const;
const TITLE = ['title', 'titleCode', 'titleParams'] as const;

export async function proof(
  past: PastReader,
  { rows = 'first', ...query }: HistoryQuery<'proof'>,
): Promise<HistoryAnswer<'proof'>> {
  const viewpoint = await past.setting();
  // Wide enough for any zone.
  const thereAndThen = (field: string): Condition =>
    allOf(
      sql`${sql.id('unitId')} = ${query.unit}`,
      isSince(field, addDays(query.from, -2)),
      sql`${sql.id(field)} <= ${addDays(query.to, 2)}`,
    );
  const gather = () => past.read((db) => evidenceOf(db, query, viewpoint));

  // Whatever is found missing has the work done again, so the machines are loaded by a run without the long lists.
  for (const entity of ['planOccurrence', 'maintenanceRecord'] as const) await past.narrow(entity, [], anyOf());
  await gather();
  await past.narrow('planOccurrence', [...LINE, ...SETTLING], thereAndThen('dueOn'));
  await past.narrow('maintenanceRecord', [...WORK, ...TITLE], thereAndThen('doneAt'));
  await past.read((db) => {
    db.all('user');
    for (const { workOrderId, roundId, visitId } of db.all('maintenanceRecord')) {
      db.get('round', roundId);
      db.get('visit', visitId);
      db.get('workOrder', workOrderId);
      db.get('planOccurrence', workOrderId);
      if (workOrderId) db.find('checklistAnswer', 'workOrderId', workOrderId);
    }
  });
  const evidence = await gather();
  return past.read((db) =>
    rows === 'all' ? proofOf(db, evidence, viewpoint) : { totals: totalsOfEvidence(evidence), tables: [] },
  );
}
