import { commands, ROLE_NAMES, seesEveryUnit, t, type Role } from '@fmm/core';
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
  if (missing) return <NotFound entity="user" />;

  return (
    <FormFrame
      title={editing ? t('Edit user') : t('Invite someone')}
      saveLabel={editing ? t('Save') : t('Invite')}
      initial={initial}
      schema={editing ? EDIT_SCHEMA : INVITE_SCHEMA}
      onSave={(values) => save(intentFor(values))}
      onSaved={editing ? undefined : () => nav.replace('User', { id })}
    >
      {({ role }) => (
        <>
          <Section
            title={t('Who')}
            icon="person"
            action={!editing && { label: t('Invite a list'), onPress: () => nav.navigate('InviteList') }}
          >
            {!editing && (
              <TextField
                name="email"
                label={t('E-mail')}
                hint={t('The address that they will sign in with.')}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
            <TextField name="displayName" label={editing ? t('Name') : t('Name (optional)')} />
          </Section>
          <Section title={t('Access')} icon="key" tone="violet">
            <SelectField
              name="role"
              label={t('Role')}
              options={optionsFrom(ROLE_NAMES)}
              hint={`${t(ROLE_LOOKS[role as Role].does)}.`}
            />
            {seesEveryUnit(role as Role) ? (
              <Text tone="secondary">{t('This role sees every unit.')}</Text>
            ) : (
              <ChoiceField name="unitIds" label={t('Units')} options={units} many hint={t('They see only these.')} />
            )}
          </Section>
        </>
      )}
    </FormFrame>
  );
}
