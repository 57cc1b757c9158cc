import { commands, t } from '@fmm/core';
import { DateField, NumberField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useOrganisation } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';

const FIELDS = ['supplierName', 'supplierTaxId', 'number', 'originalValueCents', 'startDate', 'endDate'] as const;

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>) {
  const nav = useNav();
  const { save } = useChanges();
  const organisation = useOrganisation();
  const {
    id,
    editing,
    record: contract,
    initial,
    missing,
    intentFor,
  } = useRecordForm('contract', route.params?.id, (stored) => formValues(FIELDS, stored ?? {}));
  if (missing) return <NotFound entity="contract" />;

  return (
    <FormFrame
      title={editing ? t('Edit contract') : t('New contract')}
      initial={initial}
      schema={commands['contract create'].payload}
      onSave={(values) => save(intentFor(values))}
      onSaved={editing ? undefined : () => nav.replace('Contract', { id })}
    >
      <Section title={t('Supplier')} icon="briefcase">
        <TextField name="supplierName" label={t('Supplier')} />
        <TextField name="supplierTaxId" label={t('Tax number')} autoCapitalize="characters" />
      </Section>
      <Section title={t('Terms')} icon="document-text" tone="green">
        <TextField name="number" label={t('Contract number')} autoCapitalize="characters" />
        <NumberField
          name="originalValueCents"
          label={t('Original value ({currency})', { currency: (contract ?? organisation).currency })}
          kind="money"
        />
        <DateField name="startDate" label={t('Start date')} />
        <DateField name="endDate" label={t('End date')} />
      </Section>
    </FormFrame>
  );
}
