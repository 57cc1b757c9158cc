import { View } from 'react-native';
import { radius, space, themedStyles, usePalette, useWidthClass } from '../../theme';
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
      <Tap onPress={onPress} style={[styles.link, !cramped && styles.words]}>
        {!cramped && <Icon name={icon} tone={tone} size={24} />}
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        </View>
        {!action && <Icon name="chevron-forward" />}
      </Tap>
      {action && <Button {...action} style={cramped ? styles.actionBelow : styles.action} />}
    </View>
  );
}

export function Tile({ label, detail, icon, tone, onPress }: Omit<HomeRow, 'action'>) {
  const styles = useStyles();
  return (
    <Tap onPress={onPress} style={[styles.tile, { backgroundColor: usePalette().tones[tone].tint }]}>
      <IconCircle name={icon} tone={tone} size={56} />
      <Text variant="strong" centred style={styles.name}>
        {label}
      </Text>
      <Text variant="small" tone="secondary" centred>
        {detail}
      </Text>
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
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  actionBelow: { margin: space.md, marginTop: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  action: { marginRight: space.md },
  words: { flex: 1, minWidth: 0 },
  tile: {
    flexGrow: 1,
    minHeight: 140,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    alignItems: 'center',
    boxShadow: raisedShadow,
  },
  name: { marginTop: space.sm, fontWeight: '700' },
}));
