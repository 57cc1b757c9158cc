import { PageFrame } from '../../components/frames/PageFrame';
import { ServerHealth } from '../../components/operations/ServerHealth';
import { ReminderSettings } from '../../components/planning/ReminderSettings';
import { AccountSection } from '../../components/settings/AccountSection';
import { OrganisationSection } from '../../components/settings/OrganisationSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { SupportSection } from '../../components/settings/SupportSection';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Pills } from '../../components/ui/Pills';
import { Row } from '../../components/ui/Stack';
import { useThemeChoice } from '../../context/ThemeContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useFormat } from '../../hooks/useFormat';
import { optionsFrom } from '../../utils/lists';

const THEMES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

export function SettingsScreen() {
  const theme = useThemeChoice();
  const { lastSyncedAt, syncNow } = useSyncStatus();
  const format = useFormat();
  return (
    <PageFrame title="Settings">
      <Section title="Theme" icon="contrast" tone="violet">
        <Row wrap gap="sm">
          <Pills options={THEMES} value={theme.choice} onChange={theme.choose} />
        </Row>
      </Section>
      <Section title="Sync" icon="sync">
        <InfoRow icon="time-outline" label="Last sync" value={format.time(lastSyncedAt) ?? 'Not yet'} />
        <Button label="Sync now" icon="sync" onPress={syncNow} />
      </Section>
      <ReminderSettings />
      <ProfileSection />
      <OrganisationSection />
      <ServerHealth />
      <SupportSection />
      <AccountSection />
    </PageFrame>
  );
}
