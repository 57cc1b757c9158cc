import { counted, longDate, monthGrid, monthTitle, stepMonth, type CalendarDate } from '@fmm/core';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Stepper } from './Stepper';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthCalendarProps {
  /** The chosen day, whose month is shown. */
  day: CalendarDate;
  today: CalendarDate;
  jobsPerDay: ReadonlyMap<CalendarDate, number>;
  onChoose: (day: CalendarDate) => void;
}

export function MonthCalendar({ day, today, jobsPerDay, onChoose }: MonthCalendarProps) {
  const styles = useStyles();
  const cell = (date: CalendarDate | null, place: number) => {
    if (!date) return <View key={place} style={styles.place} />;
    const jobs = jobsPerDay.get(date) ?? 0;
    const chosen = date === day;
    const past = date < today;
    return (
      <Tap
        key={place}
        aria-label={`${longDate(date)}: ${counted(jobs, past ? 'overdue job' : 'job')}`}
        aria-pressed={chosen}
        onPress={() => onChoose(date)}
        style={[styles.place, styles.day, date === today && styles.today, chosen && styles.chosen]}
      >
        <Text variant="label" tone={chosen ? 'onSolid' : past ? 'secondary' : undefined}>
          {Number(date.slice(8))}
        </Text>
        {jobs > 0 && (
          <View style={[styles.count, past && styles.lateCount]}>
            <Text variant="caption" tone={past ? 'red' : 'blue'} centred>
              {jobs}
            </Text>
          </View>
        )}
      </Tap>
    );
  };
  return (
    <Card style={styles.card}>
      <Stepper title={monthTitle(day)} step="month" onStep={(by) => onChoose(stepMonth(day, by, today))} />
      <View>
        <View style={styles.week} aria-hidden>
          {WEEKDAYS.map((name) => (
            <Text key={name} variant="caption" tone="secondary" centred style={styles.place}>
              {name}
            </Text>
          ))}
        </View>
        {monthGrid(day).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  card: { padding: space.sm, gap: space.xs },
  week: { flexDirection: 'row', paddingBottom: 2 },
  place: { width: `${100 / 7}%` },
  day: {
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 3,
    gap: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: tones.blue.accent },
  chosen: { backgroundColor: tones.blue.solid },
  count: { minWidth: 22, paddingHorizontal: space.xs, borderRadius: radius.round, backgroundColor: tones.blue.tint },
  lateCount: { backgroundColor: tones.red.tint },
}));
