import { phrase, t } from '@fmm/core';
import { useServerHealth } from '../../hooks/operations/useServerHealth';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

const DATABASES = { embedded: phrase('Embedded and encrypted'), postgresql: phrase('PostgreSQL') };

const RECHECK_MS = 5000;

function howFarBehind(seconds: number | null): string {
  if (seconds === null) return t('Starts with the first backup');
  if (seconds === 0) return t('Up to date');
  if (seconds < 120) return t('{count, plural, one {# second behind} other {# seconds behind}}', { count: seconds });
  if (seconds < 7200)
    return t('{count, plural, one {# minute behind} other {# minutes behind}}', { count: Math.round(seconds / 60) });
  return t('{count, plural, one {# hour behind} other {# hours behind}}', { count: Math.round(seconds / 3600) });
}

/** Backups and the encryption key, for the administrators of the server's first organisation. */
export function ServerHealth() {
  const { report, concerns, unreachable, check, confirmKeyCopy } = useServerHealth(RECHECK_MS);
  const format = useFormat();
  if (!report && !unreachable) return null;
  return (
    <Section title={t('Backups')} icon="server" tone={concerns[0]?.tone ?? 'green'}>
      {!report && <Text tone="secondary">{t("The server can't be reached. Check again once you are online.")}</Text>}
      {!report && <Button kind="secondary" label={t('Check again')} icon="refresh" onPress={check} />}
      {report && !report.backups && (
        <Text tone="secondary">{t('The demo keeps nothing, so it makes no backups.')}</Text>
      )}
      {report?.backups && (
        <>
          <InfoRow
            icon="sync-outline"
            label={t('Copy of every change')}
            value={howFarBehind(report.backups.secondsBehind)}
          />
          <InfoRow
            icon="shield-checkmark-outline"
            label={t('Last good backup')}
            value={format.time(report.backups.lastGoodAt) ?? t('None yet. One is made each day.')}
          />
          <InfoRow icon="server-outline" label={t('Database')} value={t(DATABASES[report.database])} />
          <InfoRow icon="key-outline" label={t('Key copy confirmed')} value={format.date(report.keyCopyConfirmedAt)} />
          {concerns.map(({ title, advice, tone }) => (
            <Callout key={title} tone={tone}>{`${title}. ${advice}`}</Callout>
          ))}
          {!report.keyCopyConfirmedAt && (
            <Button kind="secondary" label={t('We have a copy of the key')} icon="key" onPress={confirmKeyCopy} />
          )}
        </>
      )}
    </Section>
  );
}
