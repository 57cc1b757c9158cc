import { commands, type Asset, type Payload } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { ChoiceField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export function MoveSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const units = useUnitOptions('all');
  const toPayload = (values: object) =>
    ({ ...values, fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId }) as Payload<'asset move'>;
  const move = async (values: object) => {
    const result = await save(['asset move', asset.id, toPayload(values)]);
    if (result.saved) toast('Asset moved');
    return result;
  };
  return (
    <FormSheet
      title={`Move ${asset.tag}`}
      saveLabel="Move asset"
      initial={{ toUnitId: null, reason: null, location: null }}
      schema={commands['asset move'].payload}
      toPayload={toPayload}
      onSave={move}
      onClose={onClose}
    >
      <ChoiceField name="toUnitId" label="Destination" options={units} />
      <TextField name="reason" label="Reason" />
      <TextField name="location" label="Room (optional)" />
    </FormSheet>
  );
}
