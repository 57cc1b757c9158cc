import {
  coded,
  ENTITIES,
  field,
  isInstant,
  MAX_OPS_IN_BATCH,
  problemWith,
  toInstant,
  type Instant,
  type Op,
  type OpResult,
} from '@fmm/core';
import { Ajv } from 'ajv';
import type { FastifyRequest } from 'fastify';
import { mixed, object, type InferType } from 'yup';
import { jsonSchemaOf, ref } from '../openapi/json-schema';
import { letOthersIn } from '../workload/pace';
import { refusal } from './answers';
import type { DatedOp } from './run-batch';

const instant = (label: string) =>
  field
    .text(label, 40)
    .meta({ jsonSchema: { maxLength: 40, format: 'date-time' } })
    .test(
      'instant',
      field.about((label) => coded('field.notInstant', '{label} must be a time in ISO 8601', { label })),
      (value) => value == null || isInstant(value),
    );

const NOT_AN_OP = coded('op.notObject', 'An op must be an object');

export const opSchema = object({
  opId: field.id('opId').required().meta({
    description:
      'Made by the sender. A repeated one gets its first result and changes nothing, so a refused op needs a new one to be tried again.',
  }),
  entity: field.choice('entity', ENTITIES).required(),
  entityId: field
    .id('entityId')
    .required()
    .meta({ description: 'The record that the op is about. For a `create`, a new id that the sender makes.' }),
  op: field.text('op', 40).required(),
  payload: object().typeError(coded('op.payloadNotObject', 'payload must be an object')).nullable(),
  baseVersion: field.whole('baseVersion', 0, 1e9).nullable().meta({
    description:
      "The record's `version` as the sender saw it. With it, a `status` op conflicts if anyone else has changed the status since.",
  }),
  createdAt: instant('createdAt').required().meta({ description: 'When the person made the change.' }),
})
  .typeError(NOT_AN_OP)
  .required(NOT_AN_OP);

export const batchSchema = object({
  // Each op is checked by itself, so that a bad one doesn't stop the others.
  ops: field
    .list(
      'ops',
      mixed()
        .nullable()
        .meta({ jsonSchema: ref('Op') }),
      MAX_OPS_IN_BATCH,
    )
    .required(),
  sentAt: instant('sentAt').nullable().meta({
    description: "The time by the sender's clock. The server corrects each `createdAt` by the difference from its own.",
  }),
});

/** Yup looks at every entry even of a list that is too long, so it gets only enough to refuse. */
export async function cutOverlongBatch(request: FastifyRequest): Promise<void> {
  const ops = (request.body as { ops?: unknown } | undefined)?.ops;
  if (Array.isArray(ops) && ops.length > MAX_OPS_IN_BATCH) request.body = { ops: ops.slice(0, MAX_OPS_IN_BATCH + 1) };
}

// Yup takes as long over an envelope as the rules over its op. Compiled, the same schema passes a sound one at once.
const isSound = new Ajv({ formats: { 'date-time': isInstant }, allowUnionTypes: true }).compile(jsonSchemaOf(opSchema));

/** Checks an op's envelope and moves its time from the device's clock to the server's. */
function readOp(sent: unknown, sentAt: Instant | null | undefined, now: Instant): DatedOp | OpResult {
  const problem = !isSound(sent) && problemWith(opSchema, sent);
  if (problem) {
    const opId = (sent as Partial<Op> | null)?.opId;
    return { opId: typeof opId === 'string' ? opId : '', ...refusal('rejected', problem) };
  }
  const { opId, entity, entityId, op, payload, baseVersion, createdAt } = sent as InferType<typeof opSchema>;
  const serverTime = Date.parse(now);
  const shifted = Date.parse(createdAt) + (sentAt ? serverTime - Date.parse(sentAt) : 0);
  return {
    op: { opId, entity, entityId, op, payload: payload ?? {}, baseVersion: baseVersion ?? undefined, createdAt },
    at: toInstant(Math.max(0, Math.min(shifted, serverTime))),
  };
}

/** Each op of a request's body, or the answer to one whose envelope is wrong. */
export async function readBatch(
  { ops, sentAt }: InferType<typeof batchSchema>,
  now: Instant,
): Promise<(DatedOp | OpResult)[]> {
  const incoming = [];
  for (const op of ops) {
    await letOthersIn();
    incoming.push(readOp(op, sentAt, now));
  }
  return incoming;
}
