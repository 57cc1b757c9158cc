import { reaction, type Reaction } from '../../commands/command';
import { changeCustody, stillServing } from './chains';
import {
  appointHead,
  createCustodian,
  custodianFollowsAccount,
  restoreCustodian,
  retireCustodian,
  updateCustodian,
} from './custodians';
import { handOver } from './hand-over';

export const custodyCommands = {
  'custodian create': createCustodian,
  'custodian update': updateCustodian,
  'custodian retire': retireCustodian,
  'custodian restore': restoreCustodian,
  'handover create': handOver,
  'unit appoint': appointHead,
};

/** An asset that returns to the books goes back to its last custodian, who may have been retired meanwhile. */
const custodyFollowsReinstatement = reaction('asset', (ctx, { id, status }, before) => {
  if (before?.status !== 'disposed' || status === 'disposed') return;
  const asset = ctx.need('asset', id);
  changeCustody(ctx, asset, stillServing(ctx, asset.custodianId), { at: ctx.now });
});

export const custodyReactions: Reaction[] = [custodianFollowsAccount, custodyFollowsReinstatement];
