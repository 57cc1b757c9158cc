import { requestSummary, requestTitle, requestToMove, t } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

/** Shows only while a request to send this asset away waits for a manager. */
export function AskedToMove({ assetId }: { assetId: string }) {
  const nav = useNav();
  const db = useRecords();
  const request = requestToMove(db, assetId);
  if (!request) return null;
  return (
    <Section title={t('Waiting for approval')} icon="hand-right" tone="amber">
      <Text>{requestSummary(db, request)}</Text>
      <ButtonRow actions={[{ label: requestTitle(request), onPress: () => nav.push('Request', { id: request.id }) }]} />
    </Section>
  );
}
