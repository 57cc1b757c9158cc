import { phrase, t, unitName, type Target, type WorkOrder, entityName } from '@fmm/core';
import { useFormikContext } from 'formik';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { useTargetOptions } from '../../hooks/work-orders/useTargetOptions';
import { optionsFrom } from '../../utils/lists';
import { ChoiceField } from '../form/fields';
import { InfoRow } from '../ui/InfoRow';
import { Select } from '../ui/Select';
import { WarrantyNote } from './WarrantyNote';

type Link = Pick<WorkOrder, 'targetType' | 'targetId'>;

const LINKS = {
  none: phrase('Nothing'),
  asset: phrase('An asset'),
  equipment: entityName('equipment'),
  vehicle: phrase('A vehicle'),
};

function TargetField({ type, id }: { type: Target; id: string | null }) {
  const db = useRecords();
  const target = db.get(type, id);
  const options = useTargetOptions(type);
  return (
    <>
      <ChoiceField
        name="targetId"
        label={t(entityName(type))}
        options={options}
        hint={options.length === 0 ? t('There is none in your units yet.') : undefined}
      />
      <InfoRow icon="business-outline" label={t('Unit')} value={target && unitName(db, target.unitId)} />
    </>
  );
}

/** An order's unit, or the record that it is linked to and takes its unit from. */
export function PlaceFields({ linkIsFixed }: { linkIsFixed: boolean }) {
  const { values, setValues } = useFormikContext<Link>();
  const units = useUnitOptions('own');
  const { targetType, targetId } = values;
  return (
    <>
      {!linkIsFixed && (
        <Select
          label={t('Linked to')}
          options={optionsFrom(LINKS)}
          value={targetType}
          onChange={(next) => void setValues({ ...values, targetType: next, targetId: null })}
        />
      )}
      {targetType === 'none' ? (
        <ChoiceField name="unitId" label={t('Unit')} options={units} />
      ) : (
        <TargetField type={targetType} id={targetId} />
      )}
      <WarrantyNote targetId={targetId} />
    </>
  );
}
