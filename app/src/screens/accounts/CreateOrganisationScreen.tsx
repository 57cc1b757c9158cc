import { newOrganisationSchema, phrase, ROLE_NAMES, t } from '@fmm/core';
import { AskForLink } from '../../components/accounts/AskForLink';
import { OneLineForm } from '../../components/accounts/OneLineForm';
import { TextField } from '../../components/form/fields';
import { Form, SaveButton } from '../../components/form/Form';
import { WelcomeFrame } from '../../components/frames/WelcomeFrame';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Heading, Text } from '../../components/ui/Text';
import { useFirstOrganisation } from '../../hooks/accounts/useFirstOrganisation';
import { useServerInfo } from '../../hooks/settings/useServerInfo';

const INVITED = { title: phrase('You are invited'), subtitle: phrase('Your team is waiting for you.') };
const FOUNDING = { title: phrase('Create organisation'), subtitle: phrase('You will be its administrator.') };
const SHUT_OUT = {
  title: phrase('No organisation yet'),
  subtitle: phrase('This server takes people by invitation only.'),
};

export function CreateOrganisationScreen() {
  const { email, server, notice, membership, proposed, join, joinWithLink, create, erase, signOut } =
    useFirstOrganisation();
  const { invitations = [], closed = [], needsLink = false, deactivatedIn, mayCreate = true } = membership ?? {};
  const sendsMail = useServerInfo()?.sendsMail;
  const invited = invitations.length > 0 || needsLink;
  const { title, subtitle } = invited ? INVITED : mayCreate ? FOUNDING : SHUT_OUT;
  return (
    <WelcomeFrame title={t(title)} subtitle={t(subtitle)}>
      {!!notice && <Callout tone="amber">{notice}</Callout>}
      {!!deactivatedIn && (
        <Callout tone="amber">
          {t('An administrator has turned off your access to {organisation}. Ask them if you need it back.', {
            organisation: deactivatedIn,
          })}
        </Callout>
      )}
      {invitations.map(({ id, orgId, organisationName, role }) => (
        <Button
          key={id}
          kind="primary"
          label={t('Join {organisation} as {role}', { organisation: organisationName, role: ROLE_NAMES[role] })}
          onPress={() => join(orgId)}
        />
      ))}
      {needsLink && (
        <OneLineForm
          label={t("The invitation's link")}
          hint={t(
            "Google can't confirm that {email} is still yours, so this is asked once. The link is in the invitation's mail, or your administrator can make one.",
            { email: email ?? '' },
          )}
          button={t('Join with the link')}
          primary
          onSubmit={joinWithLink}
        />
      )}
      {needsLink && sendsMail && <AskForLink server={server} email={email} />}
      {closed.map(({ id, orgId, organisationName }) => (
        <Button
          key={id}
          icon="refresh"
          label={t('Reopen {organisation}', { organisation: organisationName })}
          onPress={() => join(orgId)}
        />
      ))}
      {invited && mayCreate && <Heading centred>{t('Or create your own')}</Heading>}
      {mayCreate && (
        <Form initial={{ name: null, firstUnit: null, ...proposed }} schema={newOrganisationSchema} onSave={create}>
          <TextField name="name" label={t('Organisation name')} />
          <TextField
            name="firstUnit"
            label={t('First unit')}
            hint={t('A building, site or department. You can add more later.')}
          />
          <TextField
            name="timeZone"
            label={t('Time zone')}
            hint={t('Due dates and reports follow it.')}
            autoCapitalize="none"
          />
          <TextField name="currency" label={t('Currency')} autoCapitalize="characters" maxLength={3} />
          <SaveButton label={t('Create organisation')} />
        </Form>
      )}
      {!!email && !invited && (
        <Text variant="small" tone="secondary" centred>
          {t('Joining a team? Ask its administrator to invite {email}.', { email })}
        </Text>
      )}
      <Button kind="quiet" label={t('Sign out')} onPress={signOut} />
      <Button kind="quiet" label={t('Delete my account')} onPress={erase} />
    </WelcomeFrame>
  );
}
