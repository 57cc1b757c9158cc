import { t } from '@fmm/core';
import { StyleSheet } from 'react-native';
import { forEachTone, radius, space, themedStyles } from '../../theme';
import type { BadgeLook, IconName } from '../../types/look';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone, icon }: BadgeLook & { icon?: IconName }) {
  return (
    <Row gap="xs" style={[styles.badge, useTints()[tone]]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** For a table's cell, where it keeps to one line. */
export function SlimBadge({ label, tone }: BadgeLook) {
  return (
    <Text variant="caption" tone={tone} numberOfLines={1} style={[styles.slim, styles.label, useTints()[tone]]}>
      {label}
    </Text>
  );
}

/** Marks a record with a change that the server hasn't taken yet. */
export const PendingBadge = () => <Badge label={t('Pending')} tone="amber" icon="cloud-upload-outline" />;

const styles = StyleSheet.create({
  badge: { borderRadius: radius.card, paddingHorizontal: 10, paddingVertical: space.xs, maxWidth: '100%' },
  slim: { borderRadius: radius.dense, paddingHorizontal: space.sm, paddingVertical: 2, overflow: 'hidden' },
  label: { flexShrink: 1 },
});

const useTints = themedStyles((palette) => forEachTone(palette, ({ tint }) => ({ backgroundColor: tint })));
