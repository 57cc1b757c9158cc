import {
  coded,
  custodianName,
  ROLE_NAMES,
  standingOf,
  t,
  unitHoldings,
  unitsOfUser,
  type Instant,
  type Unit,
  type User,
} from '@fmm/core';
import type { useInvitationMail } from '../../hooks/organisation/useInvitationMail';
import type { Listing } from '../../types/listing';
import { present } from '../../utils/lists';
import { ROLE_LOOKS } from '../accounts/role-look';
import { statusColumn } from '../lists/columns';
import { badgeOf, MAIL_LOOKS, STANDING_BADGES } from './standing-look';

export const unitListing: Listing<Unit> = ({ db }) => ({
  name: 'units',
  entity: 'unit',
  columns: [
    { id: 'name', title: t('Name'), value: ({ name }) => name },
    { id: 'address', title: t('Address'), width: 170, onCard: true, value: ({ address }) => address },
    {
      id: 'holdings',
      title: t('Holdings'),
      width: 380,
      stays: true,
      onCard: true,
      value: ({ id }) => t(unitHoldings(db, id) ?? coded('unit.empty', 'Empty')),
    },
    { id: 'head', title: t('Head'), onCard: true, value: ({ headId }) => headId && custodianName(db, headId) },
    statusColumn(
      ({ archivedAt }) => [archivedAt && { label: t(coded('unit.archivedBadge', 'Archived')), tone: 'grey' }],
      110,
    ),
  ],
  card: ({ archivedAt }) => ({ icon: 'business', tone: archivedAt ? 'grey' : 'blue' }),
});

export const userListing =
  (now: Instant, mailOf: ReturnType<typeof useInvitationMail>): Listing<User> =>
  ({ db }) => ({
    name: 'users',
    entity: 'user',
    columns: [
      { id: 'name', title: t('Name'), value: ({ displayName }) => displayName },
      { id: 'email', title: t('E-mail'), width: 210, onCard: true, value: ({ email }) => email },
      { id: 'role', title: t('Role'), width: 120, stays: true, onCard: true, value: ({ role }) => t(ROLE_NAMES[role]) },
      { id: 'units', title: t('Units'), width: 180, onCard: true, value: (user) => unitsOfUser(db, user) },
      statusColumn(
        (user) => [
          ...present([STANDING_BADGES[standingOf(user, now)], MAIL_LOOKS[mailOf(user) ?? 'waiting'].badge]).map(
            badgeOf,
          ),
          user.deletionRequestedAt && { label: t('Asks for deletion'), tone: 'red' },
        ],
        180,
      ),
    ],
    card: ({ role }) => ({ icon: ROLE_LOOKS[role].icon, tone: ROLE_LOOKS[role].tone }),
  });
