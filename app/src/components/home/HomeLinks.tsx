import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TARGET, themedStyles, usePalette, useWidthClass } from '../../theme';
import type { HomeRow } from '../../types/home';
import { Button } from '../ui/Button';
import { Icon, IconCircle } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function ActionRow({ label, detail, icon, tone, onPress, action }: HomeRow) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  return (
    <View style={[styles.row, !cramped && styles.oneLine, { borderLeftColor: usePalette().tones[tone].accent }]}>
      <Tap onPress={onPress} style={[styles.link, !cramped && styles.besideAction]}>
        {!cramped && <Icon name={icon} tone={tone} size={24} />}
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        </View>
        {!action && <Icon name="chevron-forward" />}
      </Tap>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function Tile({ label, detail, icon, tone, onPress, flat }: Omit<HomeRow, 'action'> & { flat: boolean }) {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Tap onPress={onPress} style={[styles.tile, flat ? styles.flat : styles.upright, { backgroundColor }]}>
      <IconCircle name={icon} tone={tone} size={flat ? 40 : 56} />
      <View style={flat ? styles.words : styles.below}>
        <Text variant="strong" centred={!flat} style={styles.name}>
          {label}
        </Text>
        <Text variant="small" tone="secondary" centred={!flat}>
          {detail}
        </Text>
      </View>
    </Tap>
  );
}

/** A line in one of Home's cards, which opens what it tells of. */
export function LinkLine({
  label,
  detail,
  onPress,
  children,
}: Pick<HomeRow, 'label' | 'detail' | 'onPress'> & { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <Tap onPress={onPress} style={styles.line}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      </View>
      {children}
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

const useStyles = themedStyles(({ card, raisedShadow }) => ({
  row: {
    flexGrow: 1,
    borderRadius: radius.control,
    borderLeftWidth: 5,
    backgroundColor: card,
  },
  // The action goes below where it would squeeze the words.
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  besideAction: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  action: { marginHorizontal: space.md, marginVertical: space.sm },
  words: { flex: 1, minWidth: 0 },
  tile: { flexGrow: 1, borderRadius: radius.tile, alignItems: 'center', boxShadow: raisedShadow },
  upright: { minHeight: 140, paddingVertical: space.lg, paddingHorizontal: space.xs, gap: space.sm },
  flat: { flexDirection: 'row', padding: space.md, gap: space.md },
  below: { alignSelf: 'stretch' },
  name: { fontWeight: '700' },
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
