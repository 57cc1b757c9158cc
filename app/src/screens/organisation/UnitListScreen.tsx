import { byName, commands, openUnits, textSearch, unitHoldings, type Unit } from '@fmm/core';
import { useMemo, useState } from 'react';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { ListFrame } from '../../components/frames/ListFrame';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useChanges } from '../../hooks/useChanges';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { formValues } from '../../utils/form-values';

const FIELDS = ['name', 'address'] as const;
const searchUnits = textSearch<Unit>((unit) => [unit.name, unit.address]);

function ArchiveButton({ unit: { id, archivedAt }, onDone }: { unit: Unit; onDone: () => void }) {
  const { perform, objection } = useChanges();
  const intent = [archivedAt ? 'unit restore' : 'unit archive', id, {}] as const;
  const reason = objection(intent);
  if (reason)
    return (
      <Text variant="small" tone="secondary">
        {reason}.
      </Text>
    );
  return (
    <Button
      label={archivedAt ? 'Restore unit' : 'Archive unit'}
      icon="archive-outline"
      onPress={async () => (await perform(archivedAt ? 'Unit restored' : 'Unit archived', intent)) && onDone()}
    />
  );
}

function UnitSheet({ unit, onClose }: { unit: Unit | undefined; onClose: () => void }) {
  const { save } = useChanges();
  const { initial, intentFor } = useRecordForm('unit', unit?.id, (stored) => formValues(FIELDS, stored ?? {}));
  return (
    <FormSheet
      title={unit ? 'Edit unit' : 'New unit'}
      initial={initial}
      schema={commands['unit create'].payload}
      onSave={(values) => save(intentFor(values))}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <TextField name="address" label="Address" />
      {unit && <ArchiveButton unit={unit} onDone={onClose} />}
    </FormSheet>
  );
}

export function UnitListScreen() {
  const db = useRecords();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ unit?: Unit }>();
  const all = db.all('unit');
  const units = useMemo(
    () => [...all].sort((a, b) => Number(!!a.archivedAt) - Number(!!b.archivedAt) || byName(a, b)),
    [all],
  );
  const add = { label: 'Add unit', onPress: () => setSheet({}) };
  return (
    <>
      <ListFrame
        title="Units"
        subtitle="Your buildings, sites and departments"
        count={{ count: openUnits(db).length, label: 'Open', icon: 'business', tone: 'green' }}
        search={{ placeholder: 'Search name or address', value: query, onChange: setQuery }}
        onClearFilters={() => setQuery('')}
        items={searchUnits(units, query)}
        row={(unit) => ({
          icon: 'business',
          tone: unit.archivedAt ? 'grey' : 'blue',
          title: unit.name,
          subtitle: unit.address,
          facts: [unitHoldings(db, unit.id).join(', ') || 'Empty'],
          badges: [unit.archivedAt && { label: 'Archived', tone: 'grey' }],
          pending: db.isPending('unit', unit.id),
          onPress: () => setSheet({ unit }),
        })}
        empty={{
          icon: 'business-outline',
          title: 'No units yet',
          message: 'Add the places that you look after.',
          action: add,
        }}
        add={add}
      />
      {sheet && <UnitSheet unit={sheet.unit} onClose={() => setSheet(undefined)} />}
    </>
  );
}
