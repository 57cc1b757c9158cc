import { roomKey, roomsIn, t } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { FilterPill } from '../ui/OptionSheet';
import { roomOptions } from './RoomChoices';

interface RoomFilterProps {
  unitId: string | undefined;
  value: string | undefined;
  onChange: (room: string | undefined) => void;
}

/** With no unit chosen, a room's name stands for the rooms of that name in all of them. */
export function RoomFilter({ unitId, value, onChange }: RoomFilterProps) {
  const rooms = roomsIn(useRecords(), unitId);
  const chosen = rooms.find(({ room }) => roomKey(room) === roomKey(value))?.room;
  // A room that has been emptied, or is another unit's, must still show as what narrows the list.
  const options = roomOptions(value && !chosen ? [{ room: value, count: 0 }, ...rooms] : rooms);
  if (options.length === 0) return null;
  return (
    <FilterPill label={t('Room')} all={t('All rooms')} options={options} value={chosen ?? value} onChange={onChange} />
  );
}
