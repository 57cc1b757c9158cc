import { t } from '@fmm/core';
import { TextField } from '../form/fields';

export function VisitFields({ companies }: { companies?: readonly string[] }) {
  return (
    <>
      <TextField name="company" label={t('Company')} suggestions={companies} autoCapitalize="words" />
      <TextField name="certificate" label={t('Certificate number')} hint={t('Optional.')} />
      <TextField name="notes" label={t('Notes')} multiline />
    </>
  );
}
