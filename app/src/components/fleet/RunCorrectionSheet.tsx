import { commands, t, type Run } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { changedFields } from '../../utils/form-values';
import { NumberField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export function RunCorrectionSheet({ run, onClose }: { run: Run; onClose: () => void }) {
  const { save } = useChanges();
  const [initial] = useState({ startKm: run.startKm, endKm: run.endKm });
  // The schema refuses a figure that was cleared.
  const corrected = (values: typeof initial) => changedFields(initial, values) as { startKm?: number; endKm?: number };
  return (
    <FormSheet
      title={t('Correct the odometer')}
      initial={initial}
      schema={commands['routeRun correct'].payload}
      toPayload={corrected}
      onSave={(values) => save(['routeRun correct', run.id, corrected(values)])}
      onClose={onClose}
    >
      <NumberField name="startKm" label={t('At the start (km)')} kind="whole" />
      {run.status !== 'running' && <NumberField name="endKm" label={t('At the end (km)')} kind="whole" />}
    </FormSheet>
  );
}
