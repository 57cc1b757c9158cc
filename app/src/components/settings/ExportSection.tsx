import { isAdmin, t } from '@fmm/core';
import { useOrganisationDownload } from '../../hooks/settings/useOrganisationDownload';
import { useRecords } from '../../hooks/useRecords';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

export function ExportSection() {
  const { actor } = useRecords();
  const download = useOrganisationDownload();
  if (!isAdmin(actor)) return null;
  return (
    <Section title={t('Take everything out')} icon="archive" tone="green">
      <Text tone="secondary">
        {t(
          'One ZIP file, with a workbook of every record and the audit log, and all attachments and signed papers. It holds personal details and has no password, so keep it somewhere safe.',
        )}
      </Text>
      <ButtonRow actions={[{ label: t('Download everything'), icon: 'download-outline', onPress: download }]} />
    </Section>
  );
}
