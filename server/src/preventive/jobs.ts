import { compareKeys, dateIn, inChunks, type Intent } from '@fmm/core';
import type { Job } from '../jobs/job';
import { openOrganisations } from '../jobs/open-organisations';
import type { Services } from '../services';
import { anyTables } from '../storage/schema';
import { applyOps, opsFor, systemActor } from '../sync/apply-ops';

// People's own changes wait while a batch holds the organisation's lock.
const PLANS_PER_BATCH = 1000;

/**
 * Opens the orders whose day has come. Each plan is looked at again under the write lock, so passes may overlap.
 * With nothing due, a pass is one look into an index for each organisation. Gives the number of plans reviewed.
 */
export async function openDueOrders(services: Services): Promise<number> {
  let lookedAt = 0;
  const tables = anyTables(services.db);
  const now = services.now();
  for (const { id, timeZone } of await openOrganisations(services)) {
    const due = await tables
      .selectFrom('preventivePlan')
      .select(['id', 'targetId'])
      .where('orgId', '=', id)
      .where('opensOn', '<=', dateIn(now, timeZone))
      .execute();
    lookedAt += due.length;
    // A plan is loaded with the others on its machine, so those go in one batch.
    due.sort((a, b) => compareKeys(a.targetId as string, b.targetId as string));
    for (const plans of inChunks(due, PLANS_PER_BATCH)) {
      const intents = plans.map((plan): Intent => ['preventivePlan catchUp', plan.id as string, {}]);
      await applyOps(services, systemActor(id), opsFor(intents, now));
    }
  }
  return lookedAt;
}

export const preventiveJobs: Job[] = [{ name: 'Open due orders', everyMs: 20_000, run: openDueOrders }];
