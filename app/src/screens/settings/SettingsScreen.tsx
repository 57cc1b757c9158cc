import { t } from '@fmm/core';
import { PageFrame } from '../../components/frames/PageFrame';
import { ServerHealth } from '../../components/operations/ServerHealth';
import { ReminderSettings } from '../../components/agenda/ReminderSettings';
import { AccountSection } from '../../components/settings/AccountSection';
import { SyncSection, ThemeSection } from '../../components/settings/DeviceSections';
import { ExportSection } from '../../components/settings/ExportSection';
import { InvitationsSection } from '../../components/settings/InvitationsSection';
import { LanguageSection } from '../../components/settings/LanguageSection';
import { MoveRulesSection } from '../../components/settings/MoveRulesSection';
import { OrganisationSection } from '../../components/settings/OrganisationSection';
import { PapersSection } from '../../components/settings/PapersSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { SessionsSection } from '../../components/settings/SessionsSection';
import { SummarySection } from '../../components/settings/SummarySection';
import { SupportSection } from '../../components/settings/SupportSection';
import { Columns } from '../../components/ui/Columns';
import { useWidthClass } from '../../theme';

export function SettingsScreen() {
  const { desktop } = useWidthClass();
  return (
    <PageFrame
      title={t('Settings')}
      subtitle={t('This device, your account and support')}
      width={desktop ? 'page' : 'form'}
    >
      <Columns
        first={
          <>
            <InvitationsSection />
            <LanguageSection />
            <ThemeSection />
            <SyncSection />
            <ReminderSettings />
            <SummarySection />
            <ProfileSection />
          </>
        }
        second={
          <>
            <OrganisationSection />
            <MoveRulesSection />
            <PapersSection />
            <ExportSection />
            <ServerHealth />
            <SupportSection />
            <SessionsSection />
            <AccountSection />
          </>
        }
      />
    </PageFrame>
  );
}
