import { makeOp, SYSTEM_USER_ID, type Actor, type Instant, type Intent, type Message, type OpResult } from '@fmm/core';
import { HttpError } from '../http/errors';
import { lackOfRoom } from '../quota/room';
import type { Services } from '../services';
import { readCounter } from './counter';
import { refusal } from './answers';
import { COULD_NOT_APPLY, type DatedOp } from './run-batch';
import { reasonIn } from './result-words';
import { writeTo, type Writer } from './writer';

export const systemActor = (orgId: string): Actor => ({ id: SYSTEM_USER_ID, orgId, role: 'admin', unitIds: [] });

/** Ops for changes that the server makes itself. Their ids only tell them apart within the batch. */
export const opsFor = (intents: readonly Intent[], at: Instant): DatedOp[] =>
  intents.map((intent, place) => ({ op: makeOp(intent, String(place), at), at }));

/** Applies every change, or throws the first refusal so that the transaction is undone. */
export async function applyAll(writer: Writer, author: Actor, intents: readonly Intent[], at: Instant): Promise<void> {
  const refused = (await writer.apply(author, opsFor(intents, at))).find(({ result }) => result !== 'applied');
  if (refused) throw new HttpError(422, 'refused', reasonIn(refused));
}

/** Applies the server's own ops one after the other, in one transaction. A refused op never stops the others. */
export async function applyOps(services: Services, author: Actor, ops: readonly DatedOp[]): Promise<OpResult[]> {
  const refused = (reason: Message) =>
    ops.map(({ op }): OpResult => ({ opId: op.opId, ...refusal('rejected', reason) }));
  // A job that goes through all organisations must not stop at one that is full.
  const lack = await lackOfRoom(services, await readCounter(services, author.orgId));
  if (lack) return refused(lack);
  try {
    return await writeTo(services, author.orgId, (writer) => writer.apply(author, ops));
  } catch (error) {
    if (!services.engine.isRefusedData(error)) throw error;
    // The database turned down a row that the rules let through. Halving finds the op behind it.
    if (ops.length > 1) {
      const half = Math.ceil(ops.length / 2);
      const first = await applyOps(services, author, ops.slice(0, half));
      return first.concat(await applyOps(services, author, ops.slice(half)));
    }
    services.log.error({ err: error }, 'The database refused the rows of an op');
    return refused(COULD_NOT_APPLY);
  }
}
