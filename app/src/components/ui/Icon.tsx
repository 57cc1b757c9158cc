import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette, type Tone } from '../../theme';
import type { IconName } from '../../types/look';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'secondary' | 'onSolid';
}

export function Icon({ name, size = 20, tone = 'secondary' }: IconProps) {
  const palette = usePalette();
  const color = tone === 'secondary' || tone === 'onSolid' ? palette[tone] : palette.tones[tone].text;
  return <Ionicons name={name} size={size} color={color} aria-hidden selectable={false} />;
}

export function IconCircle({ name, size = 44, tone = 'blue' }: IconProps & { tone?: Tone }) {
  const backgroundColor = usePalette().tones[tone].accent;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} tone="onSolid" />
    </View>
  );
}
