import { assetCount, handoverTitle, heldCounts, t, unitsHeadedBy, type Custodian, type Handover } from '@fmm/core';
import type { Listing } from '../../types/listing';
import { dateColumn, linesColumn, numberColumn, statusColumn, TALLY } from '../lists/columns';
import { partiesLabel } from './handover-look';

export const custodianListing: Listing<Custodian> = ({ db }) => {
  const counts = heldCounts(db);
  const held = ({ id }: Custodian) => counts.get(id) ?? 0;
  const headed = ({ id }: Custodian) =>
    unitsHeadedBy(db, id)
      .map(({ name }) => name)
      .join(', ');
  return {
    name: 'custodians',
    entity: 'custodian',
    columns: [
      { id: 'name', title: t('Name'), value: ({ name }) => name },
      { id: 'reference', title: t('Staff number'), onCard: true, value: ({ reference }) => reference },
      {
        id: 'assets',
        title: t('Assets'),
        ...TALLY,
        stays: true,
        value: held,
        onCard: (custodian) => !custodian.retiredAt && assetCount(held(custodian)),
      },
      {
        id: 'units',
        title: t('Head of'),
        width: 180,
        value: headed,
        onCard: (custodian) => headed(custodian) && t('Head of {units}', { units: headed(custodian) }),
      },
      statusColumn(({ retiredAt }) => [retiredAt && { label: t('Retired'), tone: 'grey' }], 110),
    ],
    card: ({ retiredAt }) => ({ icon: 'person', tone: retiredAt ? 'grey' : 'amber' }),
  };
};

export const handoverListing: Listing<Handover> = ({ dayOf }) => ({
  name: 'handovers',
  entity: 'handover',
  columns: [
    numberColumn<Handover>(handoverTitle),
    { id: 'parties', title: t('From and to'), main: true, width: 240, value: partiesLabel },
    { id: 'note', title: t('Note'), optional: true, value: ({ note }) => note },
    linesColumn(),
    dateColumn(({ createdAt }) => dayOf(createdAt)),
  ],
  card: () => ({ icon: 'id-card', tone: 'amber' }),
});
