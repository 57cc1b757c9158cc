import { ASSET_STATE_NAMES, CONDITION_NAMES, t, unitName, type registerList } from '@fmm/core';
import { type ListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { optionsFrom } from '../../utils/lists';
import { CustodianFilter } from '../custody/custodian-pills';
import { UnitFilter } from '../organisation/UnitFilter';
import { RoomFilter } from '../rooms/RoomFilter';
import { Button } from '../ui/Button';
import { FilterPill } from '../ui/OptionSheet';
import { Pill } from '../ui/Pills';

type Register = ReturnType<typeof registerList>;

/** The states that would narrow the register, and the chosen one. */
export const stateOptions = ({ total, counts }: Register, chosen: string | undefined) => [
  { value: '', label: t('All'), count: total },
  ...optionsFrom(ASSET_STATE_NAMES)
    .map((option) => ({ ...option, count: counts[option.value] }))
    .filter(({ value, count }) => value === chosen || (count > 0 && (value !== 'held' || count < total))),
];

export function RegisterFilters({
  register,
  address,
}: {
  register: Register;
  address: Pick<ListAddress, 'filters' | 'setFilters'>;
}) {
  const { filters, setFilters: onChange } = address;
  const { unit: unitId, boundFor, lentBy } = filters;
  const db = useRecords();
  const nav = useNav();
  return (
    <>
      <UnitFilter value={unitId} onChange={(unit) => onChange({ unit })} />
      <RoomFilter unitId={unitId} value={filters.room} onChange={(room) => onChange({ room })} />
      {!!boundFor && (
        <Pill
          selected
          icon="close"
          label={t('On its way to {unit}', { unit: unitName(db, boundFor) })}
          onPress={() => onChange({ boundFor: undefined })}
        />
      )}
      {!!lentBy && (
        <Pill
          selected
          icon="close"
          label={t('Borrowed from {lender}', { lender: unitName(db, lentBy) })}
          onPress={() => onChange({ lentBy: undefined })}
        />
      )}
      <CustodianFilter value={filters.custodian} onChange={(custodian) => onChange({ custodian })} />
      {register.categories.length > 0 && (
        <FilterPill
          label={t('Category')}
          all={t('All categories')}
          options={register.categories.map((value) => ({ value, label: value }))}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
      )}
      {(register.hasConditions || !!filters.condition) && (
        <FilterPill
          label={t('Condition')}
          all={t('Any condition')}
          options={optionsFrom(CONDITION_NAMES)}
          value={filters.condition}
          onChange={(condition) => onChange({ condition })}
        />
      )}
      {!!unitId && (
        <Button kind="quiet" label={t('Unit labels')} onPress={() => nav.navigate('Labels', { unit: unitId })} />
      )}
    </>
  );
}
