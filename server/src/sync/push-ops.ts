import { coded, type Actor, type Message, type OpResult } from '@fmm/core';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { valuesIn } from '../workload/sizes';
import { refusal } from './answers';
import { applyPiece, type PieceOutcome } from './apply-piece';
import { COULD_NOT_APPLY, type DatedOp } from './run-batch';
import { writeTo } from './writer';

export const OP_TOO_LARGE = coded(
  'op.tooLarge',
  'This change concerns too many records at once. Make it in smaller parts.',
);
const UNFINISHED = coded(
  'sync.unfinished',
  'The server has stored a part of these changes. Send them all again for the rest.',
);
/** By how much a piece may be larger than the one before it, and is smaller than one that failed. */
const RESIZING = 4;
/** A batch of more than this is bulk work. */
const EVERYDAY_OPS = 50;

function applyAside(services: Services, author: Actor, ops: readonly DatedOp[]): Promise<PieceOutcome> {
  const { writing, writeTurns, bounds } = services.workload;
  const steps = ops.length === 1 ? bounds.op : bounds.piece;
  const piece = { author, ops, allowance: { inAll: steps, atOnce: steps }, inTurn: true };
  // The organisation's turn is taken last, so that colleagues don't also wait for other organisations' jobs.
  return writing.rota.take(author.orgId, () =>
    writeTurns.take(author.orgId, () =>
      writing.run(services, 'applyPiece', piece).finally(() => services.feed.publish(author.orgId)),
    ),
  );
}

async function refuse(services: Services, author: Actor, { op }: DatedOp, reason: Message): Promise<OpResult> {
  const answer = refusal('rejected', reason);
  // It is remembered, so that sending the batch again doesn't spend the request on this op once more.
  await writeTo(services, author.orgId, async (writer) => {
    const nothing = await writer.rehearse({ author, ops: [], remembered: true });
    await writer.store({ ...nothing, newAnswers: new Map([[op.opId, answer]]) });
  });
  return { opId: op.opId, ...answer };
}

/**
 * Applies the ops that a device or a program sent. An everyday batch is one transaction in this process. A heavier one
 * goes to the side process in pieces, between which others write. A request that has had its share is told to come
 * again, and then goes on from there, since a repeated op only gets its first answer.
 */
export async function pushOps(
  services: Services,
  author: Actor,
  ops: readonly DatedOp[],
  { fromApp = false } = {},
): Promise<OpResult[]> {
  const { bounds } = services.workload;
  const deadline = performance.now() + (fromApp ? bounds.appRequestMs : Infinity);
  if (ops.length > EVERYDAY_OPS) await services.copy?.keepPace();
  if (ops.every(({ op }) => valuesIn(op.payload) <= bounds.inPlaceValues)) {
    const inPlace = await applyPiece(services, { author, ops, allowance: bounds.inPlace });
    if ('results' in inPlace) return inPlace.results;
  }

  const results: OpResult[] = [];
  let [size, spent, anyNew] = [Math.ceil(ops.length / RESIZING), 0, false];
  while (results.length < ops.length) {
    const hadItsShare = spent > bounds.request || performance.now() > deadline;
    if (anyNew && hadItsShare) throw new HttpError(429, 'unfinished', UNFINISHED, 1);
    const piece = ops.slice(results.length, results.length + size);
    await services.copy?.keepPace();
    const outcome = await applyAside(services, author, piece);
    spent += outcome.spent;
    if ('results' in outcome) {
      results.push(...outcome.results);
      anyNew ||= outcome.anyNew;
      // Aiming at two-thirds of the allowance leaves room for ops that are a little heavier than the last.
      size = Math.max(1, Math.floor(piece.length * Math.min(RESIZING, bounds.piece / outcome.spent / 1.5)));
    } else if (piece.length > 1) {
      size = Math.ceil(piece.length / RESIZING);
    } else {
      const reason = outcome.failure === 'too much' ? OP_TOO_LARGE : COULD_NOT_APPLY;
      results.push(await refuse(services, author, piece[0] as DatedOp, reason));
      anyNew = true;
    }
  }
  return results;
}
