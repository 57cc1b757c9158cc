import { assetCount, roomKey, roomsIn, t, textSearch, type RoomInUse } from '@fmm/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import type { Option } from '../../types/look';
import { OptionSheet } from '../ui/OptionSheet';
import { Pill } from '../ui/Pills';
import { Row } from '../ui/Stack';

const search = textSearch<RoomInUse>(({ room }) => [room]);

export const roomOptions = (rooms: readonly RoomInUse[]): Option[] =>
  rooms.map(({ room, count }) => ({ value: room, label: room, detail: assetCount(count) }));

interface RoomChoicesProps {
  unitId: string;
  typed: string;
  onChoose: (room: string) => void;
  /** How many rooms are one tap away. */
  most?: number;
}

/** Goes under a field in which a room is typed: the unit's rooms that fit what is there, and a way to all of them. */
export function RoomChoices({ unitId, typed, onChoose, most = 4 }: RoomChoicesProps) {
  const rooms = roomsIn(useRecords(), unitId);
  const [listing, setListing] = useState(false);
  if (rooms.length === 0) return null;
  const key = roomKey(typed);
  const same = rooms.find(({ room }) => roomKey(room) === key);
  const fitting = same && rooms.length <= most ? rooms : search(rooms, typed).slice(0, most);
  const offered = same && !fitting.includes(same) ? [same, ...fitting.slice(0, -1)] : fitting;
  return (
    <Row wrap gap="sm">
      {offered.map((each) => (
        <Pill key={each.room} label={each.room} selected={each === same} onPress={() => onChoose(each.room)} />
      ))}
      {offered.length < rooms.length && (
        <Pill label={t('All rooms')} icon="chevron-down" onPress={() => setListing(true)} />
      )}
      {listing && (
        <OptionSheet
          title={t('Rooms')}
          options={roomOptions(rooms)}
          chosen={same ? [same.room] : []}
          onChange={([room = '']) => onChoose(room)}
          onClose={() => setListing(false)}
        />
      )}
    </Row>
  );
}
