import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { forEachTone, radius, themedStyles, useInks, type Ink, type Tone } from '../../theme';
import type { IconName } from '../../types/look';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

export function Icon({ name, size = 20, tone = 'secondary' }: IconProps) {
  return <Ionicons name={name} size={size} style={useInks()[tone]} aria-hidden selectable={false} />;
}

export function IconCircle({ name, size = 44, tone = 'blue' }: IconProps & { tone?: Tone }) {
  return (
    <View style={[styles.circle, useGrounds()[tone], { width: size, height: size }]}>
      <Icon name={name} size={size / 2} tone="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});

const useGrounds = themedStyles((palette) => forEachTone(palette, ({ accent }) => ({ backgroundColor: accent })));
