import { counted } from '@fmm/core';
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

const THEMES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

export function ThemeSection() {
  const { choice, choose } = useThemeChoice();
  return (
    <Section title="Theme" icon="contrast" tone="violet">
      <Row wrap gap="sm">
        <Pills options={THEMES} value={choice} onChange={choose} />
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
    <Section title="Sync" icon="sync">
      <InfoRow icon="time-outline" label="Last sync" value={format.time(lastSyncedAt) ?? 'Not yet'} />
      <InfoRow
        icon="cloud-upload-outline"
        label="Not yet on the server"
        value={unsent > 0 ? counted(unsent, 'change') : 'Nothing'}
        onPress={unsent > 0 ? () => nav.navigate('NeedsAttention') : undefined}
      />
      <Button label="Sync now" icon="sync" onPress={syncNow} />
    </Section>
  );
}
