import {
  COMPLIANCE_BASIS,
  COMPLIANCE_RESULT_NAMES,
  complianceDocument,
  complianceOf,
  counted,
  reportFileName,
  scoreTable,
  scoreText,
  wholePercent,
  type ComplianceQuery,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { useViewpoint } from '../../hooks/planning/useOutlooks';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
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
import { RESULT_LOOKS, scoreTone } from './compliance-look';
import { Shortfalls } from './Shortfalls';

const BREAKDOWNS = { months: 'Month', units: 'Unit', people: 'Person' } as const;

export function ComplianceBody({ query }: { query: ComplianceQuery }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const viewpoint = useViewpoint();
  const { tablet, desktop } = useWidthClass();
  const [by, setBy] = useState<keyof typeof BREAKDOWNS>('months');
  const compliance = useMemo(() => complianceOf(db, query, viewpoint), [db, query, viewpoint]);
  const { total } = compliance;
  if (total.due === 0) {
    const planned = db.all('preventivePlan').length > 0;
    return (
      <EmptyState
        icon="ribbon-outline"
        title="Nothing came due"
        message={
          planned
            ? 'No preventive work fell in this period. Try other dates, or take a filter off.'
            : 'Once machines have plans, this shows how much of their work was done on time.'
        }
        action={
          !planned && may('preventivePlan create') && { label: 'Add a plan', onPress: () => nav.navigate('PlanForm') }
        }
      />
    );
  }
  const bars = compliance[by].map((score) => ({
    label: score.name,
    value: wholePercent(score) ?? 0,
    text: scoreText(score),
    tone: scoreTone(score),
  }));
  return (
    <>
      <Grid columns={desktop ? 6 : tablet ? 3 : 2}>
        <CountCard label="Compliance" count={`${wholePercent(total)}%`} icon="ribbon" tone={scoreTone(total)} />
        {optionsFrom(COMPLIANCE_RESULT_NAMES).map(({ value, label }) => (
          <CountCard key={value} label={label} count={total[value]} {...RESULT_LOOKS[value]} />
        ))}
      </Grid>
      <Text variant="small" tone="secondary">
        {counted(total.due, 'job')} came due. {COMPLIANCE_BASIS}
      </Text>
      <ExportButtons
        name={reportFileName(db, 'compliance', { ...query, unitId: query.unit })}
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
        {tablet && <DataTable table={scoreTable(BREAKDOWNS[by], compliance[by], total)} />}
      </Section>
      <Shortfalls duties={compliance.shortfalls} />
    </>
  );
}
