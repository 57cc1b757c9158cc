import { REPORTS, t, type ReportKind } from '@fmm/core';
import { PageFrame } from '../../components/frames/PageFrame';
import { REPORT_LOOKS } from '../../components/reports/report-look';
import { Grid } from '../../components/ui/Grid';
import { RecordRow } from '../../components/ui/RecordRow';
import { Heading } from '../../components/ui/Text';
import { useNav } from '../../hooks/useNav';
import { useWidthClass } from '../../theme';

const GENERAL: ReportKind[] = ['maintenance', 'inventory', 'financial', 'fleet'];
const FOR_THE_AUDITOR: ReportKind[] = ['holdings', 'ledger', 'movements'];

export function ReportsScreen() {
  const nav = useNav();
  const columns = useWidthClass().tablet ? 2 : 1;
  const row = (kind: ReportKind) => (
    <RecordRow
      key={kind}
      {...REPORT_LOOKS[kind]}
      title={t(REPORTS[kind].title)}
      subtitle={t(REPORTS[kind].summary)}
      onPress={() => nav.navigate('Report', { kind })}
    />
  );
  return (
    <PageFrame title={t('Reports')} subtitle={t('By date and unit, as PDF or CSV')} width="detail">
      <Grid columns={columns}>
        {GENERAL.map(row)}
        <RecordRow
          icon="shield-checkmark"
          tone="green"
          title={t('Preventive compliance')}
          subtitle={t('How much planned work was done on time')}
          onPress={() => nav.navigate('Compliance')}
        />
      </Grid>
      <Heading>{t('For the auditor')}</Heading>
      <Grid columns={columns}>{FOR_THE_AUDITOR.map(row)}</Grid>
    </PageFrame>
  );
}
