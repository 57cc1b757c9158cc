import { activeContracts, budgetsToApprove, coded, formatMoney, isManager, OFFICE, t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { dotted } from '../../utils/lists';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

export function useContractsHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const active = activeContracts(db);
  const drafts = isManager(db.actor) ? budgetsToApprove(db) : [];
  const [oldest] = drafts;
  const contract = db.get('contract', oldest?.contractId);
  return {
    decisions: [
      oldest &&
        contract && {
          label: t('{count, plural, one {# budget} other {# budgets}} to approve', { count: drafts.length }),
          detail: dotted(contract.supplierName, formatMoney(oldest.totalCents, contract.currency)),
          icon: 'cash',
          tone: 'violet',
          onPress: () => nav.navigate('Budget', { id: oldest.id }),
        },
    ],
    tiles: [
      OFFICE.includes(db.actor.role) && {
        label: t('Contracts'),
        detail: t(coded('home.activeContracts', '{count, plural, other {# active}}', { count: active.length })),
        icon: 'document-text',
        tone: 'violet',
        group: 'office',
        opens: 'Contracts',
        waiting: drafts.length,
      },
    ],
  };
}
