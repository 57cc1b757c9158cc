import {
  inEnglish,
  Overlay,
  runOp,
  type Actor,
  type Intent,
  type OpResult,
  type RowPlan,
  type Source,
} from '@fmm/core';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import { opsFor } from '../sync/apply-ops';
import { reasonIn } from '../sync/result-words';
import type { DatedOp } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';
import { foresee } from './foresee';
import type { Journal } from './journal';

/** For each row, the reason if the rules refuse it. */
export type Refusals = (Pick<OpResult, 'reason' | 'code' | 'params'> | undefined)[];

/** Runs each group of ops in memory, all of a group or none. */
function rehearse(source: Source, actor: Actor, groups: readonly DatedOp[][]): Refusals {
  const world = new Overlay(source);
  const numbers = {};
  return groups.map((ops) => {
    const trial = ops.length > 1 ? new Overlay(world) : world;
    const writes = [];
    for (const { op, at } of ops) {
      const outcome = runOp(trial, op, { actor, now: at, numbers });
      if (outcome.result !== 'applied') {
        const { code, params } = outcome.reason;
        return { reason: inEnglish(outcome.reason), code, params };
      }
      if (trial !== world) writes.push(...outcome.writes);
    }
    for (const { entity, after } of writes) world.written.put(entity, after);
    return undefined;
  });
}

// An op's payload is checked only the first time that it runs, so an import takes over its preview's ops.
const previewedOps = new WeakMap<RowPlan, DatedOp[]>();

function opsOfEach({ now }: Services, rows: readonly RowPlan[]): DatedOp[][] {
  const at = now();
  return rows.map((row) => previewedOps.get(row)?.map(({ op }) => ({ op, at })) ?? opsFor(row.intents, at));
}

/** Tries the rows as if the new units were there, and writes nothing. */
export async function checkRows(
  services: Services,
  actor: Actor,
  newUnits: readonly Intent[],
  rows: readonly RowPlan[],
): Promise<Refusals> {
  const groups = [opsFor(newUnits, services.now()), ...opsOfEach(services, rows)];
  rows.forEach((row, at) => previewedOps.set(row, groups[at + 1] ?? []));
  const source = new LoadingSource(services.tables, services.db, actor.orgId);
  await source.untilLoaded(() => foresee(source, groups.flat()));
  return (await source.untilLoaded(() => rehearse(source, actor, groups))).slice(1);
}

/** Undoes a transaction in which the rules took only a part of some rows, or none of a new unit's. */
class RowsTorn extends Error {
  constructor(readonly refusals: Refusals) {
    super();
  }
}

/** Runs the groups after some ops that must all be applied. */
export async function rehearseWhole(
  writer: Writer,
  author: Actor,
  needed: DatedOp[],
  groups: readonly DatedOp[][] = [],
) {
  const ops = needed.concat(...groups);
  ops.forEach(({ op }, place) => (op.opId = String(place)));
  const batch = await writer.rehearse({ author, ops, foresee });
  const { results } = batch;
  const lacking = results.slice(0, needed.length).find(({ result }) => result !== 'applied');
  if (lacking) throw new HttpError(422, 'refused', reasonIn(lacking));
  let answered = needed.length;
  let torn = false;
  const refusals = groups.map(({ length }) => {
    const refused = results.slice(answered, (answered += length)).filter(({ result }) => result !== 'applied');
    torn ||= refused.length > 0 && refused.length < length;
    return refused[0];
  });
  if (torn) throw new RowsTorn(refusals);
  return { batch, refusals };
}

/** Of these units, those that a row is stored in. */
export function unitsInUse(units: readonly Intent[], rows: readonly RowPlan[], refusals: Refusals = []): Intent[] {
  const used = new Set(rows.map(({ unitId }, at) => (refusals[at] ? undefined : unitId)));
  return units.filter(([, id]) => used.has(id));
}

const LEFT_OUT: Partial<RowPlan> = { outcome: 'unchanged', intents: [], sayings: [], unitId: undefined };

/** Stores the rows, and the new units that they are in, in one transaction. A row is stored whole or not at all. */
export async function storeRows(
  services: Services,
  journal: Journal,
  actor: Actor,
  newUnits: readonly Intent[],
  rows: readonly RowPlan[],
): Promise<Refusals> {
  try {
    return await writeTo(services, actor.orgId, async (writer) => {
      const units = unitsInUse(newUnits, rows);
      const { batch, refusals } = await rehearseWhole(
        writer,
        actor,
        opsFor(units, services.now()),
        opsOfEach(services, rows),
      );
      if (unitsInUse(units, rows, refusals).length < units.length) throw new RowsTorn(refusals);
      await journal.store(
        writer,
        batch,
        rows.filter((_, at) => !refusals[at]),
      );
      return refusals;
    });
  } catch (error) {
    if (!(error instanceof RowsTorn)) throw error;
    const rest = rows.map((row, at) => (error.refusals[at] ? { ...row, ...LEFT_OUT } : row));
    const refusals = await storeRows(services, journal, actor, newUnits, rest);
    return refusals.map((refusal, at) => error.refusals[at] ?? refusal);
  }
}
