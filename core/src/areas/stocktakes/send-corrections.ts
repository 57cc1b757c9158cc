import type { Context } from '../../commands/context';
import { groupBy } from '../../values/collections';
import { sendTransfer } from '../assets/send-transfer';
import { systemReason } from '../assets/system-reasons';
import { roomKey } from '../rooms/spelling';

export interface Correction {
  assetId: string;
  fromUnitId: string;
  location: string | null;
}

/** Where moves need a receipt, a count's corrections travel too: one transfer for each source and room. */
export function sendCorrections(
  ctx: Context,
  toUnitId: string,
  corrections: readonly Correction[],
  custodianId?: string | null,
): void {
  for (const [key, load] of groupBy(corrections, ({ fromUnitId, location }) => fromUnitId + roomKey(location))) {
    const { fromUnitId, location } = load[0] as Correction;
    const assetIds = load.map(({ assetId }) => assetId);
    const transfer = {
      fromUnitId,
      toUnitId,
      location,
      custodianId,
      assetIds,
      withReceipt: true,
      ...systemReason('counted'),
    };
    sendTransfer.run(ctx, ctx.newId('transfer', key), transfer);
  }
}
