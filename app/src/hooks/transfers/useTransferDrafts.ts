import { compareKeys, isManager, type DeviceView, type Load, type TransferEnds } from '@fmm/core';
import { useMemo } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWholeCopy } from '../sync/useWholeCopy';
import { useKeptWork, useWorkKeeper } from './useKeptWork';

export interface TransferDraft extends Pick<Load, 'assetIds'>, Partial<Pick<Load, 'scans'>> {
  /** The id that the transfer will have. */
  id: string;
  values: TransferEnds;
}

function isUnsent(db: DeviceView, id: string): boolean {
  const request = db.get('moveRequest', id);
  if (request) return request.status === 'waiting' && isManager(db.actor);
  return !db.get('transfer', id);
}

/** This person's unsent transfers as they stood when the screen came into view, the latest first. Undefined until read. */
export function useTransferDrafts(): TransferDraft[] | undefined {
  const { device } = useWorkspace();
  const kept = useKeptWork<TransferDraft>('transfer-draft');
  const whole = useWholeCopy(!!kept?.length);
  return useMemo(
    // The app may have been closed between sending a transfer and dropping its draft.
    () =>
      whole
        ? kept?.filter(({ id }) => isUnsent(device.state.view, id)).sort((a, b) => compareKeys(b.id, a.id))
        : undefined,
    [kept, whole, device],
  );
}

export const useDraftKeeper = () => useWorkKeeper<TransferDraft>('transfer-draft');
