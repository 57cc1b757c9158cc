import { commands, ROLE_NAMES, seesEveryUnit, type Role } from '@fmm/core';
import type { AnyObjectSchema } from 'yup';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { ChoiceField, SelectField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';

const INVITE_SCHEMA: AnyObjectSchema = commands['user create'].payload;
const EDIT_SCHEMA: AnyObjectSchema = commands['user update'].payload;
const ACCESS = ['displayName', 'role', 'unitIds'] as const;

export function UserFormScreen({ route }: ScreenProps<'UserForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('all');
  const { id, editing, initial, missing, intentFor } = useRecordForm(
    'user',
    route.params?.id,
    (stored): Record<string, unknown> =>
      stored
        ? formValues(ACCESS, stored)
        : formValues([...ACCESS, 'email'], {
            role: 'technician',
            unitIds: units.length === 1 ? units.map(({ value }) => value) : [],
          }),
  );
  if (missing) return <NotFound what="User" />;

  return (
    <FormFrame
      title={editing ? 'Edit user' : 'Invite someone'}
      saveLabel={editing ? 'Save' : 'Invite'}
      initial={initial}
      schema={editing ? EDIT_SCHEMA : INVITE_SCHEMA}
      onSave={(values) => save(intentFor(values))}
      onSaved={editing ? undefined : () => nav.replace('User', { id })}
    >
      {({ role }) => (
        <>
          <Section
            title="Who"
            icon="person"
            action={!editing && { label: 'Invite a list', onPress: () => nav.navigate('InviteList') }}
          >
            {!editing && (
              <TextField
                name="email"
                label="E-mail"
                hint="The address that they will sign in with."
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
            <TextField name="displayName" label={editing ? 'Name' : 'Name (optional)'} />
          </Section>
          <Section title="Access" icon="key" tone="violet">
            <SelectField
              name="role"
              label="Role"
              options={optionsFrom(ROLE_NAMES)}
              hint={`${ROLE_LOOKS[role as Role].does}.`}
            />
            {seesEveryUnit(role as Role) ? (
              <Text tone="secondary">This role sees every unit.</Text>
            ) : (
              <ChoiceField name="unitIds" label="Units" options={units} many hint="They see only these." />
            )}
          </Section>
        </>
      )}
    </FormFrame>
  );
}
