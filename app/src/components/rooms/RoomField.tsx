import { useFormField } from '../form/fields';
import { Input, type LabelledProps } from '../ui/Input';
import { RoomChoices } from './RoomChoices';

interface RoomFieldProps extends Omit<LabelledProps, 'error'> {
  name: string;
  /** Whose rooms are offered. It may not have been chosen yet. */
  unitId: string | null | undefined;
}

/** One of a unit's rooms, or a new one as it is typed. */
export function RoomField({ name, unitId, ...labelled }: RoomFieldProps) {
  const { value, onChange, error } = useFormField<string | null>(name);
  return (
    <>
      <Input {...labelled} value={value ?? ''} onChangeText={(text) => onChange(text || null)} error={error} />
      {!!unitId && <RoomChoices unitId={unitId} typed={value ?? ''} onChoose={onChange} />}
    </>
  );
}

/** The `location` of a form in which another field names the unit. */
export function RoomOfUnitField({ unitField, ...labelled }: Omit<LabelledProps, 'error'> & { unitField: string }) {
  return <RoomField name="location" {...labelled} unitId={useFormField<string | null>(unitField).value} />;
}
