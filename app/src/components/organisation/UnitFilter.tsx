import { t } from '@fmm/core';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import type { Option } from '../../types/look';
import { FilterPill } from '../ui/OptionSheet';

interface UnitFilterProps {
  value: string | undefined;
  onChange: (unitId: string | undefined) => void;
  /** Offered in place of the units that this person works in. */
  options?: readonly Option[];
}

export function UnitFilter({ value, onChange, options }: UnitFilterProps) {
  const own = useUnitOptions('own');
  return (
    <FilterPill label={t('Unit')} all={t('All units')} options={options ?? own} value={value} onChange={onChange} />
  );
}
