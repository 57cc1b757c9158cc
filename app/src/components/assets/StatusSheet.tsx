import { ASSET_STATUS_NAMES, commands, isManager, t, type Asset, type AssetStatus } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { useMe } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { optionsFrom } from '../../utils/lists';
import { TextField, useFormField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { CheckRow } from '../ui/CheckRow';
import { Stack } from '../ui/Stack';
import { DisposalFields, DisposalWarning } from './DisposalFields';

function StatusChoice({ current }: { current: AssetStatus }) {
  const { value, onChange } = useFormField<AssetStatus>('to');
  const mayDispose = isManager(useMe());
  const options = optionsFrom(ASSET_STATUS_NAMES).filter((option) => mayDispose || option.value !== 'disposed');
  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('Status')}>
      {options.map((option) => (
        <CheckRow
          radio
          key={option.value}
          label={option.label}
          detail={option.value === current ? t('Its status now') : undefined}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

export function StatusSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const { save } = useChanges();
  const initial = { to: asset.status, reason: null, date: useToday() };
  const toPayload = ({ date, ...values }: typeof initial) => ({
    ...values,
    from: asset.status,
    ...(values.to === 'disposed' && { date }),
  });
  return (
    <FormSheet
      title={t('Status of {tag}', { tag: asset.tag })}
      saveLabel={t('Save status')}
      initial={initial}
      schema={commands['asset status'].payload}
      toPayload={toPayload}
      onSave={(values) => save(['asset status', asset.id, toPayload(values)])}
      onClose={onClose}
    >
      {({ to }) => (
        <>
          <StatusChoice current={asset.status} />
          {to === 'disposed' ? (
            <>
              <DisposalFields />
              <DisposalWarning assets={[asset]} />
            </>
          ) : (
            <TextField name="reason" label={t('Reason (optional)')} />
          )}
        </>
      )}
    </FormSheet>
  );
}
