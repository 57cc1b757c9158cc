import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { prepareDecoder } from '../../services/barcode-decoder';

/** Asks for the camera, and readies the decoder. */
export function useCameraAccess() {
  const [permission, ask] = useCameraPermissions({ request: true });
  const decoder = useQuery({
    queryKey: ['decoder'],
    queryFn: () => prepareDecoder().then(() => true),
    staleTime: Infinity,
  });
  return {
    state: permission && !permission.granted ? 'denied' : permission && decoder.data ? 'ready' : 'starting',
    ask,
    // A browser has no settings page that a site may open.
    openSettings: 'openSettings' in Linking ? () => Linking.openSettings() : undefined,
  } as const;
}
