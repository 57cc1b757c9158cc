import { hasRooms, t } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useFormField } from '../form/fields';
import { CheckRow } from '../ui/CheckRow';
import { RoomOfUnitField } from './RoomField';

export function TransferRoomFields() {
  const fromUnitId = useFormField<string | null>('fromUnitId').value;
  const keep = useFormField<boolean | undefined>('keepRooms');
  const db = useRecords();
  return (
    <>
      {(keep.value || (!!fromUnitId && hasRooms(db, fromUnitId))) && (
        <CheckRow
          label={t('Keep the rooms')}
          detail={t('Each asset goes into a room with the name of the one that it is in now.')}
          checked={!!keep.value}
          onChange={keep.onChange}
        />
      )}
      <RoomOfUnitField
        unitField="toUnitId"
        label={keep.value ? t('Room for those without one (optional)') : t('Room at the destination (optional)')}
      />
    </>
  );
}
