import { coded, t } from '@fmm/core';
import { useThemeChoice } from '../../context/ThemeContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { optionsFrom } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

const THEMES = {
  system: coded('theme.system', 'System'),
  light: coded('theme.light', 'Light'),
  dark: coded('theme.dark', 'Dark'),
};

export function ThemeSection() {
  const { choice, choose } = useThemeChoice();
  return (
    <Section title={t('Theme')} icon="contrast" tone="violet">
      <Row wrap gap="sm">
        <Pills options={optionsFrom(THEMES)} value={choice} onChange={choose} />
      </Row>
    </Section>
  );
}

export function SyncSection() {
  const { lastSyncedAt, pending, attention, syncNow } = useSyncStatus();
  const format = useFormat();
  const nav = useNav();
  const unsent = pending + attention;
  return (
    <Section title={t(coded('settings.sync', 'Sync'))} icon="sync">
      <InfoRow icon="time-outline" label={t('Last sync')} value={format.time(lastSyncedAt) ?? t('Not yet')} />
      <InfoRow
        icon="cloud-upload-outline"
        label={t('Not yet on the server')}
        value={unsent > 0 ? t('{count, plural, one {# change} other {# changes}}', { count: unsent }) : t('Nothing')}
        onPress={unsent > 0 ? () => nav.navigate('NeedsAttention') : undefined}
      />
      <Button label={t('Sync now')} icon="sync" onPress={syncNow} />
    </Section>
  );
}
