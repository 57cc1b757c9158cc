import {
  firstWeekday,
  isJobOverdue,
  jobCount,
  longDate,
  monthAndYear,
  monthGrid,
  stepMonth,
  t,
  weekdayName,
  type CalendarDate,
  type Job,
} from '@fmm/core';
import { View } from 'react-native';
import { radius, space, themedStyles, useWidthClass } from '../../theme';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Stepper } from './Stepper';

const JOBS_NAMED = 2;

interface MonthCalendarProps {
  /** The chosen day, whose month is shown. */
  day: CalendarDate;
  today: CalendarDate;
  jobsByDay: ReadonlyMap<CalendarDate | null, readonly Job[]>;
  /** There is room to name a day's jobs, and not only to count them. */
  roomy: boolean;
  onChoose: (day: CalendarDate) => void;
}

function Chip({ text, late }: { text: string | number; late: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, late && styles.lateChip]}>
      <Text variant="caption" tone={late ? 'red' : 'blue'} numberOfLines={1} centred>
        {text}
      </Text>
    </View>
  );
}

function DayJobs({ jobs, roomy }: { jobs: readonly Job[]; roomy: boolean }) {
  if (roomy && jobs.length <= JOBS_NAMED) {
    return jobs.map((job) => <Chip key={job.id} text={job.outlook.plan.title} late={isJobOverdue(job)} />);
  }
  const text = roomy ? jobCount(jobs.length) : jobs.length;
  return jobs.length > 0 && <Chip text={text} late={jobs.some(isJobOverdue)} />;
}

export function MonthCalendar({ day, today, jobsByDay, roomy, onChoose }: MonthCalendarProps) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  const weekdays = Array.from({ length: 7 }, (_, at) => weekdayName((firstWeekday() + at) % 7, 'short'));

  const cell = (date: CalendarDate | null, place: number) => {
    if (!date) return <View key={place} style={styles.place} />;
    const jobs = jobsByDay.get(date) ?? [];
    const chosen = date === day;
    const past = date < today;
    return (
      <View key={place} style={styles.place}>
        {/* The button lies under the day's words, since its name says them otherwise. */}
        <Tap
          aria-label={
            past
              ? t('{date}: {count, plural, one {# overdue job} other {# overdue jobs}}', {
                  date: longDate(date),
                  count: jobs.length,
                })
              : `${longDate(date)}: ${jobCount(jobs.length)}`
          }
          aria-pressed={chosen}
          onPress={() => onChoose(date)}
          style={[styles.ground, date === today && styles.today, chosen && styles.chosen]}
        />
        <View aria-hidden style={[styles.day, roomy && styles.roomyDay]}>
          <Text variant="label" tone={chosen ? 'onSolid' : past ? 'secondary' : undefined}>
            {Number(date.slice(8))}
          </Text>
          <DayJobs jobs={jobs} roomy={roomy} />
        </View>
      </View>
    );
  };
  return (
    <Card style={styles.card}>
      <Stepper title={monthAndYear(day)} step="month" onStep={(by) => onChoose(stepMonth(day, by, today))} />
      <View>
        <View style={styles.week} aria-hidden>
          {weekdays.map((name) => (
            <Text key={name} variant="caption" tone="secondary" centred style={styles.place}>
              {cramped ? name.charAt(0).toUpperCase() : name}
            </Text>
          ))}
        </View>
        {monthGrid(day).map((week, row) => (
          <View key={row} style={[styles.week, styles.ruled]}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ tones, border }) => ({
  card: { padding: space.sm, gap: space.xs },
  week: { flexDirection: 'row', paddingBottom: 2 },
  ruled: { borderTopWidth: 1, borderColor: border, paddingTop: 2 },
  place: { width: `${100 / 7}%` },
  day: {
    minHeight: 48,
    alignItems: 'center',
    paddingTop: space.xs,
    gap: 2,
    pointerEvents: 'none',
  },
  ground: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  roomyDay: { minHeight: 66, padding: space.xs },
  today: { borderColor: tones.blue.accent },
  chosen: { backgroundColor: tones.blue.solid },
  chip: {
    minWidth: 22,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: tones.blue.tint,
  },
  lateChip: { backgroundColor: tones.red.tint },
}));
