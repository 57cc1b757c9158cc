import { dateIn, missingRuns, SourceReader, type Intent } from '@fmm/core';
import type { Job } from '../jobs/job';
import { openOrganisations } from '../jobs/open-organisations';
import type { Services } from '../services';
import { anyTables } from '../storage/schema';
import { opsFor, systemActor } from '../sync/apply-ops';
import { writeTo } from '../sync/writer';

function planRunsOf(services: Services, orgId: string): Promise<void> {
  const now = services.now();
  return writeTo(services, orgId, async (writer) => {
    const intents = await writer.read((source) => {
      const db = new SourceReader(source);
      const organisation = db.get('organisation', orgId);
      const runs = organisation ? missingRuns(db, dateIn(now, organisation.timeZone)) : [];
      return runs.map(({ id, routeId, date }): Intent => ['routeRun create', id, { routeId, date }]);
    });
    if (intents.length > 0) await writer.apply(systemActor(orgId), opsFor(intents, now));
  });
}

/** Stores each day's runs, so that one which nobody touches still counts as missed. */
export async function planRuns(services: Services): Promise<void> {
  const withRoutes = await anyTables(services.db)
    .selectFrom('route')
    .select('orgId')
    .distinct()
    .where('deletedAt', 'is', null)
    .execute();
  const routed = new Set(withRoutes.map(({ orgId }) => orgId));
  for (const { id: orgId } of (await openOrganisations(services)).filter(({ id }) => routed.has(id))) {
    await planRunsOf(services, orgId).catch((error: unknown) =>
      services.log.error({ err: error, orgId }, "An organisation's runs could not be planned"),
    );
  }
}

export const fleetJobs: Job[] = [{ name: 'plan runs', everyMs: 5 * 60_000, run: planRuns }];
