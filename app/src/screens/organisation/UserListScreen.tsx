import {
  countBy,
  perLanguage,
  ROLE_NAMES,
  standingOf,
  t,
  textSearch,
  unitsOfUser,
  userList,
  type User,
} from '@fmm/core';
import { useState } from 'react';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { badgeOf, MAIL_LOOKS, STANDING_BADGES } from '../../components/organisation/standing-look';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useInvitationMail } from '../../hooks/organisation/useInvitationMail';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import { UserDetail } from './UserScreen';
import { present } from '../../utils/lists';

const userSearch = perLanguage(() =>
  textSearch<User>((user) => [user.displayName, user.email, t(ROLE_NAMES[user.role])]),
);

export function UserListScreen() {
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const mailOf = useInvitationMail();
  const [query, setQuery] = useState('');
  const [standing, setStanding] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('User', { id }));

  const users = userList(db);
  const found = userSearch()(users, query);
  const counts = countBy(found, (user): string => standingOf(user, now));
  const pills = Object.entries(STANDING_BADGES)
    .map(([value, { label }]) => ({ value, label: t(label), count: counts.get(value) ?? 0 }))
    .filter(({ value, count }) => count > 0 || value === standing);
  const invite = { label: t('Invite someone'), icon: 'person-add', onPress: () => nav.navigate('UserForm') } as const;

  return (
    <ListFrame
      title={t('Users and roles')}
      subtitle={t('Who may do what, and where')}
      count={{
        count: users.filter((user) => standingOf(user, now) === 'active').length,
        label: t('With access'),
        icon: 'people',
        tone: 'violet',
      }}
      search={{ placeholder: t('Search name, e-mail or role'), value: query, onChange: setQuery }}
      filters={
        <PillBar>
          <Pills
            options={[{ value: '', label: t('All'), count: found.length }, ...pills]}
            value={standing}
            onChange={setStanding}
          />
        </PillBar>
      }
      onClearFilters={() => {
        setQuery('');
        setStanding('');
      }}
      items={found.filter((user) => !standing || standingOf(user, now) === standing)}
      row={(user) => ({
        icon: ROLE_LOOKS[user.role].icon,
        tone: ROLE_LOOKS[user.role].tone,
        title: user.displayName,
        subtitle: user.email,
        facts: [t(ROLE_NAMES[user.role]), unitsOfUser(db, user)],
        badges: [
          ...present([STANDING_BADGES[standingOf(user, now)], MAIL_LOOKS[mailOf(user) ?? 'waiting'].badge]).map(
            badgeOf,
          ),
          user.deletionRequestedAt && { label: t('Asks for deletion'), tone: 'red' },
        ],
        pending: db.isPending('user', user.id),
        current: user.id === openId,
        onPress: () => open(user.id),
      })}
      empty={{ icon: 'people-outline', title: t('Nobody yet'), message: t('Invite your colleagues.'), action: invite }}
      tools={[{ label: t('Invite a list'), icon: 'list-outline', onPress: () => nav.navigate('InviteList') }]}
      add={invite}
      pane={openId && <UserDetail key={openId} id={openId} />}
    />
  );
}
