import { View } from 'react-native';
import { radius, usePalette, type Tone } from '../../theme';

export function ProgressBar({ label, fraction, tone = 'blue' }: { label: string; fraction: number; tone?: Tone }) {
  const { border, tones } = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 10, borderRadius: radius.round, backgroundColor: border, overflow: 'hidden' }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: '100%',
          borderRadius: radius.round,
          backgroundColor: tones[tone].accent,
        }}
      />
    </View>
  );
}
