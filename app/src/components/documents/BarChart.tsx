import type { Tone } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface Bar {
  label: string;
  value: number;
  /** The value as it is shown. */
  text: string;
  tone?: Tone;
}

/** Labelled bars that run sideways, so that long names fit on a phone. */
export function BarChart({
  bars,
  max = Math.max(...bars.map(({ value }) => value)),
}: {
  bars: readonly Bar[];
  max?: number;
}) {
  return bars.map(({ label, value, text, tone }, at) => (
    <Stack key={at} gap="xs">
      <Row>
        <Text variant="small" numberOfLines={1} style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="label">{text}</Text>
      </Row>
      <ProgressBar label={label} fraction={value / max} tone={tone} />
    </Stack>
  ));
}
