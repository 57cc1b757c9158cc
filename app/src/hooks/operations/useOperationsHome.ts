import { counted } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useServerHealth } from './useServerHealth';

export function useOperationsHome(): HomePart {
  const nav = useNav();
  const [gravest, ...others] = useServerHealth().concerns;
  return {
    rows: [
      gravest && {
        label: gravest.title,
        detail: others.length > 0 ? `And ${counted(others.length, 'more warning')} in Settings` : 'See Settings',
        icon: 'server',
        tone: gravest.tone,
        onPress: () => nav.navigate('Settings'),
      },
    ],
  };
}
