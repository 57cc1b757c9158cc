import { commands, isLent, isLoanOverdue, loanReturn, transferTitle, unitName } from '@fmm/core';
import type { Asset, Intent, LentAsset, Transfer } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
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
    <Section title={`On its way to ${unitName(db, transfer.toUnitId)}`} icon="paper-plane" tone="violet">
      <Text>
        Sent on {format.date(transfer.createdAt)}. It stays on the books of {unitName(db, asset.unitId)} until it is
        received.
      </Text>
      <ButtonRow
        actions={[
          allows(receipt) && {
            label: 'Receive this asset',
            kind: 'primary',
            onPress: () => perform('Asset received', receipt),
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
  const overdue = isLoanOverdue(asset, useToday());
  const { allows, perform, save } = useChanges();
  const [changing, setChanging] = useState(false);
  const lender = unitName(db, asset.loan.lenderUnitId);
  return (
    <Section title={`Borrowed from ${lender}`} icon="hourglass" tone={overdue ? 'red' : 'violet'}>
      <Text tone={overdue ? 'red' : undefined}>
        {overdue ? 'It was' : 'It is'} due back on {format.date(asset.loan.returnBy)}.
      </Text>
      <ButtonRow
        actions={[
          allows(loanReturn(asset)) && {
            label: 'Return',
            icon: 'return-down-back',
            kind: 'primary',
            onPress: () => perform(`Returned to ${lender}`, loanReturn(asset)),
          },
          allows(['asset loan', asset.id, {}]) && { label: 'Change loan', onPress: () => setChanging(true) },
        ]}
      />
      {changing && (
        <FormSheet
          title="Change loan"
          initial={{ returnBy: asset.loan.returnBy }}
          schema={commands['asset loan'].payload}
          onSave={(values) => save(['asset loan', asset.id, values])}
          onClose={() => setChanging(false)}
        >
          <DateField name="returnBy" label="Return by" hint="Clear the date to keep the asset here for good." />
        </FormSheet>
      )}
    </Section>
  );
}

/** Shows only while an asset is in transit or on loan. */
export function AssetWhereabouts({ asset }: { asset: Asset }) {
  const transfer = useRecords().get('transfer', asset.transferId);
  return (
    <>
      {transfer && <InTransit asset={asset} transfer={transfer} />}
      {isLent(asset) && <OnLoan asset={asset} />}
    </>
  );
}
