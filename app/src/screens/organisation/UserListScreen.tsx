import { countBy, searchUsers, standingOf, t, userList } from '@fmm/core';
import { ListFrame } from '../../components/frames/ListFrame';
import { userListing } from '../../components/organisation/organisation-listing';
import { STANDING_BADGES } from '../../components/organisation/standing-look';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useInvitationMail } from '../../hooks/organisation/useInvitationMail';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { UserDetail } from './UserScreen';

export function UserListScreen() {
  const address = useListAddress('standing');
  const { standing } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const mailOf = useInvitationMail();

  const users = userList(db);
  const found = searchUsers()(users, address.query);
  const counts = countBy(found, (user): string => standingOf(user, now));
  const pills = Object.entries(STANDING_BADGES)
    .map(([value, { label }]) => ({ value, label: t(label), count: counts.get(value) ?? 0 }))
    .filter(({ value, count }) => count > 0 || value === standing);
  const invite = { label: t('Invite someone'), icon: 'person-add', onPress: () => nav.navigate('UserForm') } as const;

  return (
    <ListFrame
      title={t('Users and roles')}
      address={address}
      search={t('Search name, e-mail or role')}
      views={{
        options: [{ value: '', label: t('All'), count: found.length }, ...pills],
        ...address.filter('standing'),
      }}
      listing={userListing(now, mailOf)}
      pane={{ Detail: UserDetail, openScreen: (id) => nav.navigate('User', { id }) }}
      items={found.filter((user) => !standing || standingOf(user, now) === standing)}
      empty={{ icon: 'people-outline', title: t('Nobody yet'), message: t('Invite your colleagues.'), action: invite }}
      tools={[{ label: t('Invite a list'), icon: 'list-outline', onPress: () => nav.navigate('InviteList') }]}
      add={invite}
    />
  );
}
