import { REPORTS, type ReportKind } from '@fmm/core';
import { PageFrame } from '../../components/frames/PageFrame';
import { REPORT_LOOKS } from '../../components/reports/report-look';
import { RecordRow } from '../../components/ui/RecordRow';
import { Stack } from '../../components/ui/Stack';
import { Heading } from '../../components/ui/Text';
import { useNav } from '../../hooks/useNav';

const GENERAL: ReportKind[] = ['maintenance', 'inventory', 'financial', 'fleet'];
const FOR_THE_AUDITOR: ReportKind[] = ['holdings', 'ledger', 'movements'];

export function ReportsScreen() {
  const nav = useNav();
  const row = (kind: ReportKind) => (
    <RecordRow
      key={kind}
      {...REPORT_LOOKS[kind]}
      title={REPORTS[kind].title}
      subtitle={REPORTS[kind].summary}
      onPress={() => nav.navigate('Report', { kind })}
    />
  );
  return (
    <PageFrame title="Reports" subtitle="By date and unit, as PDF or CSV">
      <Stack gap="sm">
        {GENERAL.map(row)}
        <RecordRow
          icon="shield-checkmark"
          tone="green"
          title="Preventive compliance"
          subtitle="How much planned work was done on time"
          onPress={() => nav.navigate('Compliance')}
        />
      </Stack>
      <Heading>For the auditor</Heading>
      <Stack gap="sm">{FOR_THE_AUDITOR.map(row)}</Stack>
    </PageFrame>
  );
}
