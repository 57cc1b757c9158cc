import {
  coded,
  inChunks,
  Overlay,
  runOp,
  SYSTEM_USER_ID,
  type AnyRecord,
  type Circumstances,
  type Instant,
  type Op,
  type Outcome,
} from '@fmm/core';
import type { Connection } from '../storage/database';
import type { CounterRow, Db, Schema } from '../storage/schema';
import { ROWS_PER_STATEMENT } from '../storage/write-rows';

export const LATER_EDIT_KEPT = coded(
  'edit.laterKept',
  'The server was restored, and a later edit of the same details was kept over this one',
);
/** A request's time under way shifts its ops by less than this. */
const TRAVEL_MS = 60_000;

/** Ops that undo each other name no field, so each pair is given one. */
const SWITCHED_BY: Record<string, string> = {
  'unit archive': 'archivedAt',
  'unit restore': 'archivedAt',
  'user requestDeletion': 'deletionRequestedAt',
  'user keep': 'deletionRequestedAt',
};

type EditTime = Schema['editTime'];
export type StoredEditTimes = Map<string, EditTime>;

const keyOf = (entityId: string, field: string): string => `${entityId} ${field}`;
const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** A device's own dates keep its edits in order with what it had seen, so they count unless its clock is off. */
const madeAt = ({ createdAt }: Op, now: Instant): Instant =>
  Math.abs(Date.parse(createdAt) - Date.parse(now)) < TRAVEL_MS ? new Date(createdAt).toISOString() : now;

/** The times at which these ops' records were edited. An organisation that was never restored keeps none. */
export async function loadEditTimes(
  { db, engine }: Connection,
  { orgId, restoredAt }: CounterRow,
  ops: readonly { op: Op; at: Instant }[],
): Promise<StoredEditTimes> {
  const ids = ops.flatMap(({ op, at }) => (restoredAt && madeAt(op, at) <= restoredAt ? [op.entityId] : []));
  if (ids.length === 0) return new Map();
  const ofOrganisation = db.selectFrom('editTime').selectAll().where('orgId', '=', orgId);
  const rows = await ofOrganisation.where(engine.isAnyOf('entityId', ids)).execute();
  return new Map(rows.map((row) => [keyOf(row.entityId, row.field), row]));
}

/**
 * After a restore, devices send their work again in the order in which they happen to connect. So the time of each
 * field's last edit is kept, and an op from before the restore leaves alone what was edited after it was made.
 * The audit log would not do: a correction back to the restored value changes nothing, and has no entry.
 */
export class EditTimes {
  private readonly noted = new Map<string, EditTime>();

  constructor(
    private readonly counter: CounterRow,
    private readonly stored: StoredEditTimes,
  ) {}

  /** Stands in for `runOp`. */
  run(world: Overlay, op: Op, circumstances: Circumstances): Outcome {
    const { orgId, restoredAt } = this.counter;
    const record = restoredAt && circumstances.actor.id !== SYSTEM_USER_ID && world.get(op.entity, op.entityId);
    if (!record) return runOp(world, op, circumstances);
    const at = madeAt(op, circumstances.now);
    const named = Object.keys(op.payload).filter((field) => Object.hasOwn(record, field));
    const switched = SWITCHED_BY[`${op.entity} ${op.op}`];
    if (switched) named.push(switched);
    const editedLater = named.filter((field) => (this.timeOf(op, field) ?? '') > at);
    const outcome = runSparing(at <= restoredAt ? editedLater : [], record, world, op, circumstances);
    for (const field of outcome.result === 'applied' ? named : []) {
      if (!editedLater.includes(field))
        this.noted.set(keyOf(op.entityId, field), { orgId, entityId: op.entityId, field, at });
    }
    return outcome;
  }

  async save(trx: Db): Promise<void> {
    for (const rows of inChunks([...this.noted.values()], ROWS_PER_STATEMENT)) {
      await trx
        .insertInto('editTime')
        .values(rows)
        .onConflict((clash) =>
          clash
            .columns(['orgId', 'entityId', 'field'])
            .doUpdateSet(({ ref }) => ({ at: ref('excluded.at') }))
            .whereRef('excluded.at', '>', 'editTime.at'),
        )
        .execute();
    }
  }

  private timeOf({ entityId }: Op, field: string): Instant | undefined {
    return (this.noted.get(keyOf(entityId, field)) ?? this.stored.get(keyOf(entityId, field)))?.at;
  }
}

/** Runs an op without those of the fields that it would overwrite. */
function runSparing(
  fields: string[],
  record: AnyRecord,
  world: Overlay,
  op: Op,
  circumstances: Circumstances,
): Outcome {
  if (fields.length === 0) return runOp(world, op, circumstances);
  const trial = new Overlay(world);
  runOp(trial, op, { ...circumstances, numbers: { ...circumstances.numbers } });
  const changed = fields.filter((field) => differ(trial.get(op.entity, op.entityId)?.[field], record[field]));
  // A step such as skipping a service names the field that it moves on from, which is no edit of it.
  const given = op.payload as Record<string, unknown>;
  const overwritten = changed.filter((field) => differ(given[field], record[field]));
  if (overwritten.length === 0) return runOp(world, op, circumstances);

  const payload = Object.fromEntries(Object.entries(given).filter(([field]) => !overwritten.includes(field)));
  const rest = Object.keys(payload).length > 0 ? runOp(world, { ...op, payload }, circumstances) : undefined;
  // What is left of any op but an update may be no op at all, and then there is nothing to apply.
  if (rest && rest.result !== 'applied' && op.op === 'update') return rest;
  return { result: 'applied', writes: rest?.result === 'applied' ? rest.writes : [], notice: LATER_EDIT_KEPT };
}
