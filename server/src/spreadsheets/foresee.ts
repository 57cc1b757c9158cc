import { roomIdOf, tagKeyOf, type Payload, type Source } from '@fmm/core';
import type { DatedOp } from '../sync/run-batch';

/** Reads what an import's many like ops will read, which saves running them all just to find that out. */
export function foresee(source: Source, ops: readonly DatedOp[]): void {
  source.all('unit');
  source.all('assetField');
  for (const { op } of ops) {
    if (op.op !== 'create') continue;
    if (op.entity === 'asset') {
      const { tag, unitId, location } = op.payload as Payload<'asset create'>;
      source.get('asset', op.entityId);
      source.find('asset', 'tagKey', tagKeyOf(tag));
      source.find('formerTag', 'tagKey', tagKeyOf(tag));
      if (location) source.get('room', roomIdOf(unitId, location));
    } else if (op.entity === 'handover') {
      const { custodianId, assetIds } = op.payload as Payload<'handover create'>;
      source.get('custodian', custodianId);
      for (const id of assetIds) source.get('asset', id);
    }
  }
}
