import { Overlay, runOp, type Actor, type Intent, type RowPlan, type Source } from '@fmm/core';
import { HttpError } from '../http/errors';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { applyAll, opsFor } from '../sync/apply-ops';
import type { DatedOp } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';

/** For each row, the reason if the rules refuse it. */
export type Refusals = (string | undefined)[];

/** Runs each group of ops in memory, all of a group or none. */
function rehearse(source: Source, actor: Actor, groups: readonly DatedOp[][]): Refusals {
  const world = new Overlay(source);
  const numbers = {};
  return groups.map((ops) => {
    const trial = ops.length > 1 ? new Overlay(world) : world;
    const writes = [];
    for (const { op, at } of ops) {
      const outcome = runOp(trial, op, { actor, now: at, numbers });
      if (outcome.result !== 'applied') return outcome.reason;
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

async function apply(writer: Writer, actor: Actor, groups: readonly DatedOp[][]): Promise<Refusals> {
  const ops = groups.flat();
  ops.forEach(({ op }, place) => (op.opId = String(place)));
  return (await writer.apply(actor, ops)).map(({ reason }) => reason);
}

/** Stores the new units and the rows in one transaction. A row is stored whole or not at all. */
export function storeRows(
  services: Services,
  actor: Actor,
  newUnits: readonly Intent[],
  rows: readonly RowPlan[],
): Promise<Refusals> {
  const groups = opsOfEach(services, rows);
  return writeTo(services, actor.orgId, async (writer) => {
    if (newUnits.length > 0) await applyAll(writer, actor, newUnits, services.now());
    // A row of one op is all or nothing by itself, so only rows of several need a rehearsal.
    if (groups.every((ops) => ops.length <= 1)) {
      const refusals = await apply(writer, actor, groups);
      let answered = 0;
      return groups.map((ops) => (ops.length > 0 ? refusals[answered++] : undefined));
    }
    const refusals = await writer.read((source) => rehearse(source, actor, groups));
    const reason = (
      await apply(
        writer,
        actor,
        groups.filter((_, at) => !refusals[at]),
      )
    ).find(Boolean);
    if (reason) throw new HttpError(422, 'refused', `The import stopped: ${reason}.`);
    return refusals;
  });
}
