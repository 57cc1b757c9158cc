import { t } from '@fmm/core';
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
        detail:
          others.length > 0
            ? t('And {count, plural, one {# more warning} other {# more warnings}} in Settings', {
                count: others.length,
              })
            : t('See Settings'),
        icon: 'server',
        tone: gravest.tone,
        onPress: () => nav.navigate('Settings'),
      },
    ],
  };
}
