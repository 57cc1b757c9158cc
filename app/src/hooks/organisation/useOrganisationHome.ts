import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';

export function useOrganisationHome(): HomePart {
  const nav = useNav();
  return {
    tiles: [
      {
        label: 'Settings',
        detail: 'Theme, sync and support',
        icon: 'settings',
        tone: 'grey',
        onPress: () => nav.navigate('Settings'),
      },
    ],
  };
}
