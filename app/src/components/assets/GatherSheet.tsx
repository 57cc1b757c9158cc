import { assetCount, commands, loadsByUnit, permittedMove, t, wayToMove, type Payload } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { moveOutcome } from '../../hooks/assets/useMove';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { newId } from '../../utils/new-id';
import { NextCustodianField } from '../custody/CustodianField';
import { useFormField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RoomOfUnitField } from '../rooms/RoomField';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { ApprovalNote, DestinationField, ReasonField, ReceiptField, ReturnField, USUAL_REASON } from './move-fields';

type Details = Omit<Payload<'transfer create'>, 'fromUnitId' | 'assetIds'>;

function Staying({ assetIds }: { assetIds: readonly string[] }) {
  const going = loadsByUnit(useRecords(), assetIds, useFormField<string | null>('toUnitId').value);
  const count = assetIds.length - going.flatMap((load) => load.assetIds).length;
  if (count === 0) return null;
  return (
    <Callout tone="amber">
      {t('{count, plural, one {# asset stays} other {# assets stay}}: there already, in transit or disposed of.', {
        count,
      })}
    </Callout>
  );
}

interface GatherSheetProps {
  assetIds: readonly string[];
  onMoved: () => void;
  onClose: () => void;
}

/** Moves assets of several units to one. Each unit hands over its own, so each gets a transfer. */
export function GatherSheet({ assetIds, onMoved, onClose }: GatherSheetProps) {
  const db = useRecords();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const asks = wayToMove(db) === 'request';
  const move = async (values: object) => {
    const details = values as Details;
    const loads = loadsByUnit(db, assetIds, details.toUnitId);
    const intents = loads.map((load) =>
      permittedMove(db, ['transfer create', newId(), { ...details, ...load }], newId()),
    );
    if (!intents[0]) return { saved: false as const, reason: t('None of these assets can go there') };
    const result = await save(...intents);
    if (!result.saved) return result;
    const count = loads.flatMap((load) => load.assetIds).length;
    toast(moveOutcome(intents[0], t('{count, plural, one {# asset} other {# assets}} moved', { count })));
    onMoved();
    return result;
  };
  return (
    <FormSheet
      title={t('Move {assets}', { assets: assetCount(assetIds.length) })}
      saveLabel={asks ? t('Send request') : t('Move assets')}
      initial={{ toUnitId: null, reason: t(USUAL_REASON), location: null, returnBy: null, withReceipt: false }}
      schema={commands['transfer create'].payload.omit(['fromUnitId', 'assetIds'])}
      onSave={move}
      onClose={onClose}
    >
      <Text tone="secondary">{t('They are in several units, and each unit gets its own transfer.')}</Text>
      {asks && <ApprovalNote />}
      <DestinationField fromUnitId={null} of="transfers" />
      <Staying assetIds={assetIds} />
      <ReasonField />
      <RoomOfUnitField unitField="toUnitId" label={t('Room (optional)')} />
      <NextCustodianField />
      <ReturnField tucked />
      <ReceiptField />
    </FormSheet>
  );
}
