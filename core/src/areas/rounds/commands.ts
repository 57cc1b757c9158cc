import { reaction, type Reaction } from '../../commands/command';
import { checkMachine, markNotFound, uncheckMachine } from './check-machine';
import { finishRound } from './finish-round';
import { stopIdOfOrder } from './model';
import { nameTechnicalLead } from './technical-lead';
import { deleteVisit, recordVisit, updateVisit } from './visits';

export const roundCommands = {
  'preventivePlan check': checkMachine,
  'preventivePlan notFound': markNotFound,
  'preventivePlan uncheck': uncheckMachine,
  'round create': finishRound,
  'visit create': recordVisit,
  'visit update': updateVisit,
  'visit delete': deleteVisit,
  'unit nameLead': nameTechnicalLead,
};

/** The order may also be finished by itself. Were it then reopened, an old check must not count again. */
const stopEndsWithItsOrder = reaction('workOrder', (ctx, { id, planId, status }, before) => {
  if (!planId || status !== 'done' || before?.status === 'done') return;
  const stop = ctx.get('roundStop', stopIdOfOrder(id));
  if (stop) ctx.remove('roundStop', stop.id);
});

export const roundReactions: Reaction[] = [stopEndsWithItsOrder];
