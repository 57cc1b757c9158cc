import {
  BREAKDOWN_NAMES,
  COMPLIANCE_BASIS,
  COMPLIANCE_RESULT_NAMES,
  countOf,
  formatPercent,
  reportFileName,
  scoreTable,
  scoreText,
  t,
  wholePercent,
  type ComplianceQuery,
} from '@fmm/core';
import { useState } from 'react';
import { useCompliance } from '../../hooks/history/useFigures';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { BarChart } from '../documents/BarChart';
import { DataTable } from '../documents/DataTable';
import { ExportButtons } from '../documents/ExportButtons';
import { FiguresNotice } from '../history/FiguresNotice';
import { Section } from '../ui/Card';
import { CountCard } from '../ui/CountCard';
import { EmptyState } from '../ui/EmptyState';
import { Grid } from '../ui/Grid';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RESULT_LOOKS, scoreTone } from './compliance-look';
import { Shortfalls } from './Shortfalls';

export function ComplianceBody({ query }: { query: ComplianceQuery }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const { tablet, desktop } = useWidthClass();
  const [by, setBy] = useState<keyof typeof BREAKDOWN_NAMES>('months');
  const figures = useCompliance(query);
  const notice = <FiguresNotice figures={figures} period={query} />;
  const compliance = figures.result;
  if (!compliance) return notice;
  const { total } = compliance;
  if (total.due === 0) {
    const planned = countOf(db, 'preventivePlan') > 0;
    return (
      <EmptyState
        icon="ribbon-outline"
        title={t('Nothing came due')}
        message={
          planned
            ? t('No preventive work fell in this period. Try other dates, or take a filter off.')
            : t('Once machines have plans, this shows how much of their work was done on time.')
        }
        action={
          !planned &&
          may('preventivePlan create') && { label: t('Add a plan'), onPress: () => nav.navigate('PlanForm') }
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
      {notice}
      <Grid columns={desktop ? 6 : tablet ? 3 : 2}>
        <CountCard
          label={t('Compliance')}
          count={formatPercent(wholePercent(total) ?? 0)}
          icon="ribbon"
          tone={scoreTone(total)}
          compact={!tablet}
        />
        {optionsFrom(COMPLIANCE_RESULT_NAMES).map(({ value, label }) => (
          <CountCard key={value} label={label} count={total[value]} {...RESULT_LOOKS[value]} compact={!tablet} />
        ))}
      </Grid>
      <Text variant="small" tone="secondary">
        {t('{count, plural, one {# job} other {# jobs}} came due. {basis}', {
          count: total.due,
          basis: COMPLIANCE_BASIS,
        })}
      </Text>
      <ExportButtons
        name={reportFileName(db, 'compliance', { ...query, unitId: query.unit })}
        document={figures.paper}
      />
      <Section title={t('Done on time')} icon="bar-chart" tone="green">
        <Row wrap gap="sm">
          <Pills options={optionsFrom(BREAKDOWN_NAMES)} value={by} onChange={setBy} />
        </Row>
        <BarChart bars={bars} max={100} />
        {tablet && <DataTable table={scoreTable(by, compliance)} />}
      </Section>
      <Shortfalls duties={compliance.shortfalls} total={total.due - total.onTime} />
    </>
  );
}
