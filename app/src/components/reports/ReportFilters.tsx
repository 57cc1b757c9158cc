import { coded, everyUser, t, unitList, type PeriodPreset, type ReportFilter, type ReportType } from '@fmm/core';
import type { ReactNode } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { UnitFilter } from '../organisation/UnitFilter';
import { DateInput } from '../ui/DateInput';
import { Dense } from '../ui/dense';
import { Grid } from '../ui/Grid';
import { FilterPill } from '../ui/OptionSheet';
import { Pill, PillBar } from '../ui/Pills';

interface ReportFiltersProps {
  type: Pick<ReportType, 'oneDay' | 'byPerson'>;
  presets: readonly PeriodPreset[];
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
  /** Further pills, which go before those for the period. */
  children?: ReactNode;
}

export function ReportFilters({ type: { oneDay, byPerson }, presets, filter, onChange, children }: ReportFiltersProps) {
  const db = useRecords();
  const { tablet, rail } = useWidthClass();
  const change = (part: Partial<ReportFilter>) => onChange({ ...filter, ...part });
  // Archived units and former members are offered too, since reports look back.
  const units = unitList(db).map(({ id, name }) => ({ value: id, label: name }));
  const people = everyUser(db)
    .filter((user) => user.joinedAt !== null)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const chosen = presets.find(({ from, to }) => from === filter.from && to === filter.to);
  return (
    <Dense value={rail}>
      <PillBar wraps={tablet}>
        <UnitFilter options={units} value={filter.unitId} onChange={(unitId) => change({ unitId })} />
        {byPerson && (
          <FilterPill
            label={t('Person')}
            all={t('Everyone')}
            options={people}
            value={filter.userId}
            onChange={(userId) => change({ userId })}
          />
        )}
        {children}
        {presets.map(({ label, from, to }) => (
          <Pill key={label} label={label} selected={label === chosen?.label} onPress={() => change({ from, to })} />
        ))}
      </PillBar>
      <Grid columns={tablet ? 4 : 2}>
        {!oneDay && (
          <DateInput
            label={t(coded('period.from', 'From'))}
            value={filter.from}
            onChange={(from) => from && change({ from })}
          />
        )}
        <DateInput
          label={oneDay ? t('At the end of') : t(coded('period.to', 'To'))}
          value={filter.to}
          onChange={(to) => to && change({ to })}
        />
      </Grid>
    </Dense>
  );
}
