import { loadsByUnit, t } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { DeleteManySheet } from '../../components/assets/DeleteManySheet';
import { EditManySheet } from '../../components/assets/EditManySheet';
import { GatherSheet } from '../../components/assets/GatherSheet';
import { MoveSheet } from '../../components/assets/MoveSheet';
import { WriteOffSheet } from '../../components/write-offs/WriteOffSheet';
import type { Action, Optional } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { useHandOver } from '../custody/useHandOver';
import { useMakeEquipment } from '../equipment/useMakeEquipment';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';

/** What can be done with the assets that are selected in the register. The screen must draw `sheet`. */
export function useSelectionActions() {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const makeEquipment = useMakeEquipment();
  const handOver = useHandOver();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const close = () => setSheet(null);

  const move = (ids: string[], done: () => void) => {
    if (loadsByUnit(db, ids, null).length > 1)
      return setSheet(<GatherSheet assetIds={ids} onMoved={done} onClose={close} />);
    done();
    const only = ids.length === 1 && db.get('asset', ids[0]);
    if (only) setSheet(<MoveSheet asset={only} onClose={close} />);
    else nav.navigate('TransferForm', { selection: handOff(ids) });
  };

  const actions = (ids: string[], done: () => void): Optional<Action> => [
    may('transfer create') && {
      label: t('Move'),
      kind: 'primary',
      onPress: () => move(ids, done),
    },
    handOver(ids, done),
    may('asset updateMany') && {
      label: t('Edit'),
      onPress: () => setSheet(<EditManySheet assetIds={ids} onSaved={done} onClose={close} />),
    },
    { label: t('Labels'), onPress: () => nav.navigate('Labels', { selection: handOff(ids) }) },
    makeEquipment(ids, done),
    may('writeOff create') && {
      label: t('Write off'),
      onPress() {
        const onSaved = (id: string) => {
          done();
          nav.navigate('WriteOff', { id });
        };
        setSheet(<WriteOffSheet assetIds={ids} onSaved={onSaved} onClose={close} />);
      },
    },
    may('asset deleteMany') && {
      label: t('Delete'),
      onPress: () => setSheet(<DeleteManySheet assetIds={ids} onDeleted={done} onClose={close} />),
    },
  ];
  return { actions, sheet };
}
