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
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { applyAll, opsFor } from '../sync/apply-ops';
import type { DatedOp } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';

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

function opsOfEach({ now }: Services, rows: readonly RowPlan[]): DatedOp[][] {
  const at = now();
  return rows.map(({ intents }) => opsFor(intents, at));
}

/** Tries the rows as if the new units were there, and writes nothing. */
export async function checkRows(
  services: Services,
  actor: Actor,
  newUnits: readonly Intent[],
  rows: readonly RowPlan[],
): Promise<Refusals> {
  const groups = [opsFor(newUnits, services.now()), ...opsOfEach(services, rows)];
  return (await readRecords(services, actor.orgId, (source) => rehearse(source, actor, groups))).slice(1);
}

/** Undoes a transaction in which the rules took only a part of some rows, or none of a new unit's. */
class RowsTorn extends Error {
  constructor(readonly refusals: Refusals) {
    super();
  }
}

async function applyWhole(writer: Writer, actor: Actor, groups: readonly DatedOp[][]): Promise<Refusals> {
  const ops = groups.flat();
  ops.forEach(({ op }, place) => (op.opId = String(place)));
  const results = await writer.apply(actor, ops);
  let answered = 0;
  let torn = false;
  const refusals = groups.map(({ length }) => {
    const refused = results.slice(answered, (answered += length)).filter(({ result }) => result !== 'applied');
    torn ||= refused.length > 0 && refused.length < length;
    return refused[0];
  });
  if (torn) throw new RowsTorn(refusals);
  return refusals;
}

/** Of these units, those that a row is stored in. */
export function unitsInUse(units: readonly Intent[], rows: readonly RowPlan[], refusals: Refusals = []): Intent[] {
  const used = new Set(rows.map(({ unitId }, at) => (refusals[at] ? undefined : unitId)));
  return units.filter(([, id]) => used.has(id));
}

/** Stores the rows, and the new units that they are in, in one transaction. A row is stored whole or not at all. */
export async function storeRows(
  services: Services,
  actor: Actor,
  newUnits: readonly Intent[],
  rows: readonly RowPlan[],
): Promise<Refusals> {
  try {
    return await writeTo(services, actor.orgId, async (writer) => {
      const units = unitsInUse(newUnits, rows);
      if (units.length > 0) await applyAll(writer, actor, units, services.now());
      const refusals = await applyWhole(writer, actor, opsOfEach(services, rows));
      if (unitsInUse(units, rows, refusals).length < units.length) throw new RowsTorn(refusals);
      return refusals;
    });
  } catch (error) {
    if (!(error instanceof RowsTorn)) throw error;
    const rest = rows.map((row, at) => (error.refusals[at] ? { ...row, intents: [], unitId: undefined } : row));
    const refusals = await storeRows(services, actor, newUnits, rest);
    return refusals.map((refusal, at) => error.refusals[at] ?? refusal);
  }
}
