import {
  ENTITIES,
  field,
  isInstant,
  MAX_OPS_IN_BATCH,
  toInstant,
  type Instant,
  type Op,
  type OpResult,
} from '@fmm/core';
import { mixed, object, ValidationError } from 'yup';
import type { DatedOp } from './run-batch';

const instant = (label: string) =>
  field
    .text(label, 40)
    .test('instant', '${path} must be a time in ISO 8601', (value) => value == null || isInstant(value));

export const opSchema = object({
  opId: field.id('opId').required(),
  entity: field.choice('entity', ENTITIES).required(),
  entityId: field.id('entityId').required(),
  op: field.text('op', 40).required(),
  payload: object().typeError('payload must be an object').nullable(),
  baseVersion: field.whole('baseVersion', 0, 1e9).nullable(),
  createdAt: instant('createdAt').required(),
})
  .typeError('An op must be an object')
  .required('An op must be an object');

export const batchSchema = object({
  // Each op is checked by itself, so that a bad one doesn't stop the others.
  ops: field.list('ops', mixed().nullable(), MAX_OPS_IN_BATCH).required(),
  sentAt: instant('sentAt').nullable(),
});

/** Checks an op's envelope and moves its time from the device's clock to the server's. */
export function readOp(sent: unknown, sentAt: Instant | null | undefined, now: Instant): DatedOp | OpResult {
  try {
    const envelope = opSchema.validateSync(sent, { strict: true, disableStackTrace: true });
    const { opId, entity, entityId, createdAt } = envelope;
    const op: Op = {
      opId,
      entity,
      entityId,
      op: envelope.op,
      payload: envelope.payload ?? {},
      baseVersion: envelope.baseVersion ?? undefined,
      createdAt,
    };
    const serverTime = Date.parse(now);
    const shifted = Date.parse(createdAt) + (sentAt ? serverTime - Date.parse(sentAt) : 0);
    return { op, at: toInstant(Math.max(0, Math.min(shifted, serverTime))) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const opId = (sent as Partial<Op> | null)?.opId;
    return { opId: typeof opId === 'string' ? opId : '', result: 'rejected', reason: error.message };
  }
}
