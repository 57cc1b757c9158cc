import { commands, isLent, isLoanOverdue, isMissing, t, transferTitle, unitName } from '@fmm/core';
import type { Asset, Intent, LentAsset, Transfer } from '@fmm/core';
import { useState } from 'react';
import { useLoanReturn } from '../../hooks/assets/useMove';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { AskedToMove } from '../requests/AskedToMove';
import { MissingNotice } from '../stocktakes/MissingNotice';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

function InTransit({ asset, transfer }: { asset: Asset; transfer: Transfer }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { allows, perform } = useChanges();
  const receipt: Intent = ['transfer receive', transfer.id, { assetIds: [asset.id] }];
  return (
    <Section
      title={t('On its way to {unit}', { unit: unitName(db, transfer.toUnitId) })}
      icon="paper-plane"
      tone="violet"
    >
      <Text>
        {t('Sent on {date}. It stays on the books of {unit} until it is received.', {
          date: format.date(transfer.createdAt),
          unit: unitName(db, asset.unitId),
        })}
      </Text>
      <ButtonRow
        actions={[
          allows(receipt) && {
            label: t('Receive this asset'),
            kind: 'primary',
            onPress: () => perform(t('Asset received'), receipt),
          },
          { label: transferTitle(transfer), onPress: () => nav.push('Transfer', { id: transfer.id }) },
        ]}
      />
    </Section>
  );
}

function OnLoan({ asset }: { asset: LentAsset }) {
  const db = useRecords();
  const format = useFormat();
  const today = useToday();
  const overdue = isLoanOverdue(asset, today);
  const giveBack = useLoanReturn()(asset);
  const { allows, save } = useChanges();
  const [changing, setChanging] = useState(false);
  const date = format.date(asset.loan.returnBy);
  const lender = unitName(db, asset.loan.lenderUnitId);
  return (
    <Section title={t('Borrowed from {lender}', { lender })} icon="hourglass" tone={overdue ? 'red' : 'violet'}>
      <Text tone={overdue ? 'red' : undefined}>
        {overdue ? t('It was due back on {date}.', { date }) : t('It is due back on {date}.', { date })}
      </Text>
      <ButtonRow
        actions={[
          giveBack && { ...giveBack, icon: 'return-down-back', kind: 'primary' },
          allows(['asset loan', asset.id, { returnBy: today }]) && {
            label: t('Change loan'),
            onPress: () => setChanging(true),
          },
        ]}
      />
      {changing && (
        <FormSheet
          title={t('Change loan')}
          initial={{ returnBy: asset.loan.returnBy }}
          schema={commands['asset loan'].payload}
          onSave={(values) => save(['asset loan', asset.id, values])}
          onClose={() => setChanging(false)}
        >
          <DateField
            name="returnBy"
            label={t('Return by')}
            hint={t('Clear the date to keep the asset here for good.')}
          />
        </FormSheet>
      )}
    </Section>
  );
}

/** Shows only while an asset is missing, asked for, in transit or on loan. */
export function AssetWhereabouts({ asset }: { asset: Asset }) {
  const transfer = useRecords().get('transfer', asset.transferId);
  return (
    <>
      {isMissing(asset) && <MissingNotice asset={asset} />}
      <AskedToMove assetId={asset.id} />
      {transfer && <InTransit asset={asset} transfer={transfer} />}
      {isLent(asset) && <OnLoan asset={asset} />}
    </>
  );
}
