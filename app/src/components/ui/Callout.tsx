import type { ReactNode } from 'react';
import { radius, space, usePalette, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' } as const;

/** A sentence that must be noticed. A red one is read out at once. */
export function Callout({ tone = 'blue', children }: { tone?: Tone; children: ReactNode }) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Row
      gap="sm"
      role={tone === 'red' ? 'alert' : undefined}
      style={{ backgroundColor, borderRadius: radius.control, padding: space.md, alignItems: 'flex-start' }}
    >
      <Icon name={ICONS[tone as keyof typeof ICONS] ?? 'information-circle'} tone={tone} />
      <Text variant="label" tone={tone} style={{ flex: 1, fontWeight: '500' }}>
        {children}
      </Text>
    </Row>
  );
}
