import { ASSET_STATE_NAMES, ASSET_STATUS_NAMES, REGISTER_ORDERS } from '@fmm/core';
import type { Register, RegisterFilters } from '../../hooks/assets/useRegister';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { optionsFrom } from '../../utils/lists';
import { FilterPill } from '../ui/OptionSheet';
import { PillBar, Pills } from '../ui/Pills';

const ORDERS = Object.entries(REGISTER_ORDERS).map(([value, { label }]) => ({ value, label }));

interface RegisterFilterBarProps {
  register: Register;
  filters: RegisterFilters;
  onChange: (changes: RegisterFilters) => void;
}

export function RegisterFilterBar({ register, filters, onChange }: RegisterFilterBarProps) {
  const units = useUnitOptions('own');
  const states = optionsFrom(ASSET_STATE_NAMES)
    .map((option) => ({ ...option, count: register.counts[option.value] }))
    .filter(({ value, count }) => value in ASSET_STATUS_NAMES || count > 0 || value === filters.status);
  return (
    <>
      <PillBar>
        <FilterPill
          label="Unit"
          all="All units"
          options={units}
          value={filters.unit}
          onChange={(unit) => onChange({ unit })}
        />
        <FilterPill
          label="Category"
          all="All categories"
          options={register.categories.map((value) => ({ value, label: value }))}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
        <FilterPill label="Sort" options={ORDERS} value={register.order} onChange={(sort) => onChange({ sort })} />
      </PillBar>
      <PillBar>
        <Pills
          options={[{ value: '', label: 'All', count: register.total }, ...states]}
          value={filters.status ?? ''}
          onChange={(status) => onChange({ status: status || undefined })}
        />
      </PillBar>
    </>
  );
}
