import { newOrganisationSchema, ROLE_NAMES } from '@fmm/core';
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

const INVITED = { title: 'You are invited', subtitle: 'Your team is waiting for you.' };
const FOUNDING = { title: 'Create organisation', subtitle: 'You will be its administrator.' };
const SHUT_OUT = { title: 'No organisation yet', subtitle: 'This server takes people by invitation only.' };

export function CreateOrganisationScreen() {
  const { email, server, notice, membership, proposed, join, joinWithLink, create, erase, signOut } =
    useFirstOrganisation();
  const { invitations = [], closed = [], needsLink = false, deactivatedIn, mayCreate = true } = membership ?? {};
  const sendsMail = useServerInfo()?.sendsMail;
  const invited = invitations.length > 0 || needsLink;
  return (
    <WelcomeFrame {...(invited ? INVITED : mayCreate ? FOUNDING : SHUT_OUT)}>
      {!!notice && <Callout tone="amber">{notice}</Callout>}
      {!!deactivatedIn && (
        <Callout tone="amber">
          An administrator has turned off your access to {deactivatedIn}. Ask them if you need it back.
        </Callout>
      )}
      {invitations.map(({ id, orgId, organisationName, role }) => (
        <Button
          key={id}
          kind="primary"
          label={`Join ${organisationName} as ${ROLE_NAMES[role]}`}
          onPress={() => join(orgId)}
        />
      ))}
      {needsLink && (
        <OneLineForm
          label="The invitation's link"
          hint={`Google can't confirm that ${email} is still yours, so this is asked once. The link is in the invitation's mail, or your administrator can make one.`}
          button="Join with the link"
          primary
          onSubmit={joinWithLink}
        />
      )}
      {needsLink && sendsMail && <AskForLink server={server} email={email} />}
      {closed.map(({ id, orgId, organisationName }) => (
        <Button key={id} icon="refresh" label={`Reopen ${organisationName}`} onPress={() => join(orgId)} />
      ))}
      {invited && mayCreate && <Heading centred>Or create your own</Heading>}
      {mayCreate && (
        <Form initial={{ name: null, firstUnit: null, ...proposed }} schema={newOrganisationSchema} onSave={create}>
          <TextField name="name" label="Organisation name" />
          <TextField
            name="firstUnit"
            label="First unit"
            hint="A building, site or department. You can add more later."
          />
          <TextField name="timeZone" label="Time zone" hint="Due dates and reports follow it." autoCapitalize="none" />
          <TextField name="currency" label="Currency" autoCapitalize="characters" maxLength={3} />
          <SaveButton label="Create organisation" />
        </Form>
      )}
      {!!email && !invited && (
        <Text variant="small" tone="secondary" centred>
          Joining a team? Ask its administrator to invite {email}.
        </Text>
      )}
      <Button kind="quiet" label="Sign out" onPress={signOut} />
      <Button kind="quiet" label="Delete my account" onPress={erase} />
    </WelcomeFrame>
  );
}
