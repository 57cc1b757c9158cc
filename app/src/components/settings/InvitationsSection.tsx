import { ROLE_NAMES, t } from '@fmm/core';
import { useLeaving } from '../../hooks/accounts/useLeaving';
import { useWaitingInvitations } from '../../hooks/accounts/useWaitingInvitations';
import { useOrganisation } from '../../hooks/useRecords';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

export function InvitationsSection() {
  const { invitations, needsLink } = useWaitingInvitations();
  const { name } = useOrganisation();
  const { leave } = useLeaving();
  if (invitations.length === 0 && !needsLink) return null;
  return (
    <Section title={t('Invitations')} icon="mail" tone="violet">
      {invitations.map(({ id, organisationName, role }) => (
        <InfoRow key={id} icon="business-outline" label={t(ROLE_NAMES[role])} value={organisationName} />
      ))}
      {needsLink && <Text>{t('An invitation waits at your address. You will be asked for its link.')}</Text>}
      <Text tone="secondary">
        {t('You belong to one organisation at a time. Leave {name}, and you can then join.', { name })}
      </Text>
      <Button kind="primary" label={t('Leave to join')} onPress={leave} />
    </Section>
  );
}
