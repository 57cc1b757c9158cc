import { commands, disposalStepOf, reasonOf, t, writeOffTitle, type Asset } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReversalFields } from './ReversalFields';

/** Shows only while an asset is disposed of. */
export function AssetDisposal({ asset }: { asset: Asset }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const { save } = useChanges();
  const [reversing, setReversing] = useState(false);
  if (!asset.disposedAt) return null;
  const step = disposalStepOf(db, asset);
  const writeOff = db.get('writeOff', asset.disposal?.writeOffId);
  const date = format.date(asset.disposedOn ?? asset.disposedAt);
  return (
    <Section title={t('Disposed of on {date}', { date })} icon="archive" tone="grey">
      {step && <Text>{reasonOf(step)}</Text>}
      <ButtonRow
        actions={[
          writeOff && { label: writeOffTitle(writeOff), onPress: () => nav.push('WriteOff', { id: writeOff.id }) },
          may('asset reinstate') && {
            label: t('Reverse the disposal'),
            icon: 'arrow-undo-outline',
            onPress: () => setReversing(true),
          },
        ]}
      />
      {reversing && (
        <FormSheet
          title={t('Reverse the disposal')}
          saveLabel={t('Put back')}
          initial={{ reason: '' }}
          schema={commands['asset reinstate'].payload}
          onSave={(values) => save(['asset reinstate', asset.id, values])}
          onClose={() => setReversing(false)}
        >
          <ReversalFields />
        </FormSheet>
      )}
    </Section>
  );
}
