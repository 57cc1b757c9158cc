import {
  dayAndMonth,
  loadText,
  phrase,
  shortDate,
  t,
  type Message,
  type NamedLoad,
  type WeekLoad,
  type Workload,
  type YearLoad,
} from '@fmm/core';
import { useState } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { BarChart } from '../documents/BarChart';
import { Card } from '../ui/Card';
import { FilterPill } from '../ui/OptionSheet';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Heading, Text } from '../ui/Text';
import { Stepper } from './Stepper';

type Measure = keyof Workload;
type Breakdown = 'weeks' | 'units' | 'people';

const MEASURES: Record<Measure, Message> = { jobs: phrase('Jobs'), minutes: phrase('Hours') };
const BREAKDOWNS: Record<Breakdown, Message> = {
  weeks: phrase('By week'),
  units: phrase('By unit'),
  people: phrase('By person'),
};

interface YearChartProps {
  load: YearLoad;
  chosen: WeekLoad;
  onChoose: (week: WeekLoad) => void;
  /** There is room for a date under every fourth bar. */
  roomy: boolean;
}

function WeekBars({ load: { weeks }, chosen, onChoose, roomy, measure }: YearChartProps & { measure: Measure }) {
  const styles = useStyles();
  const labelEvery = roomy ? 4 : 13;
  const busiest = weeks.reduce((most, week) => (week[measure] > most[measure] ? week : most));
  return (
    <View>
      <Text variant="small" tone="secondary">
        {busiest[measure] > 0
          ? t('Busiest week: {date}, with {load}', { date: shortDate(busiest.from), load: loadText(busiest) })
          : busiest.jobs > 0 && t('Give plans an estimated time to see their hours.')}
      </Text>
      <View style={styles.bars}>
        {weeks.map((week) => (
          <Tap
            key={week.from}
            aria-label={t('Week of {date}: {load}', { date: shortDate(week.from), load: loadText(week) })}
            aria-pressed={week === chosen}
            // The arrows under the chart do the same with a full-sized target.
            tabIndex={-1}
            onPress={() => onChoose(week)}
            style={[styles.column, week === chosen && styles.chosenColumn]}
          >
            <View
              style={[
                styles.bar,
                week === chosen && styles.chosenBar,
                { height: `${(week[measure] / (busiest[measure] || 1)) * 100}%` },
              ]}
            />
          </Tap>
        ))}
      </View>
      <View style={styles.axis} aria-hidden>
        {weeks
          .filter((_, at) => at % labelEvery === 0)
          .map(({ from }) => (
            <Text key={from} variant="caption" tone="secondary" style={styles.tick}>
              {dayAndMonth(from)}
            </Text>
          ))}
      </View>
    </View>
  );
}

export function YearChart(props: YearChartProps) {
  const { load, chosen, onChoose } = props;
  const [measure, setMeasure] = useState<Measure>('jobs');
  const [breakdown, setBreakdown] = useState<Breakdown>('weeks');
  const bars = (loads: readonly NamedLoad[]) =>
    loads
      .map((each) => ({ label: each.name, value: each[measure], text: loadText(each) }))
      .sort((a, b) => b.value - a.value);
  return (
    <Card>
      <Row gap="sm">
        <Heading style={{ flex: 1 }}>{loadText(load.total)}</Heading>
        <FilterPill
          label={t('Chart shows')}
          options={optionsFrom(MEASURES)}
          value={measure}
          onChange={(next) => setMeasure(next ?? measure)}
        />
      </Row>
      <Row wrap gap="sm">
        <Pills options={optionsFrom(BREAKDOWNS)} value={breakdown} onChange={setBreakdown} />
      </Row>
      {breakdown === 'weeks' ? <WeekBars {...props} measure={measure} /> : <BarChart bars={bars(load[breakdown])} />}
      <Stepper
        title={t('Week of {date}', { date: shortDate(chosen.from) })}
        step="week"
        onStep={(by) => onChoose(load.weeks[load.weeks.indexOf(chosen) + by] ?? chosen)}
      />
      <Text variant="small" tone="secondary" centred style={{ marginTop: -space.md }}>
        {loadText(chosen)}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ tones, inputBorder }) => ({
  bars: { flexDirection: 'row', height: 130, marginTop: space.sm, borderBottomWidth: 1, borderColor: inputBorder },
  column: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  chosenColumn: { backgroundColor: tones.amber.tint },
  bar: { width: '76%', borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: tones.blue.accent },
  chosenBar: { backgroundColor: tones.amber.accent },
  axis: { flexDirection: 'row', paddingTop: space.xs },
  tick: { flex: 1 },
}));
