import { isTransferLate, waitsFor, type Transfer } from '@fmm/core';
import { useMe, useOrganisation, useRoleMay } from '../useRecords';
import { useToday } from '../useToday';

export type TransferView = 'waiting' | 'transit' | 'late' | 'closed';

/** Which transfers belong under each heading, for Home and the list alike. */
export function useTransferViews(): Record<TransferView, (transfer: Transfer) => boolean> {
  const me = useMe();
  const today = useToday();
  const { timeZone } = useOrganisation();
  const receives = useRoleMay()('transfer receive');
  return {
    waiting: (transfer) => receives && waitsFor(me, transfer),
    transit: ({ status }) => status === 'in_transit',
    late: (transfer) => isTransferLate(transfer, today, timeZone),
    closed: ({ status }) => status === 'closed',
  };
}
