import { View } from 'react-native';
import { space, themedStyles, type Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { cardLook } from './Card';
import { IconCircle } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface CountCardProps {
  count: number | string;
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function CountCard({ count, label, icon, tone, onPress }: CountCardProps) {
  const styles = useStyles();
  const figure = count.toLocaleString();
  const content = (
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
    <Tap aria-label={`${label}: ${figure}`} onPress={onPress} style={styles.card}>
      {content}
    </Tap>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md },
  words: { flexShrink: 1 },
}));
