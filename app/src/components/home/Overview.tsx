import {
  countOf,
  formatPercent,
  recentMonths,
  scoreText,
  t,
  unitsBehind,
  wholePercent,
  type Compliance,
} from '@fmm/core';
import { useRecentCompliance, useSummary } from '../../hooks/home/useOverview';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';
import { scoreTone } from '../compliance/compliance-look';
import { Badge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Loading } from '../ui/Loading';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LinkLine } from './HomeLinks';
import { SummaryCard } from './SummaryCard';

function Standing({ compliance }: { compliance: Compliance }) {
  const behind = unitsBehind(useRecords(), compliance);
  const nav = useNav();
  const period = recentMonths(useToday());
  const { tablet } = useWidthClass();
  const details = { label: t('Details'), onPress: () => nav.navigate('Compliance', period) };
  return (
    <Grid columns={tablet ? 2 : 1}>
      <Section title={t('Compliance by month')} icon="ribbon" tone="green" action={details} fills>
        {compliance.months.map((score) => (
          <Stack key={score.name} gap="xs">
            <Row wrap gap="xs" style={{ justifyContent: 'space-between' }}>
              <Text variant="small">{score.name}</Text>
              <Text variant="label">{scoreText(score)}</Text>
            </Row>
            <ProgressBar label={score.name} fraction={score.onTime / score.due} tone={scoreTone(score)} />
          </Stack>
        ))}
      </Section>
      <Section title={t('Units furthest behind')} icon="business" tone="red" fills>
        {behind.length === 0 && (
          <Text tone="secondary">{t('Every unit did all of its work on time in these months.')}</Text>
        )}
        {behind.map((score) => (
          <LinkLine
            key={score.name}
            label={score.name}
            detail={dotted(
              score.overdue > 0 &&
                t('{count, plural, one {# job} other {# jobs}} overdue now', { count: score.overdue }),
              t('{onTime, number} of {due, number} on time', { onTime: score.onTime, due: score.due }),
            )}
            onPress={() => nav.navigate('Compliance', { ...period, unit: score.unitId })}
          >
            <Badge label={formatPercent(wholePercent(score) ?? 0)} tone={scoreTone(score)} />
          </LinkLine>
        ))}
      </Section>
    </Grid>
  );
}

function RecentCompliance() {
  const { compliance, workOutHere } = useRecentCompliance();
  if (compliance) return compliance.total.due > 0 && <Standing compliance={compliance} />;
  return (
    <Section title={t('Compliance by month')} icon="ribbon" tone="green">
      {workOutHere ? (
        <ButtonRow snug actions={[{ label: t('Work it out on this device'), onPress: workOutHere }]} />
      ) : (
        <Loading message={t('Working out compliance…')} />
      )}
    </Section>
  );
}

/** The part of a manager's Home that comes after its first paint. */
export function Overview() {
  const summary = useSummary();
  const hasPlans = countOf(useRecords(), 'preventivePlan') > 0;
  return (
    <>
      {!!summary?.length && <SummaryCard lines={summary} />}
      {summary && hasPlans && <RecentCompliance />}
    </>
  );
}
