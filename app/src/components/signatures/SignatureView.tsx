import { t, type Signature } from '@fmm/core';
import { View } from 'react-native';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Drawing } from './Drawing';

export function SignatureView({ signature: { name, drawing }, caption }: { signature: Signature; caption?: string }) {
  return (
    <Stack gap="xs">
      {drawing && (
        <View style={{ maxWidth: 220 }}>
          <Drawing drawing={drawing} label={t('Signature of {name}', { name })} />
        </View>
      )}
      <Text variant="label">{drawing ? name : t('{name} (signed by typing)', { name })}</Text>
      {!!caption && (
        <Text variant="small" tone="secondary">
          {caption}
        </Text>
      )}
    </Stack>
  );
}
