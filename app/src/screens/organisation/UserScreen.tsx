import { coded, ROLE_NAMES, seesEveryUnit, standingOf, t, unitsOfUser, type User } from '@fmm/core';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { InvitationSection } from '../../components/organisation/InvitationSection';
import { MemberSignIn } from '../../components/organisation/MemberSignIn';
import { badgeOf, STANDING_BADGES } from '../../components/organisation/standing-look';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { useUserActions } from '../../hooks/organisation/useUserActions';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import type { ScreenProps } from '../../navigation/routes';

export const UserScreen = ({ route }: ScreenProps<'User'>) => <UserDetail key={route.params.id} id={route.params.id} />;

export function UserDetail({ id }: { id: string }) {
  const user = useRecords().get('user', id);
  return user ? <FoundUser user={user} /> : <NotFound entity="user" />;
}

function FoundUser({ user }: { user: User }) {
  const { id, role } = user;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const standing = standingOf(user, useNow());
  const { actions, invitation, withdraw } = useUserActions(user, standing, useLeave());
  return (
    <DetailFrame
      icon={ROLE_LOOKS[role].icon}
      title={user.displayName}
      subtitle={t(ROLE_NAMES[role])}
      badges={[badgeOf(STANDING_BADGES[standing])]}
      pending={db.isPending('user', id)}
      tools={[
        !user.leftAt && { label: t('Edit'), icon: 'create-outline', onPress: () => nav.navigate('UserForm', { id }) },
        !user.joinedAt && { label: t('Withdraw invitation'), icon: 'trash-outline', onPress: withdraw },
      ]}
      actions={actions}
    >
      {user.deletionRequestedAt && (
        <Callout tone="red">
          {t('Asked on {date} for this account to be deleted.', { date: format.date(user.deletionRequestedAt) })}
        </Callout>
      )}
      {!user.leftAt && !seesEveryUnit(role) && user.unitIds.length === 0 && (
        <Callout tone="amber">{t('With no units this person sees no records. Choose Edit to give them some.')}</Callout>
      )}
      {standing === 'invited' && <InvitationSection user={user} text={invitation} />}
      {(standing === 'invited' || standing === 'active') && <MemberSignIn user={user} />}
      <Section title={t('Details')} icon="information">
        <InfoRow icon="mail-outline" label={t('E-mail')} value={user.email} />
        <InfoRow icon="key-outline" label={t('Role')} value={`${t(ROLE_NAMES[role])}. ${t(ROLE_LOOKS[role].does)}.`} />
        <InfoRow icon="business-outline" label={t('Units')} value={!user.leftAt ? unitsOfUser(db, user) : null} />
        <InfoRow
          icon="paper-plane-outline"
          label={t(coded('user.invitedOn', 'Invited'))}
          value={format.date(user.invitedAt)}
        />
        <InfoRow icon="enter-outline" label={t(coded('user.joinedOn', 'Joined'))} value={format.date(user.joinedAt)} />
        <InfoRow icon="exit-outline" label={t(coded('user.leftOn', 'Left'))} value={format.date(user.leftAt)} />
        {user.joinedAt && (
          <InfoRow
            icon="list-outline"
            label={t('Audit log')}
            value={t('See what they did')}
            onPress={() => nav.navigate('Audit', { userId: id })}
          />
        )}
      </Section>
    </DetailFrame>
  );
}
