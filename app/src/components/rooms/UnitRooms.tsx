import { assetCount, assetsInRoom, commands, roomsIn, t, type RoomInUse } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { Action, Optional } from '../../types/look';
import { present } from '../../utils/lists';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Sheet } from '../ui/Sheet';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { RoomField } from './RoomField';

interface RoomSheetProps {
  unitId: string;
  room: string;
  onClose: () => void;
}

function MoveContentsSheet({ unitId, room, onClose }: RoomSheetProps) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const contents = assetsInRoom(useRecords(), unitId, room);
  const assetIds = contents.flatMap(({ id, transferId }) => (transferId ? [] : id));
  const toPayload = ({ location }: { location: string | null }) => ({ assetIds, location: location ?? '' });
  const move = async (values: { location: string | null }) => {
    const result = await save(['unit placeAssets', unitId, toPayload(values)]);
    if (result.saved) toast(t('{count, plural, one {# asset} other {# assets}} moved', { count: assetIds.length }));
    return result;
  };
  return (
    <FormSheet
      title={t('Move the contents of {room}', { room })}
      saveLabel={t('Move {assets}', { assets: assetCount(assetIds.length) })}
      initial={{ location: null }}
      schema={commands['unit placeAssets'].payload}
      toPayload={toPayload}
      onSave={move}
      onClose={onClose}
    >
      <RoomField name="location" label={t('To which room')} unitId={unitId} />
    </FormSheet>
  );
}

function RenameSheet({ unitId, room, onClose }: RoomSheetProps) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={t('Rename {room}', { room })}
      initial={{ location: room, name: room }}
      schema={commands['unit renameRoom'].payload}
      onSave={(values) => save(['unit renameRoom', unitId, values])}
      onClose={onClose}
    >
      <RoomField name="name" label={t('New name')} hint={t('Choose another room to merge the two.')} unitId={unitId} />
    </FormSheet>
  );
}

interface UnitRoomsProps {
  unitId: string;
  /** What other areas can do with a room. */
  moreActions?: (room: string) => Optional<Action>;
}

/** A unit's rooms, each with what can be done to it. A unit that names no rooms shows nothing. */
export function UnitRooms({ unitId, moreActions }: UnitRoomsProps) {
  const nav = useNav();
  const rooms = roomsIn(useRecords(), unitId);
  const mayChange = useRoleMay()('unit renameRoom');
  const [open, setOpen] = useState<RoomInUse & { step?: 'move' | 'rename' }>();
  const close = () => setOpen(undefined);
  const leaving = (action: Action): Action => ({
    ...action,
    onPress() {
      close();
      return action.onPress();
    },
  });
  const actionsOf = (chosen: RoomInUse): Action[] =>
    present<Action>([
      leaving({
        label: t('See its assets'),
        icon: 'cube-outline',
        onPress: () => nav.navigate('Assets', { unit: unitId, room: chosen.room, status: 'held' }),
      }),
      mayChange && {
        label: t('Move its contents'),
        icon: 'arrow-forward',
        onPress: () => setOpen({ ...chosen, step: 'move' }),
      },
      mayChange && {
        label: t('Rename or merge'),
        icon: 'create-outline',
        onPress: () => setOpen({ ...chosen, step: 'rename' }),
      },
      ...present(moreActions?.(chosen.room) ?? []).map(leaving),
    ]);
  if (rooms.length === 0) return null;
  return (
    <Section title={t('Rooms')} icon="location" tone="green">
      <ShortList items={rooms} first={6}>
        {(each) => (
          <InfoRow
            key={each.room}
            icon="location-outline"
            label={assetCount(each.count)}
            value={each.room}
            onPress={() => setOpen(each)}
          />
        )}
      </ShortList>
      {open && !open.step && (
        <Sheet title={open.room} onClose={close}>
          <Text tone="secondary">{assetCount(open.count)}</Text>
          {actionsOf(open).map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Sheet>
      )}
      {open?.step === 'move' && <MoveContentsSheet unitId={unitId} room={open.room} onClose={close} />}
      {open?.step === 'rename' && <RenameSheet unitId={unitId} room={open.room} onClose={close} />}
    </Section>
  );
}
