import { isTransferLate, reasonOf, routeLabel, t, transferTitle, type Transfer } from '@fmm/core';
import type { Listing } from '../../types/listing';
import { dateColumn, linesColumn, numberColumn, statusColumn } from '../lists/columns';
import { transferBadges } from './transfer-look';

export const transferListing: Listing<Transfer> = ({ db, today, timeZone, dayOf }) => ({
  name: 'transfers',
  entity: 'transfer',
  columns: [
    numberColumn<Transfer>(transferTitle),
    { id: 'route', title: t('From and to'), main: true, width: 240, value: (transfer) => routeLabel(db, transfer) },
    { id: 'reason', title: t('Reason'), value: reasonOf },
    linesColumn(),
    dateColumn(({ createdAt }) => dayOf(createdAt)),
    {
      ...statusColumn<Transfer>((transfer) => transferBadges(transfer, isTransferLate(transfer, today, timeZone)), 165),
      fullWidth: 290,
    },
  ],
  card: ({ status }) => ({ icon: 'paper-plane', tone: status === 'in_transit' ? 'violet' : 'blue' }),
});
