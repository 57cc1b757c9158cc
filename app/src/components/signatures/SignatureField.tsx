import { t, type Signature } from '@fmm/core';
import { useFormikContext, getIn } from 'formik';
import { useState } from 'react';
import { useFormField } from '../form/fields';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Input, Labelled } from '../ui/Input';
import { Row, Stack } from '../ui/Stack';
import { SignaturePad } from './SignaturePad';

interface SignatureFieldProps {
  name: string;
  label?: string;
  /** Who is expected to sign. It fills in the name, which can still be changed. */
  signer?: string | null;
}

/** The value is null until the person has drawn something, or has chosen to sign with their typed name. */
export function SignatureField({ name, label = t('Signature'), signer }: SignatureFieldProps) {
  const { value, onChange, error } = useFormField<Signature | null>(name);
  const { errors, submitCount } = useFormikContext();
  const [typedName, setTypedName] = useState<string | null>(null);
  const signerName = typedName ?? value?.name ?? signer ?? '';
  const byTyping = value?.drawing === null;
  const rename = (text: string) => {
    setTypedName(text);
    if (value) onChange({ ...value, name: text });
  };
  return (
    <Stack gap="sm">
      {!byTyping && (
        <Labelled label={label} hint={t('Sign in the box with a finger, a pen or the mouse.')} error={error}>
          <SignaturePad
            drawing={value?.drawing ?? ''}
            onChange={(drawing) => onChange({ name: signerName, drawing })}
          />
        </Labelled>
      )}
      <Row wrap gap="sm">
        <Stack grow>
          <CheckRow
            label={t('Sign with my typed name')}
            checked={byTyping}
            onChange={(checked) => onChange(checked ? { name: signerName, drawing: null } : null)}
          />
        </Stack>
        {!!value?.drawing && <Button kind="quiet" label={t('Start again')} onPress={() => onChange(null)} />}
      </Row>
      <Input
        label={t("Signer's name")}
        value={signerName}
        onChangeText={rename}
        autoCapitalize="words"
        error={submitCount > 0 ? (getIn(errors, `${name}.name`) as string | undefined) : undefined}
      />
    </Stack>
  );
}
