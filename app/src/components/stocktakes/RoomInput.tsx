import { assetByCode, t } from '@fmm/core';
import { useRef } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { RoomChoices } from '../rooms/RoomChoices';
import { Input } from '../ui/Input';

// A hand scanner sends a key every few milliseconds. No typist keeps that up.
const SCANNER_PACE_MS = 50;
const SHORTEST_CODE = 3;

interface RoomInputProps {
  unitId: string;
  room: string;
  onChange: (room: string) => void;
  /** The room is named. `code` is what a hand scanner sent while the cursor was still here. */
  onDone: (room: string, code?: string) => void;
}

export function RoomInput({ unitId, room, onChange, onDone }: RoomInputProps) {
  const db = useRecords();
  const burst = useRef({ from: 0, lastKeyAt: 0, text: room });
  // A slow device handles a key long after it was pressed. Android tells of no presses on a real keyboard.
  const pressedAt = useRef<number>(undefined);

  const change = (text: string) => {
    const { from, lastKeyAt, text: before } = burst.current;
    const isOneKey = text.length === before.length + 1;
    const at = pressedAt.current ?? Date.now();
    pressedAt.current = undefined;
    const goesOn = isOneKey && Math.abs(at - lastKeyAt) < SCANNER_PACE_MS;
    burst.current = { from: goesOn ? from : text.length - Number(isOneKey), lastKeyAt: at, text };
    onChange(text);
  };
  const finish = (byEnter: boolean) => {
    const { from, text } = burst.current;
    let start = from;
    while (start <= text.length - SHORTEST_CODE && !assetByCode(db, text.slice(start))) start++;
    const code = start <= text.length - SHORTEST_CODE ? text.slice(start) : undefined;
    const named = code ? text.slice(0, start).trim() : text;
    burst.current = { from: named.length, lastKeyAt: 0, text: named };
    onChange(named);
    if (code || byEnter) onDone(named, code);
  };
  const choose = (chosen: string) => {
    burst.current = { from: chosen.length, lastKeyAt: 0, text: chosen };
    onChange(chosen);
    onDone(chosen);
  };

  return (
    <>
      <Input
        label={t('Room you are in')}
        placeholder={t('Optional: noted with each scan')}
        value={room}
        onKeyPress={({ timeStamp }) => (pressedAt.current = timeStamp)}
        onChangeText={change}
        onSubmitEditing={() => finish(true)}
        onBlur={() => finish(false)}
        blurOnSubmit={false}
        returnKeyType="next"
        maxLength={200}
      />
      <RoomChoices unitId={unitId} typed={room} onChoose={choose} most={2} />
    </>
  );
}
