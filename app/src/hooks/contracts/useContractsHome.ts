import { activeContracts, coded, OFFICE, t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useRecords } from '../useRecords';

export function useContractsHome(): HomePart {
  const db = useRecords();
  const active = activeContracts(db);
  return {
    tiles: [
      OFFICE.includes(db.actor.role) && {
        label: t('Contracts'),
        detail: t(coded('home.activeContracts', '{count, plural, other {# active}}', { count: active.length })),
        icon: 'document-text',
        tone: 'violet',
        group: 'office',
        opens: 'Contracts',
      },
    ],
  };
}
