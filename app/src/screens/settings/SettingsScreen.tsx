import { PageFrame } from '../../components/frames/PageFrame';
import { ServerHealth } from '../../components/operations/ServerHealth';
import { ReminderSettings } from '../../components/planning/ReminderSettings';
import { AccountSection } from '../../components/settings/AccountSection';
import { SyncSection, ThemeSection } from '../../components/settings/DeviceSections';
import { OrganisationSection } from '../../components/settings/OrganisationSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { SupportSection } from '../../components/settings/SupportSection';
import { Stack } from '../../components/ui/Stack';
import { useWidthClass } from '../../theme';

export function SettingsScreen() {
  const { desktop } = useWidthClass();
  return (
    <PageFrame title="Settings" subtitle="This device, your account and support" width={desktop ? 'page' : 'form'}>
      <Stack gap="lg" style={desktop && { flexDirection: 'row' }}>
        <Stack gap="lg" grow={desktop}>
          <ThemeSection />
          <SyncSection />
          <ReminderSettings />
          <ProfileSection />
        </Stack>
        <Stack gap="lg" grow={desktop}>
          <OrganisationSection />
          <ServerHealth />
          <SupportSection />
          <AccountSection />
        </Stack>
      </Stack>
    </PageFrame>
  );
}
