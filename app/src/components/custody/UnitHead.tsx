import { commands, custodianName, headChangesOf, t, type Unit } from '@fmm/core';
import { useState } from 'react';
import { useCustodyEntry } from '../../hooks/custody/useCustodyEntry';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';
import { Timeline } from '../ui/Timeline';
import { CustodianField } from './CustodianField';

function HeadSheet({ unit: { id, headId = null }, onClose }: { unit: Unit; onClose: () => void }) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={t('Head of the unit')}
      initial={{ headId }}
      schema={commands['unit appoint'].payload}
      onSave={(values) => save(['unit appoint', id, values])}
      onClose={onClose}
    >
      <CustodianField
        name="headId"
        label={t('Head')}
        hint={t('This makes no paper. What was handed over to someone by name stays theirs.')}
        clearable
      />
    </FormSheet>
  );
}

/** A unit's head, and those before. */
export function UnitHead({ unit }: { unit: Unit }) {
  const { id, headId, archivedAt } = unit;
  const nav = useNav();
  const db = useRecords();
  const entryOf = useCustodyEntry();
  const mayAppoint = useRoleMay()('unit appoint') && !archivedAt;
  const [appointing, setAppointing] = useState(false);
  const changes = headChangesOf(db, id).reverse();
  if (changes.length === 0 && !mayAppoint) return null;
  return (
    <Section title={t('Head of the unit')} icon="id-card" tone="amber">
      {headId ? (
        <InfoRow
          icon="person-outline"
          label={t('Answers for whatever has no other custodian')}
          value={custodianName(db, headId)}
          onPress={() => nav.push('Custodian', { id: headId })}
        />
      ) : (
        <Text tone="secondary">{t('Nobody yet. A head answers for whatever has no other custodian.')}</Text>
      )}
      {mayAppoint && (
        <ButtonRow
          actions={[
            headId && {
              label: t('Hand over to a new head'),
              onPress: () => nav.push('HandoverForm', { from: headId, unit: id }),
            },
            { label: headId ? t('Change head') : t('Name a head'), onPress: () => setAppointing(true) },
          ]}
        />
      )}
      {changes.length > 0 && (
        <Timeline
          entries={changes.map((change) =>
            entryOf({ change, holderId: change.headId, headOfUnitId: null, formerId: null }),
          )}
          empty=""
        />
      )}
      {appointing && <HeadSheet unit={unit} onClose={() => setAppointing(false)} />}
    </Section>
  );
}
