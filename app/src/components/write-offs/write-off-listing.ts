import { reasonOf, sumOf, t, writeOffTitle, type WriteOff } from '@fmm/core';
import type { Listing } from '../../types/listing';
import { AMOUNT, dateColumn, linesColumn, statusColumn } from '../lists/columns';
import { writeOffBadges } from './write-off-look';

export const writeOffListing: Listing<WriteOff> = () => ({
  name: 'write-offs',
  entity: 'writeOff',
  columns: [
    { id: 'title', title: t('Number'), width: 140, highestFirst: true, value: writeOffTitle },
    { id: 'reason', title: t('Reason'), width: 170, onCard: true, value: reasonOf },
    { id: 'reference', title: t('Reference'), onCard: true, value: ({ reference }) => reference },
    dateColumn(({ date }) => date),
    linesColumn(),
    {
      id: 'value',
      title: t('Value'),
      ...AMOUNT,
      onCard: true,
      value: ({ lines }) => sumOf(lines, ({ valueCents }) => valueCents) || null,
    },
    statusColumn(writeOffBadges),
  ],
  card: () => ({ icon: 'archive', tone: 'grey' }),
});
