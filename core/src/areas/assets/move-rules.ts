import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Actor } from '../../records/types';
import type { Organisation } from '../organisation/model';

export const NEEDS_APPROVAL = coded('move.needsApproval', "Moves need a manager's approval. Send this as a request.");
export const NEEDS_RECEIPT = coded('move.needsReceipt', 'Moves need a receipt. Send this with one.');

export const needsApproval = ({ movesNeedApproval }: Organisation, { role }: Pick<Actor, 'role'>): boolean =>
  movesNeedApproval && !MANAGERS.includes(role);

export function checkApproval(ctx: Context): void {
  if (needsApproval(ctx.organisation, ctx.actor)) reject(NEEDS_APPROVAL);
}

/** Holds whatever starts an asset on its way to the organisation's two settings. */
export function checkMoveRules(ctx: Context, { withReceipt }: { withReceipt: boolean }): void {
  checkApproval(ctx);
  if (ctx.organisation.movesNeedReceipt && !withReceipt) reject(NEEDS_RECEIPT);
}
