import type { ImportPlan } from '@fmm/core';
import { LRUCache } from 'lru-cache';
import type { Services } from '../services';
import { readCounter } from '../sync/counter';

const MOST_ROWS_KEPT = 50_000;

const previewed = new LRUCache<string, { question: string; plan: ImportPlan }>({
  maxSize: MOST_ROWS_KEPT,
  sizeCalculation: ({ plan }) => plan.rows.length + plan.problems.length + 1,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});

interface Asked {
  orgId: string;
  commit: boolean;
  /** All that the plan follows from, but for the organisation's records. */
  grounds: unknown;
}

/** Gives an import the plan of its preview, whose ops are checked already, if no record has changed in between. */
export async function planOnce(
  services: Services,
  { orgId, commit, grounds }: Asked,
  makePlan: () => Promise<ImportPlan>,
): Promise<ImportPlan> {
  const { epoch, position } = await readCounter(services, orgId);
  const question = JSON.stringify([epoch, position, grounds]);
  const known = previewed.get(orgId);
  previewed.delete(orgId);
  const plan = known?.question === question ? known.plan : await makePlan();
  // Other rows also go by what files have said, which can change while the position stands.
  if (!commit && plan.rows.every(({ outcome }) => outcome === 'created')) previewed.set(orgId, { question, plan });
  return plan;
}
