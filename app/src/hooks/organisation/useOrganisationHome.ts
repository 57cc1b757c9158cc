import { counted, isAdmin, openUnits, seesEveryUnit } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useWaitingInvitations } from '../accounts/useWaitingInvitations';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

export function useOrganisationHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const { invitations, needsLink } = useWaitingInvitations();
  const settings = {
    label: 'Settings',
    detail: 'Theme, sync and support',
    icon: 'settings',
    tone: 'grey',
    onPress: () => nav.navigate('Settings'),
  } as const;
  const { role, unitIds } = db.actor;
  const noUnits = !seesEveryUnit(role) &&
    unitIds.length === 0 && {
      label: 'You have no units yet',
      detail: 'Ask an administrator to give you some. Until then you see no records.',
      icon: 'business' as const,
      tone: 'red' as const,
      onPress: settings.onPress,
    };
  const invited = (invitations.length > 0 || needsLink) && {
    label: 'You are invited',
    detail:
      invitations.map(({ organisationName }) => organisationName).join(', ') || 'An invitation waits at your address',
    icon: 'mail' as const,
    tone: 'violet' as const,
    onPress: settings.onPress,
  };
  if (!isAdmin(db.actor)) return { rows: [noUnits, invited], tiles: [settings] };

  const users = db.all('user');
  const [leaver, ...others] = users.filter((user) => user.deletionRequestedAt);
  const messages = db.all('supportMessage').filter((message) => !message.handledAt).length;
  return {
    rows: [
      invited,
      leaver && {
        label: 'Account deletion requested',
        detail: others.length > 0 ? `${leaver.displayName} and ${others.length} more` : leaver.displayName,
        icon: 'person-remove',
        tone: 'red',
        onPress: () => nav.navigate('User', { id: leaver.id }),
      },
      messages > 0 && {
        label: 'Support messages',
        detail: `${counted(messages, 'message')} to handle`,
        icon: 'help-buoy',
        tone: 'amber',
        onPress: () => nav.navigate('SupportInbox'),
      },
    ],
    tiles: [
      {
        label: 'Users',
        detail: counted(users.filter((user) => user.active).length, 'person', 'people'),
        icon: 'people',
        tone: 'violet',
        onPress: () => nav.navigate('Users'),
      },
      {
        label: 'Units',
        detail: counted(openUnits(db).length, 'unit'),
        icon: 'business',
        tone: 'green',
        onPress: () => nav.navigate('Units'),
      },
      {
        label: 'Audit log',
        detail: 'Who changed what',
        icon: 'list',
        tone: 'blue',
        onPress: () => nav.navigate('Audit'),
      },
      settings,
    ],
  };
}
