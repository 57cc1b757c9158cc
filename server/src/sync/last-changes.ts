import { canSee, groupBy, subjectOf, type Actor, type LastChange, type OpResult } from '@fmm/core';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import type { DatedOp } from './run-batch';

/** For each of these records and each kind of change, the latest that someone else made. Newest first. */
async function othersChanges({ db }: Services, { id, orgId }: Actor, entityIds: string[]) {
  const latest = db
    .selectFrom('auditEntry')
    .select(({ fn }) => fn.max('id').as('id'))
    .where('orgId', '=', orgId)
    .where('entityId', 'in', entityIds)
    .where('userId', '!=', id)
    .where('action', 'not in', ['create', 'login'])
    .groupBy(['entityId', 'action']);
  const rows = await db
    .selectFrom('auditEntry')
    .select(['entityId', 'userId', 'action', 'at'])
    .where('id', 'in', latest)
    .orderBy('id', 'desc')
    .execute();
  return groupBy(rows, ({ entityId }) => entityId);
}

/** Adds to each refusal who else last changed the record that it is about, if its author may see that record. */
export async function nameLastChanges(
  services: Services,
  author: Actor,
  ops: readonly DatedOp[],
  results: readonly OpResult[],
): Promise<void> {
  const refused = ops.flatMap(({ op }, at) => {
    const result = results[at];
    return result && result.result !== 'applied' ? [{ op, result }] : [];
  });
  if (refused.length === 0) return;
  const inSight = await readRecords(services, author.orgId, (source) =>
    refused.flatMap(({ op, result }) => {
      const { entity, id } = subjectOf(source, op);
      const record = source.get(entity, id);
      return record && canSee(source, author, entity, record) ? [{ op, result, id }] : [];
    }),
  );
  if (inSight.length === 0) return;
  const changes = await othersChanges(services, author, [...new Set(inSight.map(({ id }) => id))]);
  for (const { op, result, id } of inSight) {
    const others = changes.get(id) ?? [];
    const change = others.find(({ action }) => action === 'delete' || action === op.op) ?? others[0];
    if (change) result.lastChange = { userId: change.userId, action: change.action, at: change.at } as LastChange;
  }
}
