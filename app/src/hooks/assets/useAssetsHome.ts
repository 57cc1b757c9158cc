import { counted } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

export function useAssetsHome(): HomePart {
  const nav = useNav();
  const assets = useRecords().all('asset');
  return {
    tiles: [
      {
        label: 'Assets',
        detail: counted(assets.length, 'asset'),
        icon: 'cube',
        tone: 'blue',
        onPress: () => nav.navigate('Assets'),
      },
    ],
  };
}
