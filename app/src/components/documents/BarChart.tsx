import { View } from 'react-native';
import { useWidthClass, type Tone } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Bar {
  label: string;
  value: number;
  /** The value as it is shown. */
  text: string;
  tone?: Tone;
}

interface BarChartProps {
  bars: readonly Bar[];
  max?: number;
}

/** Labelled bars that run sideways. On a phone each goes under its name, so that long names fit. */
export function BarChart({ bars, max = Math.max(...bars.map(({ value }) => value)) }: BarChartProps) {
  const { tablet } = useWidthClass();
  return bars.map(({ label, value, text, tone }, at) => {
    const bar = <ProgressBar label={label} fraction={value / max} tone={tone} />;
    return (
      <Stack key={at} gap="xs">
        <Row>
          <Text variant="small" numberOfLines={1} style={{ flex: 3 }}>
            {label}
          </Text>
          {tablet && <View style={{ flex: 7 }}>{bar}</View>}
          <Text variant="label" style={tablet && { flex: 2.5, textAlign: 'right' }}>
            {text}
          </Text>
        </Row>
        {!tablet && bar}
      </Stack>
    );
  });
}
