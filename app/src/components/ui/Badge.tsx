import { radius, space, usePalette } from '../../theme';
import type { BadgeLook, IconName } from '../../types/look';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone, icon }: BadgeLook & { icon?: IconName }) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        borderRadius: radius.round,
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a record with a change that the server hasn't taken yet. */
export const PendingBadge = () => <Badge label="Pending" tone="amber" icon="cloud-upload-outline" />;
