import { t } from '@fmm/core';
import { useSessions } from '../../hooks/accounts/useSessions';
import { SessionList } from '../accounts/SessionList';
import { Section } from '../ui/Card';

export function SessionsSection() {
  return (
    <Section title={t('Where you are signed in')} icon="phone-portrait" tone="amber">
      <SessionList {...useSessions()} />
    </Section>
  );
}
