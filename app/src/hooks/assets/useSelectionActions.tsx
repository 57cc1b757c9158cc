import { t } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import type { Action, Optional } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { useMakeEquipment } from '../equipment/useMakeEquipment';
import { useNav } from '../useNav';
import { useRoleMay } from '../useRecords';

/** What can be done with the assets that are selected in the register. The screen must draw `sheet`. */
export function useSelectionActions() {
  const nav = useNav();
  const may = useRoleMay();
  const makeEquipment = useMakeEquipment();
  const [sheet, setSheet] = useState<ReactNode>(null);

  const actions = (ids: string[], done: () => void): Optional<Action> => [
    may('transfer create') && {
      label: t('Move'),
      kind: 'primary',
      onPress: () => {
        done();
        nav.navigate('TransferForm', { selection: handOff(ids) });
      },
    },
    { label: t('Labels'), onPress: () => nav.navigate('Labels', { selection: handOff(ids) }) },
    makeEquipment(ids, done),
  ];
  return { actions, sheet, setSheet };
}
