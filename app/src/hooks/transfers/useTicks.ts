import { EMPTY_LOAD, type Load } from '@fmm/core';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useKeptWork, useWorkKeeper } from './useKeptWork';

interface KeptTicks extends Load {
  id: string;
  transferId: string;
}

/**
 * What has been scanned or ticked on a transfer and not yet confirmed. Undefined until the device's note is read.
 * Each screen has its own, so that ticks made to receive never turn up as ticks to recall.
 */
export function useTicks(transferId: string, screen: string): [Load | undefined, Dispatch<SetStateAction<Load>>] {
  const id = `${transferId}:${screen}`;
  const { device } = useWorkspace();
  const kept = useKeptWork<KeptTicks>('transfer-ticks');
  const { keep, drop } = useWorkKeeper<KeptTicks>('transfer-ticks');
  const [changed, setChanged] = useState<Load>();
  const earlier = kept?.find((ticks) => ticks.id === id) ?? EMPTY_LOAD;

  useEffect(() => {
    if (changed === EMPTY_LOAD) drop(id);
    else if (changed) keep({ id, transferId, assetIds: changed.assetIds, scans: changed.scans });
  }, [changed, id, transferId, keep, drop]);

  // Colleagues may have settled a transfer whose ticks were left here.
  useEffect(() => {
    for (const ticks of kept ?? []) {
      if (device.state.view.get('transfer', ticks.transferId)?.status === 'closed') drop(ticks.id);
    }
  }, [kept, device, drop]);

  return [
    kept && (changed ?? earlier),
    (next) => setChanged((now) => (typeof next === 'function' ? next(now ?? earlier) : next)),
  ];
}
