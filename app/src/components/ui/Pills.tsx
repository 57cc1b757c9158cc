import { formatNumber } from '@fmm/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../../theme';
import type { IconName, Option } from '../../types/look';
import { useDenseLook } from './dense';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface PillProps {
  label: string;
  count?: number;
  selected?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Pill({ label, count, selected, icon, onPress }: PillProps) {
  const styles = useStyles();
  return (
    <Tap
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.pill, useDenseLook(), selected && styles.selected]}
    >
      <Text variant="label" tone={selected ? 'onSolid' : undefined} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" tone={selected ? 'onSolid' : 'secondary'}>
          {formatNumber(count)}
        </Text>
      )}
      {icon && <Icon name={icon} size={16} tone={selected ? 'onSolid' : 'secondary'} />}
    </Tap>
  );
}

export interface PillsProps<Value extends string> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One pill for each option. Put them in a `PillBar` or a wrapping `Row`. */
export function Pills<Value extends string>({ options, value, onChange }: PillsProps<Value>) {
  return options.map((option) => (
    <Pill
      key={option.value}
      label={option.label}
      count={option.count}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A line of pills that scrolls sideways, out to the edges of the page. A mouse can't drag one, so with room it `wraps`. */
export function PillBar({ children, wraps }: { children: ReactNode; wraps?: boolean }) {
  const styles = useStyles();
  if (wraps)
    return (
      <Row wrap gap="sm">
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ card, inputBorder, tones }) => ({
  pill: {
    minHeight: TARGET,
    maxWidth: 280,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: inputBorder,
    backgroundColor: card,
  },
  selected: { backgroundColor: tones.blue.solid, borderColor: tones.blue.solid },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  barContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
