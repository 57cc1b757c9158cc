import { groupBy, SUMMARY_HEADINGS, t, type SummaryHeading, type SummaryLine, type SummaryTopic } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useWidthClass, type Tone } from '../../theme';
import { Section } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Stack } from '../ui/Stack';
import { Heading } from '../ui/Text';
import { LinkLine } from './HomeLinks';

const TONES: Record<SummaryHeading, Tone> = { overdue: 'red', due: 'blue', arriving: 'violet', expiring: 'amber' };

/** What the morning's mail tells, as things stand now. */
export function SummaryCard({ lines }: { lines: readonly SummaryLine[] }) {
  const nav = useNav();
  const { tablet, desktop } = useWidthClass();
  const open: Record<SummaryTopic, () => void> = {
    overdueJobs: () => nav.navigate('Agenda', { due: 'overdue' }),
    overdueOrders: () => nav.navigate('WorkOrders', { status: 'overdue', type: 'corrective' }),
    lateTransfers: () => nav.navigate('Transfers', { view: 'late' }),
    overdueLoans: () => nav.navigate('Assets', { status: 'overdue' }),
    jobsToday: () => nav.navigate('Agenda', { due: 'week' }),
    ordersToday: () => nav.navigate('WorkOrders'),
    jobsThisWeek: () => nav.navigate('Agenda', { due: 'week' }),
    transfers: () => nav.navigate('Transfers', { view: 'transit' }),
    warranties: () => nav.navigate('EquipmentList', { show: 'expiring' }),
    contracts: () => nav.navigate('Contracts'),
  };
  return (
    <Section title={t("Today's summary")} icon="sunny" tone="amber">
      <Grid columns={desktop ? 4 : tablet ? 2 : 1} filled>
        {[...groupBy(lines, ({ heading }) => heading)].map(([heading, under]) => (
          <Stack key={heading} gap="xs">
            <Heading level={3} variant="label" tone={TONES[heading]}>
              {t(SUMMARY_HEADINGS[heading])}
            </Heading>
            {under.map(({ topic, text, count, names: [listed = ''] }) => (
              <LinkLine
                key={topic}
                label={text}
                detail={count > 1 ? t('{listed} and {more, number} more', { listed, more: count - 1 }) : listed}
                onPress={open[topic]}
              />
            ))}
          </Stack>
        ))}
      </Grid>
    </Section>
  );
}
