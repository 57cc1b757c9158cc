import { assetLabel, commands, standingLines, t, type WriteOff } from '@fmm/core';
import { useMemo } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { CheckField, ChoiceField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { ReversalFields } from './ReversalFields';

/** Reverses all that still stands of a write-off, or the lines that are chosen. */
export function ReverseSheet({ writeOff, onClose }: { writeOff: WriteOff; onClose: () => void }) {
  const { save } = useChanges();
  const options = useMemo(
    () => standingLines(writeOff).map((line) => ({ value: line.assetId, label: assetLabel(line) })),
    [writeOff],
  );
  const initial = { all: options.length === 1, assetIds: [] as string[], reason: '' };
  const toPayload = ({ all, assetIds, reason }: typeof initial) => (all ? { reason } : { assetIds, reason });
  return (
    <FormSheet
      title={t('Reverse the write-off')}
      saveLabel={t('Put back')}
      initial={initial}
      schema={commands['writeOff reverse'].payload}
      toPayload={toPayload}
      onSave={(values) => save(['writeOff reverse', writeOff.id, toPayload(values)])}
      onClose={onClose}
    >
      {({ all }) => (
        <>
          <CheckField
            name="all"
            label={t('All that it still writes off ({count, number})', { count: options.length })}
          />
          {!all && <ChoiceField name="assetIds" label={t('Only these assets')} options={options} many />}
          <ReversalFields />
        </>
      )}
    </FormSheet>
  );
}
