import { countOf, t } from '@fmm/core';
import type { Action } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';

/** Gives the button that starts a handover of these assets, once there is a custodian. `done` closes whatever they were chosen in. */
export function useHandOver(): (assetIds: readonly string[], done?: () => void) => Action | false {
  const nav = useNav();
  const hasCustodians = countOf(useRecords(), 'custodian') > 0;
  const may = useRoleMay()('handover create') && hasCustodians;
  return (assetIds, done) =>
    may && {
      label: t('Hand over'),
      icon: 'id-card-outline',
      onPress: () => {
        done?.();
        nav.push('HandoverForm', { selection: handOff(assetIds) });
      },
    };
}
