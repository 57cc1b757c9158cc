import { ENGLISH, inLanguage } from '../language/language';
import { coded, type Message } from '../language/message';
import { Overlay } from '../records/overlay';
import { ROLE_NAMES } from '../records/roles';
import type { Entity, Records, Source } from '../records/types';
import type { Op } from '../sync/protocol';
import { problemWith } from '../values/check';
import { SYSTEM_USER_ID } from '../values/ids';
import type { Command } from './command';
import { Context, type Circumstances, type Write } from './context';
import { LeftToServer } from './left-to-server';
import { Refusal } from './refusal';
import { commandFor, reactions } from './registry';
import { refuseIfStatusChanged } from './status-marks';

export type Outcome =
  | { result: 'applied'; writes: Write[]; leftToServer?: true; notice?: Message; overruled?: Message }
  | { result: 'rejected' | 'conflict'; reason: Message };

// An op is run many times (replays on a device, loading rounds on the server) but checked once.
const verdicts = new WeakMap<Op, Message | null>();

function payloadProblem(command: Command, op: Op): Message | null {
  let verdict = verdicts.get(op);
  if (verdict === undefined) verdicts.set(op, (verdict = problemWith(command.payload, op.payload)));
  return verdict;
}

function react(ctx: Context): void {
  // Reactions add writes of their own, which this loop then reaches.
  for (const { entity, after, before } of ctx.writes) {
    for (const each of reactions.get(entity) ?? []) {
      each.run(ctx, after as unknown as Records[Entity], before as Records[Entity] | undefined);
    }
  }
}

/** The question to ask before this op is saved, if it would be applied and looks like a slip. */
export function doubtAbout(source: Source, op: Op, circumstances: Circumstances): string | null {
  const command = commandFor(op);
  if (!command?.doubt) return null;
  const outcome = runOp(new Overlay(source), op, circumstances);
  if (outcome.result !== 'applied' || outcome.leftToServer) return null;
  return command.doubt(new Context(source, op, circumstances), op.entityId, op.payload);
}

/** Runs one op. If it is applied its writes land in `world`; otherwise nothing changes. */
export function runOp(world: Overlay, op: Op, circumstances: Circumstances): Outcome {
  const command = commandFor(op);
  if (!command) return { result: 'rejected', reason: coded('op.unknown', 'The server knows no such change') };
  const { actor, numbers } = circumstances;
  if (actor.id !== SYSTEM_USER_ID && !command.roles.includes(actor.role)) {
    return {
      result: 'rejected',
      reason: coded('op.notAllowed', 'Your role ({role}) may not {act}', {
        role: ROLE_NAMES[actor.role],
        act: command.act,
      }),
    };
  }
  const problem = payloadProblem(command, op);
  if (problem) return { result: 'rejected', reason: problem };

  const ctx = new Context(world, op, circumstances);
  try {
    // A device and the server must write the same records, whatever language the person reads.
    inLanguage(ENGLISH, () => {
      command.run(ctx, op.entityId, op.payload);
      if (op.op === 'status' && !command.weighsOwnConflicts)
        refuseIfStatusChanged(ctx, world.get(op.entity, op.entityId));
      react(ctx);
    });
  } catch (thrown) {
    if (thrown instanceof LeftToServer) return { result: 'applied', writes: [], leftToServer: true };
    if (thrown instanceof Refusal) return { result: thrown.result, reason: thrown.reason };
    throw thrown;
  }
  for (const { entity, after } of ctx.writes) world.written.put(entity, after);
  if (numbers) Object.assign(numbers, ctx.numbersTaken);
  return { result: 'applied', writes: ctx.writes, notice: ctx.notice, overruled: ctx.overruled };
}
