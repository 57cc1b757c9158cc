import { counted, DAY_MS, openUnits } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useNav } from '../useNav';
import { useOrganisation, useRecords } from '../useRecords';
import { useNow } from '../work-orders/useNow';

/** After this, an organisation that has skipped a first step is taken to do without it. */
const FIRST_STEPS_MS = 30 * DAY_MS;

function useFirstSteps(): HomePart['rows'] {
  const nav = useNav();
  const db = useRecords();
  const { complete } = useSyncStatus();
  const age = Date.parse(useNow()) - Date.parse(useOrganisation().createdAt);
  if (!complete || age > FIRST_STEPS_MS) return [];
  return [
    db.all('asset').length === 0 && {
      label: 'Import your assets',
      detail: 'From the spreadsheet that you have',
      icon: 'cloud-upload',
      tone: 'blue',
      onPress: () => nav.navigate('Import', { kind: 'assets' }),
    },
    db.all('user').length === 1 && {
      label: 'Invite your team',
      detail: 'Give each a role and units',
      icon: 'person-add',
      tone: 'violet',
      onPress: () => nav.navigate('UserForm'),
    },
    db.all('preventivePlan').length === 0 && {
      label: 'Make your first plan',
      detail: 'So that services open by themselves',
      icon: 'calendar',
      tone: 'green',
      onPress: () => nav.navigate('Plans'),
    },
  ];
}

export function useOrganisationHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const firstSteps = useFirstSteps() ?? [];
  const settings = {
    label: 'Settings',
    detail: 'Theme, sync and support',
    icon: 'settings',
    tone: 'grey',
    onPress: () => nav.navigate('Settings'),
  } as const;
  if (db.actor.role !== 'admin') return { tiles: [settings] };

  const users = db.all('user');
  const [leaver, ...others] = users.filter((user) => user.deletionRequestedAt);
  const messages = db.all('supportMessage').filter((message) => !message.handledAt).length;
  return {
    rows: [
      ...firstSteps,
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
