import { commands, t, weeklyHoursOf, type User } from '@fmm/core';
import { useChanges } from '../../hooks/useChanges';
import { NumberField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export function HoursSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={person.displayName}
      initial={{ weeklyHours: weeklyHoursOf(person) }}
      schema={commands['user setHours'].payload}
      onSave={(values) => save(['user setHours', person.id, values])}
      onClose={onClose}
    >
      <NumberField
        name="weeklyHours"
        label={t('Hours a week')}
        hint={t('What they have for this work in a week without holidays.')}
        autoFocus
      />
    </FormSheet>
  );
}
