import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useWidthClass, type Tone } from '../../theme';
import type { BadgeLook, IconName, Optional } from '../../types/look';
import { dotted, present } from '../../utils/lists';
import { Badge, PendingBadge } from './Badge';
import { cardLook } from './Card';
import { CheckMark } from './CheckRow';
import { IconCircle } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** True inside a list that is wide enough for its rows to line up as a table. */
export const TableRows = createContext(false);

export interface RecordRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string | null;
  /** Columns in a table, and one line on a card. Keep the same places in every row. */
  facts?: Optional<string>;
  badges?: Optional<BadgeLook>;
  pending?: boolean;
  /** Whether it is the record open beside the list. */
  current?: boolean;
  /** Defined while the list is selecting. */
  checked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function RecordRow({
  icon,
  tone,
  title,
  subtitle,
  facts = [],
  badges,
  pending,
  current,
  checked,
  onPress,
  onLongPress,
}: RecordRowProps) {
  const styles = useStyles();
  const asTable = useContext(TableRows);
  const { cramped } = useWidthClass();
  const lines = asTable ? 1 : 3;
  const marks = (
    <Row wrap gap="xs" style={asTable && styles.badgeColumn}>
      {pending && <PendingBadge />}
      {present(badges).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
  const details = asTable ? subtitle : dotted(subtitle, ...facts);
  const style = [styles.row, asTable && styles.tableRow, (current || checked) && styles.chosen];
  const content = (
    <>
      {checked !== undefined && <CheckMark checked={checked} />}
      {!cramped && <IconCircle name={icon} tone={tone} size={asTable ? 36 : 44} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {!!details && (
          <Text variant="small" tone="secondary" numberOfLines={lines}>
            {details}
          </Text>
        )}
        {!asTable && (pending || present(badges).length > 0) && <View style={styles.badgeLine}>{marks}</View>}
      </View>
      {asTable &&
        facts.map((fact, column) => (
          <Text
            key={column}
            variant="cell"
            tone="secondary"
            numberOfLines={2}
            style={facts.length === 1 ? styles.words : styles.fact}
          >
            {fact || ''}
          </Text>
        ))}
      {asTable && marks}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...cardLook(palette), flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tableRow: { borderRadius: radius.control, paddingVertical: space.sm, minHeight: 58 },
  chosen: { backgroundColor: palette.tones.blue.tint, borderColor: palette.tones.blue.accent },
  words: { flex: 2, minWidth: 0 },
  fact: { flex: 1 },
  badgeLine: { marginTop: 6 },
  badgeColumn: { width: 200, justifyContent: 'flex-end' },
}));
