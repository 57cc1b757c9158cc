import { isManager, t } from '@fmm/core';
import { useServerInfo } from '../../hooks/settings/useServerInfo';
import { useChanges } from '../../hooks/useChanges';
import { useMe } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

/** It also shows offline, where nobody can tell whether the server sends mail. */
export function SummarySection() {
  const me = useMe();
  const server = useServerInfo();
  const { perform } = useChanges();
  if (!isManager(me) || (server && !server.sendsMail)) return null;
  const choose = (wantsSummary: boolean) =>
    void perform(wantsSummary ? t('You will get the morning summary') : t('The morning summary is off'), [
      'user chooseSummary',
      me.id,
      { wantsSummary },
    ]);
  return (
    <Section title={t('Morning summary')} icon="sunny" tone="amber">
      <CheckRow
        label={t('Mail me each morning')}
        detail={t('What is overdue, due, arriving or expiring, when there is any.')}
        checked={me.wantsSummary}
        onChange={choose}
      />
    </Section>
  );
}
