import { canSee, groupBy, subjectOf, type Actor, type LastChange, type OpResult } from '@fmm/core';
import { entriesWithIds } from '../audit/entries';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import type { DatedOp } from './run-batch';

/** For each of these records and each kind of change, the latest that someone else made. Newest first. */
async function othersChanges({ db }: Services, { id, orgId }: Actor, entityIds: string[]) {
  const latest = await db
    .selectFrom('auditEntry')
    // In this order, so that the records' own few entries are read and not all of the organisation's.
    .crossJoin('term as author')
    .select(({ fn }) => fn.max('auditEntry.id').$castTo<number>().as('id'))
    .where('entityId', 'in', entityIds)
    .whereRef('author.id', '=', 'userTerm')
    .where('author.orgId', '=', orgId)
    .where('author.text', '!=', id)
    .groupBy(['entityId', 'actionTerm'])
    .execute();
  const entries = await entriesWithIds(
    db,
    latest.map((row) => row.id),
  );
  const changes = entries.filter(({ action }) => !['create', 'login', 'export'].includes(action));
  return groupBy(
    changes.sort((a, b) => b.id - a.id),
    ({ entityId }) => entityId,
  );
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
