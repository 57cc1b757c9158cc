import {
  COMPLIANCE_BASIS,
  complianceDocument,
  complianceOf,
  scoreTable,
  scoreText,
  shortfallTable,
  wholePercent,
  type ComplianceQuery,
  type Score,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { useViewpoint } from '../../hooks/planning/useOutlooks';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass, type Tone } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { BarChart } from '../documents/BarChart';
import { DataTable } from '../documents/DataTable';
import { ExportButtons } from '../documents/ExportButtons';
import { Section } from '../ui/Card';
import { CountCard } from '../ui/CountCard';
import { EmptyState } from '../ui/EmptyState';
import { Grid } from '../ui/Grid';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BREAKDOWNS = { months: 'Month', units: 'Unit', people: 'Person' } as const;

function toneOf(score: Score): Tone {
  const percent = wholePercent(score) ?? 0;
  return percent >= 90 ? 'green' : percent >= 70 ? 'amber' : 'red';
}

export function ComplianceBody({ query }: { query: ComplianceQuery }) {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const { tablet, desktop } = useWidthClass();
  const [by, setBy] = useState<keyof typeof BREAKDOWNS>('months');
  const compliance = useMemo(() => complianceOf(db, query, viewpoint), [db, query, viewpoint]);
  const shortfalls = useMemo(() => shortfallTable(db, compliance, viewpoint), [db, compliance, viewpoint]);
  const { total } = compliance;
  if (total.due === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title="Nothing came due"
        message="No preventive work fell in this period. Try other dates, or take a filter off."
      />
    );
  }
  const bars = compliance[by].map((score) => ({
    label: score.name,
    value: wholePercent(score) ?? 0,
    text: scoreText(score),
    tone: toneOf(score),
  }));
  return (
    <>
      <Grid columns={desktop ? 6 : tablet ? 3 : 2}>
        <CountCard label="Compliance" count={`${wholePercent(total)}%`} icon="ribbon" tone={toneOf(total)} />
        <CountCard
          label={`On time, of ${total.due.toLocaleString()}`}
          count={total.onTime}
          icon="checkmark"
          tone="green"
        />
        <CountCard label="Late" count={total.late} icon="time" tone="amber" />
        <CountCard label="Skipped" count={total.skipped} icon="play-skip-forward" tone="violet" />
        <CountCard label="Missed" count={total.missed} icon="close" tone="red" />
        <CountCard label="Still open" count={total.overdue} icon="alarm" tone="blue" />
      </Grid>
      <ExportButtons
        name={`compliance-${query.from}-to-${query.to}`}
        document={() => complianceDocument(db, query, compliance, viewpoint)}
      />
      <Section title="Done on time" icon="bar-chart" tone="green">
        <Row wrap gap="sm">
          <Pills
            options={optionsFrom(BREAKDOWNS).map(({ value, label }) => ({ value, label: `By ${label.toLowerCase()}` }))}
            value={by}
            onChange={setBy}
          />
        </Row>
        <BarChart bars={bars} max={100} />
        <DataTable table={scoreTable(BREAKDOWNS[by], compliance[by], total)} />
      </Section>
      <Section title="Late, skipped and missed" icon="alert" tone="red">
        <DataTable table={shortfalls} empty="Everything was done on time." />
      </Section>
      <Text variant="small" tone="secondary">
        {COMPLIANCE_BASIS}
      </Text>
    </>
  );
}
