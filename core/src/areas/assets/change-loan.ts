import { command } from '../../commands/command';
import { conflict, reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { doubtReturnDate } from './doubts';
import { moveFields } from './move-asset';
import { needsApproval } from './move-rules';
import { needHeldAsset } from './register-asset';

/** Gives a loan another return date or, with none, lets the borrower keep the asset. */
export const changeLoan = command({
  act: phrase('change a loan'),
  roles: MAINTAINERS,
  payload: field.shape({ returnBy: moveFields.returnBy }),
  run(ctx, id, { returnBy }) {
    const { loan, tag } = needHeldAsset(ctx, id);
    if (!loan) conflict('loan.none', '{tag} is not on loan', { tag });
    if (returnBy && returnBy < ctx.today) reject('loan.returnInPast', "The return date can't be in the past");
    // Otherwise an approved loan could become a move for good that nobody approved.
    if (!returnBy && needsApproval(ctx.organisation, ctx.actor))
      reject('loan.keepNeedsApproval', 'Only a manager can let a unit keep what it borrowed');
    ctx.update('asset', id, { loan: returnBy ? { ...loan, returnBy } : null });
  },
  doubt: (ctx, _id, { returnBy }) => doubtReturnDate(ctx, returnBy),
});
