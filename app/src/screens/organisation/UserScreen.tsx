import { ROLE_NAMES, seesEveryUnit, standingOf, unitsOfUser, type User } from '@fmm/core';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { STANDING_BADGES } from '../../components/organisation/standing-look';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Text } from '../../components/ui/Text';
import { useUserActions } from '../../hooks/organisation/useUserActions';
import { useServerInfo } from '../../hooks/settings/useServerInfo';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import type { ScreenProps } from '../../navigation/routes';

export const UserScreen = ({ route }: ScreenProps<'User'>) => <UserDetail key={route.params.id} id={route.params.id} />;

export function UserDetail({ id }: { id: string }) {
  const user = useRecords().get('user', id);
  return user ? <FoundUser user={user} /> : <NotFound what="User" />;
}

function FoundUser({ user }: { user: User }) {
  const { id, role } = user;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const server = useServerInfo();
  const standing = standingOf(user, useNow());
  const { actions, invitation } = useUserActions(user, standing);
  const withdraw = useDeleteTool('user', id, useLeave());
  return (
    <DetailFrame
      icon={ROLE_LOOKS[role].icon}
      title={user.displayName}
      subtitle={ROLE_NAMES[role]}
      badges={[STANDING_BADGES[standing]]}
      pending={db.isPending('user', id)}
      tools={[
        !user.leftAt && { label: 'Edit', icon: 'create-outline', onPress: () => nav.navigate('UserForm', { id }) },
        !user.joinedAt && withdraw && { ...withdraw, label: 'Withdraw invitation' },
      ]}
      actions={actions}
    >
      {user.deletionRequestedAt && (
        <Callout tone="red">Asked on {format.date(user.deletionRequestedAt)} for this account to be deleted.</Callout>
      )}
      {!user.leftAt && !seesEveryUnit(role) && user.unitIds.length === 0 && (
        <Callout tone="amber">With no units this person sees no records. Choose Edit to give them some.</Callout>
      )}
      {standing === 'invited' && (
        <Section title="Invitation" icon="mail" tone="violet">
          <Text selectable>{invitation}</Text>
          {server && (
            <Text variant="small" tone="secondary">
              {server.sendsMail
                ? 'The server mails this to them. You can share it as well.'
                : 'This server sends no mail, so pass this on yourself.'}
            </Text>
          )}
        </Section>
      )}
      <Section title="Details" icon="information">
        <InfoRow icon="mail-outline" label="E-mail" value={user.email} />
        <InfoRow icon="key-outline" label="Role" value={`${ROLE_NAMES[role]}. ${ROLE_LOOKS[role].does}.`} />
        <InfoRow icon="business-outline" label="Units" value={!user.leftAt ? unitsOfUser(db, user) : null} />
        <InfoRow icon="paper-plane-outline" label="Invited" value={format.date(user.invitedAt)} />
        <InfoRow icon="enter-outline" label="Joined" value={format.date(user.joinedAt)} />
        <InfoRow icon="exit-outline" label="Left" value={format.date(user.leftAt)} />
        {user.joinedAt && (
          <InfoRow
            icon="list-outline"
            label="Audit log"
            value="See what they did"
            onPress={() => nav.navigate('Audit', { userId: id })}
          />
        )}
      </Section>
    </DetailFrame>
  );
}
