import { assetCount, assetLabel, isInRoom, movableIn, roomsAmong, t, unitName } from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { dotted } from '../../utils/lists';
import { useFormField } from '../form/fields';
import { roomOptions } from '../rooms/RoomChoices';
import { OptionSheet } from '../ui/OptionSheet';

export type PickingWay = 'list' | 'everything';

interface AssetPickerProps {
  way: PickingWay;
  chosen: readonly string[];
  onChange: (assetIds: string[]) => void;
  /** Null closes it. */
  onWay: (way: PickingWay | null) => void;
}

const WHOLE_UNIT = '';

/** Picks assets of the form's source unit, one by one or a room at a time. It first asks for the unit if need be. */
export function AssetPicker({ way, chosen, onChange, onWay }: AssetPickerProps) {
  const db = useRecords();
  const units = useUnitOptions('own');
  const source = useFormField<string | null>('fromUnitId');
  const assets = useMemo(() => (source.value ? movableIn(db, source.value) : []), [db, source.value]);
  const options = useMemo(
    () =>
      assets.map((asset) => ({
        value: asset.id,
        label: assetLabel(asset),
        detail: dotted(asset.location, asset.serial),
      })),
    [assets],
  );
  const close = () => onWay(null);

  if (!source.value) {
    const chooseSource = ([unitId]: string[]) => {
      source.onChange(unitId ?? null);
      onWay(way);
    };
    return (
      <OptionSheet
        key="unit"
        title={t('From which unit?')}
        options={units}
        chosen={[]}
        onChange={chooseSource}
        onClose={close}
      />
    );
  }
  const unit = unitName(db, source.value);
  if (way === 'list') {
    return (
      <OptionSheet
        many
        title={t('Assets in {unit}', { unit })}
        options={options}
        chosen={chosen}
        onChange={onChange}
        onClose={close}
      />
    );
  }
  const places = [
    { value: WHOLE_UNIT, label: t('All of {unit}', { unit }), detail: assetCount(assets.length) },
    ...roomOptions(roomsAmong(assets)),
  ];
  const empty = ([place = WHOLE_UNIT]: string[]) => {
    const there = place === WHOLE_UNIT ? assets : assets.filter(isInRoom(place));
    onChange([...new Set([...chosen, ...there.map(({ id }) => id)])]);
  };
  return <OptionSheet title={t('Move everything in…')} options={places} chosen={[]} onChange={empty} onClose={close} />;
}
