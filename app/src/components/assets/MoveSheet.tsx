import { commands, t, unitName, type Asset, type Payload } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { DateField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DestinationField, ReasonField, ReturnField, USUAL_REASON } from './move-fields';

const blankMove = () => ({ toUnitId: null, reason: t(USUAL_REASON), location: null, movedAt: null, returnBy: null });

export function MoveSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const db = useRecords();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const [dated, setDated] = useState(false);
  const toPayload = (values: object) =>
    ({ ...values, fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId }) as Payload<'asset move'>;
  const move = async (values: object) => {
    const result = await save(['asset move', asset.id, toPayload(values)]);
    if (result.saved) toast(t('Asset moved'));
    return result;
  };
  return (
    <FormSheet
      title={t('Move {tag}', { tag: asset.tag })}
      saveLabel={t('Move asset')}
      initial={blankMove()}
      schema={commands['asset move'].payload}
      toPayload={toPayload}
      onSave={move}
      onClose={onClose}
    >
      <Text tone="secondary">{t('Now in {place}', { place: dotted(unitName(db, asset.unitId), asset.location) })}</Text>
      <DestinationField fromUnitId={asset.unitId} of="moves" />
      <ReasonField />
      <TextField name="location" label={t('Room (optional)')} />
      <ReturnField tucked={!dated} />
      {dated ? (
        <DateField
          name="movedAt"
          label={t('Date of the move (optional)')}
          hint={t('Leave it empty if it moves today.')}
        />
      ) : (
        <Button
          kind="quiet"
          icon="calendar-outline"
          label={t('Return date or earlier date')}
          onPress={() => setDated(true)}
        />
      )}
    </FormSheet>
  );
}
