import type { Organisation, User } from '@fmm/core';
import type { Services } from '../services';
import { SetupError } from '../settings';
import type { CounterRow } from '../storage/schema';

export interface Listed extends Pick<CounterRow, 'standing' | 'storedBytes'> {
  organisation: Organisation;
  members: User[];
}

/** Every organisation on the server, the oldest first. */
export async function listOrganisations({ db, tables }: Services): Promise<Listed[]> {
  const listed: Listed[] = [];
  for (const { orgId, standing, storedBytes } of await db
    .selectFrom('counter')
    .selectAll()
    .orderBy('orgId')
    .execute()) {
    const [organisation] = (await tables.load(db, orgId, 'organisation')) as unknown as [Organisation];
    const users = (await tables.load(db, orgId, 'user')) as unknown as User[];
    const members = users.filter(
      ({ active, joinedAt, leftAt, deletedAt }) => active && joinedAt && !leftAt && !deletedAt,
    );
    listed.push({ organisation, members, standing, storedBytes });
  }
  return listed;
}

export async function organisationWithId(services: Services, id: string): Promise<Listed> {
  const found = (await listOrganisations(services)).find(({ organisation }) => organisation.id === id);
  if (!found) throw new SetupError('No organisation has this id. "organisations list" shows them.');
  return found;
}

/** Makes an organisation one of the operator's own, which have no quota. There is only ever one first. */
export async function liftQuota(services: Services, orgId: string, { asFirst = false } = {}): Promise<void> {
  const { standing } = await organisationWithId(services, orgId);
  if (standing === 'removing') throw new SetupError('This organisation is partly removed. Run "remove" again.');
  if (standing === 'first') return;
  await services.db.transaction().execute(async (trx) => {
    const counters = trx.updateTable('counter');
    if (asFirst) await counters.set({ standing: 'own' }).where('standing', '=', 'first').execute();
    await counters
      .set({ standing: asFirst ? 'first' : 'own', storedBytes: null })
      .where('orgId', '=', orgId)
      .execute();
  });
}
