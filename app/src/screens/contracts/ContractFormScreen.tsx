import { commands } from '@fmm/core';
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
  if (missing) return <NotFound what="Contract" />;

  return (
    <FormFrame
      title={editing ? 'Edit contract' : 'New contract'}
      initial={initial}
      schema={commands['contract create'].payload}
      onSave={(values) => save(intentFor(values))}
      onSaved={editing ? undefined : () => nav.replace('Contract', { id })}
    >
      <Section title="Supplier" icon="briefcase">
        <TextField name="supplierName" label="Supplier" />
        <TextField name="supplierTaxId" label="Tax number" autoCapitalize="characters" />
      </Section>
      <Section title="Terms" icon="document-text" tone="green">
        <TextField name="number" label="Contract number" autoCapitalize="characters" />
        <NumberField
          name="originalValueCents"
          label={`Original value (${(contract ?? organisation).currency})`}
          kind="money"
        />
        <DateField name="startDate" label="Start date" />
        <DateField name="endDate" label="End date" />
      </Section>
    </FormFrame>
  );
}
