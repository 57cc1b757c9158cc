import { ASSET_STATE_NAMES, CONDITION_NAMES, REGISTER_ORDERS, t, unitName, type RegisterFilters } from '@fmm/core';
import type { Register } from '../../hooks/assets/useRegister';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { CustodianFilter } from '../custody/custodian-pills';
import { UnitFilter } from '../organisation/UnitFilter';
import { RoomFilter } from '../rooms/RoomFilter';
import { FilterPill } from '../ui/OptionSheet';
import { Pill, PillBar, Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

const orders = () => Object.entries(REGISTER_ORDERS).map(([value, { label }]) => ({ value, label: t(label) }));

interface RegisterFilterBarProps {
  register: Register;
  filters: RegisterFilters;
  onChange: (changes: RegisterFilters) => void;
}

export function RegisterFilterBar({ register, filters, onChange }: RegisterFilterBarProps) {
  const states = optionsFrom(ASSET_STATE_NAMES)
    .map((option) => ({ ...option, count: register.counts[option.value] }))
    .filter(({ value, count }) => count > 0 || value === filters.status);
  const db = useRecords();
  const { boundFor, lentBy } = filters;
  const { tablet } = useWidthClass();
  const statePills = (
    <Pills
      options={[{ value: '', label: t('All'), count: register.total }, ...states]}
      value={filters.status ?? ''}
      onChange={(status) => onChange({ status: status || undefined })}
    />
  );
  const choices = (
    <>
      <UnitFilter value={filters.unit} onChange={(unit) => onChange({ unit })} />
      <RoomFilter unitId={filters.unit} value={filters.room} onChange={(room) => onChange({ room })} />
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
      <FilterPill label={t('Sort')} options={orders()} value={register.order} onChange={(sort) => onChange({ sort })} />
    </>
  );
  // A mouse can't drag a bar sideways.
  return tablet ? (
    <Row wrap gap="sm">
      {choices}
      {statePills}
    </Row>
  ) : (
    <>
      <PillBar>{choices}</PillBar>
      <PillBar>{statePills}</PillBar>
    </>
  );
}
