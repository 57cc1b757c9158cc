import { commands, permittedMove, wayToMove, t, unitName, type Asset, type Payload } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { moveOutcome } from '../../hooks/assets/useMove';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { NextCustodianField } from '../custody/CustodianField';
import { DateField, useFormField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RoomOfUnitField } from '../rooms/RoomField';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ApprovalNote, DestinationField, ReasonField, ReceiptField, ReturnField, USUAL_REASON } from './move-fields';

const blankMove = () => ({
  withReceipt: false,
  toUnitId: null,
  reason: t(USUAL_REASON),
  location: null,
  movedAt: null,
  returnBy: null,
});

/** With a receipt, the move is dated by that. */
function MoveDateField() {
  const { value: withReceipt } = useFormField<boolean>('withReceipt');
  if (useOrganisation().movesNeedReceipt || withReceipt) return null;
  return (
    <DateField name="movedAt" label={t('Date of the move (optional)')} hint={t('Leave it empty if it moves today.')} />
  );
}

type Values = { withReceipt: boolean };

/** One asset's move, which the organisation's rules may make a transfer with receipt or a request. */
export function MoveSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const db = useRecords();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const [expanded, setExpanded] = useState(false);
  const way = wayToMove(db);
  const toPayload = ({ withReceipt: _, ...values }: Values) =>
    ({ ...values, fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId }) as Payload<'asset move'>;
  const move = async (values: Values) => {
    const intent = permittedMove(db, ['asset move', asset.id, toPayload(values)], newId(), values.withReceipt);
    const result = await save(intent);
    if (result.saved) toast(moveOutcome(intent, t('Asset moved')));
    return result;
  };
  return (
    <FormSheet
      title={t('Move {tag}', { tag: asset.tag })}
      saveLabel={way === 'request' ? t('Send request') : t('Move asset')}
      initial={blankMove()}
      schema={commands['asset move'].payload}
      toPayload={toPayload}
      onSave={move}
      onClose={onClose}
    >
      <Text tone="secondary">{t('Now in {place}', { place: dotted(unitName(db, asset.unitId), asset.location) })}</Text>
      {way === 'request' && <ApprovalNote />}
      <DestinationField fromUnitId={asset.unitId} of="moves" />
      <ReasonField />
      <RoomOfUnitField unitField="toUnitId" label={t('Room (optional)')} />
      <NextCustodianField />
      <ReturnField tucked={!expanded} />
      <ReceiptField tucked={!expanded} />
      {expanded ? (
        <MoveDateField />
      ) : (
        <Button
          kind="quiet"
          icon="calendar-outline"
          label={t('Receipt, return date or earlier date')}
          onPress={() => setExpanded(true)}
        />
      )}
    </FormSheet>
  );
}
