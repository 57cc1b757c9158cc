import { t, type Payload } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation, useRoleMay } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

export function MoveRulesSection() {
  const { id, movesNeedApproval, movesNeedReceipt } = useOrganisation();
  const { perform } = useChanges();
  if (!useRoleMay()('organisation update')) return null;
  const set = (changes: Payload<'organisation update'>) =>
    void perform(t('Saved'), ['organisation update', id, changes]);
  return (
    <Section title={t('Rules for moves')} icon="swap-horizontal" tone="violet">
      <CheckRow
        label={t("Technicians' moves need approval")}
        detail={t('Their moves become requests, which a manager approves or declines.')}
        checked={movesNeedApproval}
        onChange={(checked) => set({ movesNeedApproval: checked })}
      />
      <CheckRow
        label={t('Moves need a receipt')}
        detail={t('Whoever sends an asset, it changes unit only when the destination confirms it.')}
        checked={movesNeedReceipt}
        onChange={(checked) => set({ movesNeedReceipt: checked })}
      />
    </Section>
  );
}
