import { ownFields, t, type Asset, type OwnValues } from '@fmm/core';
import { useFormikContext } from 'formik';
import { useAddOwnField } from '../../hooks/assets/useAddOwnField';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { TextField } from '../form/fields';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

/** A form's texts for the own fields. Formik reads dots and brackets in a key as a path, so names are escaped. */
export type OwnInputs = Record<string, string | null>;

const inputKey = (name: string): string => `_${encodeURIComponent(name).replaceAll('.', '%2E')}`;

export const ownInputs = (extra: Asset['extra'] | undefined): OwnInputs =>
  Object.fromEntries(Object.entries(extra ?? {}).map(([name, text]) => [inputKey(name), text]));

/** Only the names that were edited, so that a colleague's edit of another one stands. */
export function editedOwnValues(initial: OwnInputs, inputs: OwnInputs): OwnValues | undefined {
  const edited = Object.entries(inputs).filter(([key, text]) => text !== (initial[key] ?? null));
  if (edited.length === 0) return undefined;
  return Object.fromEntries(edited.map(([key, text]) => [decodeURIComponent(key.slice(1)), text]));
}

const ONE_LINE = 60;

export function OwnFieldInput({ name }: { name: string }) {
  const text = useFormikContext<{ own: OwnInputs }>().initialValues.own[inputKey(name)] ?? '';
  return (
    <TextField name={`own.${inputKey(name)}`} label={name} multiline={text.length > ONE_LINE || text.includes('\n')} />
  );
}

/** The section of the asset form whose values are under `own`. */
export function OwnFieldInputs() {
  const nav = useNav();
  const fields = ownFields(useRecords());
  const addField = useAddOwnField();
  const manages = useRoleMay()('assetField update') && fields.length > 0;
  return (
    <Section
      title={t('Own fields')}
      icon="list"
      tone="violet"
      action={manages && { label: t('Rename or remove'), onPress: () => nav.navigate('OwnFields') }}
    >
      {fields.length === 0 && (
        <Text tone="secondary">
          {t('For whatever else your register holds, such as an invoice number or a colour.')}
        </Text>
      )}
      {fields.map(({ id, name }) => (
        <OwnFieldInput key={id} name={name} />
      ))}
      <Button {...addField} />
    </Section>
  );
}
