import { formatNumber, t } from '@fmm/core';
import { useLinkProps, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { MENU_LINE, radius, space, themedStyles } from '../../theme';
import type { IconName } from '../../types/look';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RailLinkProps {
  label: string;
  icon: IconName;
  waiting?: number;
  current: boolean;
  href: string;
  action: NavigationAction;
}

/** A real link, so that it opens in a new tab too. It is no `Tap`, since a press that it ignored would load the page. */
export function RailLink({ label, icon, waiting, current, href, action }: RailLinkProps) {
  const styles = useStyles();
  const link = useLinkProps({ href, action });
  const [hovered, setHovered] = useState(false);
  const tone = current ? 'blue' : 'onSolid';
  return (
    <Pressable
      {...link}
      aria-label={waiting ? t('{label}, {count, number} waiting', { label, count: waiting }) : label}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [styles.link, (hovered || pressed) && styles.pointed, current && styles.current]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      {!!waiting && (
        <View style={styles.badge}>
          <Text variant="caption" tone="amber">
            {formatNumber(waiting)}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ glass, tones }) => ({
  link: {
    minHeight: MENU_LINE,
    paddingLeft: space.md,
    paddingRight: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pointed: { backgroundColor: glass },
  current: { backgroundColor: tones.blue.tint, borderColor: tones.blue.accent },
  label: { flex: 1, minWidth: 0 },
  badge: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.amber.tint,
  },
}));
