import { formatNumber } from '@fmm/core';
import { View } from 'react-native';
import { space, themedStyles, useWidthClass, type Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { cardLook } from './Card';
import { IconCircle } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

export interface CountCardProps {
  count: number | string;
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Narrow enough for three across a phone. */
  compact?: boolean;
}

/** On a phone it would be broken beside the icon. */
const LONG_WORD = /\S{9}/;

export function CountCard({ count, label, icon, tone, onPress, compact }: CountCardProps) {
  const styles = useStyles();
  const figure = typeof count === 'number' ? formatNumber(count) : count;
  const { tablet } = useWidthClass();
  const stacked = compact || (!tablet && LONG_WORD.test(label));
  const style = [styles.card, stacked && styles.compact];
  const content = stacked ? (
    <>
      <Row wrap gap="xs" style={styles.figure}>
        <IconCircle name={icon} tone={tone} size={26} />
        <Text variant={figure.length > 2 ? 'heading' : 'figure'}>{figure}</Text>
      </Row>
      <Text variant="small" tone="secondary" centred>
        {label}
      </Text>
    </>
  ) : (
    <>
      <IconCircle name={icon} tone={tone} size={36} />
      <View style={styles.words}>
        <Text variant={figure.length > 7 ? 'heading' : 'figure'}>{figure}</Text>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Tap aria-label={`${figure} ${label}`} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md },
  compact: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  figure: { minHeight: 30, justifyContent: 'center' },
  words: { flexShrink: 1 },
}));
