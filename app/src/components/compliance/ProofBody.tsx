import { formatPercent, longDate, reportFileName, t, wholePercent, type ProofQuery } from '@fmm/core';
import { useProof } from '../../hooks/history/useProof';
import { useDocuments } from '../../hooks/useDocuments';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { FiguresNotice } from '../history/FiguresNotice';
import { PastNotice } from '../history/PastNotice';
import { ButtonRow } from '../ui/Button';
import { CountCard } from '../ui/CountCard';
import { EmptyState } from '../ui/EmptyState';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';
import { scoreTone } from './compliance-look';

export function ProofBody({ query }: { query: ProofQuery }) {
  const nav = useNav();
  const db = useRecords();
  const { tablet, desktop } = useWidthClass();
  const { exportPdf } = useDocuments();
  const proof = useProof(query);
  const { result: totals, gap, fetching } = proof;

  if (!totals) {
    const from = db.horizon.details;
    const shorter = !!from &&
      query.from < from &&
      from <= query.to && {
        label: t('Show from {date}', { date: longDate(from) }),
        onPress: () => nav.setParams({ from }),
      };
    const lacking = gap?.lacks === 'answers' ? 'answers' : 'work';
    return (
      <>
        <PastNotice gap={lacking} past={{ ...fetching, gaps: [lacking], leftOut: 0 }} instead={shorter} />
        {fetching.state === 'failed' && (
          <Text tone="secondary">
            {gap?.lacks === 'answers' &&
              `${t('This proof lacks the answers of {count, plural, one {# service} other {# services}}.', { count: gap.services })} `}
            {t('A proof is made whole or not at all.')}
          </Text>
        )}
      </>
    );
  }
  const { machines, services, failures, unrepaired, score } = totals;
  if (machines === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('Nothing to show')}
        message={t('No machine here has a plan or a service in this period. Try other dates, or take a filter off.')}
      />
    );
  }
  const name = reportFileName(db, 'proof', { ...query, unitId: query.unit });
  const compact = !desktop;
  const percent = wholePercent(score);
  return (
    <>
      <FiguresNotice figures={proof} period={query} />
      <Grid columns={tablet ? 5 : 2}>
        <CountCard label={t('Machines')} count={machines} icon="hardware-chip" tone="blue" compact={compact} />
        <CountCard label={t('Services done')} count={services} icon="checkmark-done" tone="green" compact={compact} />
        <CountCard label={t('Failures')} count={failures} icon="close-circle" tone="amber" compact={compact} />
        <CountCard
          label={t('Not repaired')}
          count={unrepaired}
          icon="construct"
          tone={unrepaired ? 'red' : 'grey'}
          compact={compact}
        />
        {percent !== null && (
          <CountCard
            label={t('Compliance')}
            count={formatPercent(percent)}
            icon="ribbon"
            tone={scoreTone(score)}
            compact={compact}
          />
        )}
      </Grid>
      <ButtonRow
        snug={tablet}
        actions={[
          {
            label: t('Export PDF'),
            icon: 'document-text-outline',
            kind: 'primary',
            onPress: () => exportPdf(name, proof.paper),
          },
        ]}
      />
    </>
  );
}
