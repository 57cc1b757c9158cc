import { everyUser, isAdmin, openUnits, seesEveryUnit, seesUnit, supportInbox, t, unitCount } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useWaitingInvitations } from '../accounts/useWaitingInvitations';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

export function useOrganisationHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const { invitations, needsLink } = useWaitingInvitations();
  const settings = {
    label: t('Settings'),
    detail: t('Theme, sync and support'),
    icon: 'settings',
    tone: 'grey',
    group: 'organisation',
    opens: 'Settings',
  } as const;
  const openSettings = () => nav.navigate('Settings');
  const { role, unitIds } = db.actor;
  const noUnits = !seesEveryUnit(role) &&
    unitIds.length === 0 && {
      label: t('You have no units yet'),
      detail: t('Ask an administrator to give you some. Until then you see no records.'),
      icon: 'business' as const,
      tone: 'red' as const,
      onPress: openSettings,
    };
  const invited = (invitations.length > 0 || needsLink) && {
    label: t('You are invited'),
    detail:
      invitations.map(({ organisationName }) => organisationName).join(', ') ||
      t('An invitation waits at your address'),
    icon: 'mail' as const,
    tone: 'violet' as const,
    onPress: openSettings,
  };
  const units = {
    label: t('Units'),
    detail: unitCount(openUnits(db).filter(({ id }) => seesUnit(db.actor, id)).length),
    icon: 'business',
    tone: 'green',
    group: 'organisation',
    opens: 'Units',
  } as const;
  if (!isAdmin(db.actor)) return { rows: [noUnits, invited], tiles: [!noUnits && units, settings] };

  const users = everyUser(db);
  const [leaver, ...others] = users.filter((user) => user.deletionRequestedAt);
  const messages = supportInbox(db).filter((message) => !message.handledAt).length;
  return {
    decisions: [
      leaver && {
        label: t('Account deletion requested'),
        detail:
          others.length > 0
            ? t('{name} and {count, number} more', { name: leaver.displayName, count: others.length })
            : leaver.displayName,
        icon: 'person-remove',
        tone: 'red',
        onPress: () => nav.navigate('User', { id: leaver.id }),
      },
    ],
    rows: [
      invited,
      messages > 0 && {
        label: t('Support messages'),
        detail: t('{count, plural, one {# message to handle} other {# messages to handle}}', { count: messages }),
        icon: 'help-buoy',
        tone: 'amber',
        onPress: () => nav.navigate('SupportInbox'),
      },
    ],
    tiles: [
      {
        label: t('Users'),
        detail: t('{count, plural, one {# person} other {# people}}', {
          count: users.filter((user) => user.active).length,
        }),
        icon: 'people',
        tone: 'violet',
        group: 'organisation',
        opens: 'Users',
        waiting: others.length + Number(!!leaver),
      },
      units,
      {
        label: t('Audit log'),
        detail: t('Who changed what'),
        icon: 'list',
        tone: 'blue',
        group: 'organisation',
        opens: 'Audit',
      },
      settings,
    ],
  };
}
