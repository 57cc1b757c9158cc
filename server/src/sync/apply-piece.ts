import type { Actor, OpResult } from '@fmm/core';
import type { Services } from '../services';
import { Effort, TooMuchWork, type Allowance } from '../workload/effort';
import { readCounter } from './counter';
import { rehearse, type DatedOp } from './run-batch';
import { writeInTurn, writeTo } from './writer';

export interface Piece {
  author: Actor;
  ops: readonly DatedOp[];
  allowance: Allowance;
  /** Whether the caller holds the organisation's turn, so that the ops can be run before the database is locked. */
  inTurn?: boolean;
}

/** Nothing is stored of a piece that was too much, or that had a row which the database refused. */
export type PieceOutcome = { spent: number } & (
  { results: OpResult[]; anyNew: boolean } | { failure: 'too much' | 'refused rows' }
);

/** Applies some of a request's ops in one transaction, if they can be done within the allowance. */
export async function applyPiece(services: Services, { author, ops, allowance, inTurn }: Piece): Promise<PieceOutcome> {
  const effort = new Effort(allowance);
  const input = { author, ops, effort, remembered: true };
  try {
    // The embedded database has one writer for all organisations, which is then held only for the storing.
    const early =
      inTurn && !services.engine.locksRows
        ? await rehearse(services, await readCounter(services, author.orgId), input)
        : undefined;
    const { results, newAnswers } = await (inTurn ? writeInTurn : writeTo)(services, author.orgId, async (writer) => {
      const batch = early?.after === writer.counter.position ? early : await writer.rehearse(input);
      await writer.store(batch);
      return batch;
    });
    return { spent: effort.spent, results, anyNew: newAnswers.size > 0 };
  } catch (error) {
    if (error instanceof TooMuchWork) return { spent: effort.spent, failure: 'too much' };
    if (!services.engine.isRefusedData(error)) throw error;
    if (ops.length === 1) services.log.error({ err: error }, 'The database refused the rows of an op');
    return { spent: effort.spent, failure: 'refused rows' };
  }
}
