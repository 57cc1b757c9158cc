import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TARGET } from '../../theme';
import type { IconName } from '../../types/look';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  label: string;
  /** A row with no value is left out. */
  value: string | number | null | undefined;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function InfoRow({ icon, label, value, onPress, trailing }: InfoRowProps) {
  if (value === null || value === undefined || value === '') return null;
  const row = (
    <Row style={{ minHeight: TARGET }}>
      <Icon name={icon} />
      <View style={{ flex: 1, minWidth: 0 }}>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
        <Text tone={onPress && 'blue'} selectable={!onPress} style={{ fontWeight: '500' }}>
          {value}
        </Text>
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" />}
    </Row>
  );
  return onPress ? <Tap onPress={onPress}>{row}</Tap> : row;
}
