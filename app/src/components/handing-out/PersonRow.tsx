import {
  assigneeName,
  canDoPlanWork,
  dayAndMonth,
  isOverbooked,
  jobCount,
  t,
  weeklyHoursOf,
  type PersonWeeks,
  type WeekCell,
} from '@fmm/core';
import { View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { radius, space, TARGET, themedStyles, usePalette, useWidthClass } from '../../theme';
import { dotted, present } from '../../utils/lists';
import { cardLook } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { cellTone, hoursText } from './cell-look';

interface CellProps {
  name: string;
  cell: WeekCell;
  roomy: boolean;
  onPress: () => void;
}

function Cell({ name, cell, roomy, onPress }: CellProps) {
  const styles = useStyles();
  const { from, tasks, hours, available, untimed } = cell;
  const tone = cellTone(cell);
  const { tint, accent } = usePalette().tones[tone];
  const over = isOverbooked(cell);
  const lacking = untimed > 0 && t('{count, number} untimed', { count: untimed });
  const week = t('Week of {date}', { date: dayAndMonth(from) });
  return (
    <Tap
      aria-label={dotted(name, week, hoursText(cell), jobCount(tasks.length), lacking, over && t('Overbooked'))}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: tint }]}
    >
      <Text variant={roomy ? 'label' : 'caption'} tone={tone}>
        {hoursText(cell)}
        {over && ' '}
        {over && <Icon name="warning" size={14} tone={tone} />}
      </Text>
      <Text variant="small" tone="secondary" style={styles.grows}>
        {present([jobCount(tasks.length), lacking]).join('\n')}
      </Text>
      {available !== null && (
        <View style={styles.track}>
          <View
            style={{
              height: '100%',
              width: `${over ? 100 : (100 * hours) / (available || 1)}%`,
              backgroundColor: accent,
            }}
          />
        </View>
      )}
    </Tap>
  );
}

/** The weeks' dates, in line with the cells of the rows below. */
export function WeekHeadings({ weeks }: { weeks: readonly string[] }) {
  const styles = useStyles();
  return (
    <Row gap="sm" aria-hidden style={styles.headings}>
      {useWidthClass().tablet && <View style={styles.nameColumn} />}
      {weeks.map((from) => (
        <Text key={from} variant="label" tone="secondary" style={styles.heading}>
          {dayAndMonth(from)}
        </Text>
      ))}
    </Row>
  );
}

interface PersonRowProps extends PersonWeeks {
  onOpen: (cell: WeekCell) => void;
  onSetHours?: () => void;
}

export function PersonRow({ person, cells, onOpen, onSetHours }: PersonRowProps) {
  const styles = useStyles();
  const { tablet } = useWidthClass();
  const name = assigneeName(useRecords(), person?.id ?? null);
  const works = !!person && canDoPlanWork(person);
  const words = (
    <View style={styles.shrinks}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone="secondary">
        {!person
          ? t('Waiting to be handed out')
          : works
            ? t('{hours, number} h a week', { hours: weeklyHoursOf(person) })
            : t('Can no longer be given work')}
      </Text>
    </View>
  );
  const nameStyle = [styles.name, tablet && styles.nameColumn];
  return (
    <View style={[styles.row, tablet && styles.oneLine]}>
      {works && onSetHours ? (
        <Tap onPress={onSetHours} style={nameStyle}>
          {words}
          <Icon name="create-outline" size={16} />
        </Tap>
      ) : (
        <View style={nameStyle}>{words}</View>
      )}
      <View style={[styles.cells, tablet && styles.fills]}>
        {cells.map((cell) => (
          <Cell key={cell.from} name={name} cell={cell} roomy={tablet} onPress={() => onOpen(cell)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...cardLook(palette), padding: space.sm, gap: space.sm },
  oneLine: { flexDirection: 'row' },
  name: {
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  nameColumn: { width: '20%' },
  cells: { flexDirection: 'row', gap: space.sm },
  fills: { flex: 1 },
  cell: { flex: 1, minWidth: 0, minHeight: TARGET, padding: space.sm, borderRadius: radius.control },
  track: {
    height: 4,
    marginTop: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  headings: { paddingHorizontal: space.sm },
  heading: { flex: 1, paddingHorizontal: space.sm },
  shrinks: { flexShrink: 1 },
  grows: { flexGrow: 1 },
}));
