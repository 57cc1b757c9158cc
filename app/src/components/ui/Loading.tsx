import { ActivityIndicator } from 'react-native';
import { space, usePalette } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Loading({ message }: { message: string }) {
  const { tones } = usePalette();
  return (
    <Stack style={{ padding: space.xl, alignItems: 'center' }}>
      <ActivityIndicator size="large" aria-label={message} color={tones.blue.accent} />
      <Text tone="secondary" centred>
        {message}
      </Text>
    </Stack>
  );
}
