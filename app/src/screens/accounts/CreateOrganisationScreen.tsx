import { newOrganisationSchema, ROLE_NAMES } from '@fmm/core';
import { TextField } from '../../components/form/fields';
import { Form, SaveButton } from '../../components/form/Form';
import { WelcomeFrame } from '../../components/frames/WelcomeFrame';
import { Button } from '../../components/ui/Button';
import { Heading, Text } from '../../components/ui/Text';
import { useFirstOrganisation } from '../../hooks/accounts/useFirstOrganisation';

export function CreateOrganisationScreen() {
  const { email, invitations, proposed, join, create, signOut } = useFirstOrganisation();
  const invited = invitations.length > 0;
  return (
    <WelcomeFrame
      title={invited ? 'You are invited' : 'Create organisation'}
      subtitle={invited ? 'Choose the organisation to join.' : 'You will be its administrator.'}
    >
      {invitations.map(({ id, orgId, organisationName, role }) => (
        <Button
          key={id}
          kind="primary"
          label={`Join ${organisationName} as ${ROLE_NAMES[role]}`}
          onPress={() => join(orgId)}
        />
      ))}
      {invited && <Heading centred>Or create your own</Heading>}
      <Form initial={{ name: null, firstUnit: null, ...proposed }} schema={newOrganisationSchema} onSave={create}>
        <TextField name="name" label="Organisation name" />
        <TextField name="firstUnit" label="First unit" hint="A building, site or department. You can add more later." />
        <TextField name="timeZone" label="Time zone" hint="Due dates and reports follow it." autoCapitalize="none" />
        <TextField name="currency" label="Currency" autoCapitalize="characters" maxLength={3} />
        <SaveButton label="Create organisation" />
      </Form>
      {!!email && !invited && (
        <Text variant="small" tone="secondary" centred>
          Joining a team instead? Ask its administrator to invite {email}.
        </Text>
      )}
      <Button kind="quiet" label="Sign out" onPress={signOut} />
    </WelcomeFrame>
  );
}
