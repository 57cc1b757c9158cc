import { machineKinds, t, templatesByTitle, type PlanFilter } from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { FilterPill } from '../ui/OptionSheet';

/** Pills for a `PillBar`. One that has nothing to choose between is left out. */
export function PlanFilters({ filter, onChange }: { filter: PlanFilter; onChange: (part: PlanFilter) => void }) {
  const db = useRecords();
  const kinds = useMemo(() => machineKinds(db), [db]);
  const templates = templatesByTitle(db).map(({ id, title }) => ({ value: id, label: title }));
  const contract = db.get('contract', filter.contract);
  return (
    <>
      {contract && (
        <FilterPill
          label={t('Contract')}
          all={t('With or without a contract')}
          options={[{ value: contract.id, label: contract.supplierName }]}
          value={contract.id}
          onChange={(next) => onChange({ contract: next })}
        />
      )}
      {(templates.length > 0 || !!filter.template) && (
        <FilterPill
          label={t('Template')}
          all={t('All templates')}
          options={templates}
          value={filter.template}
          onChange={(template) => onChange({ template })}
        />
      )}
      {(kinds.length > 1 || !!filter.kind) && (
        <FilterPill
          label={t('Kind of machine')}
          all={t('All kinds of machine')}
          options={kinds}
          value={filter.kind}
          onChange={(kind) => onChange({ kind })}
        />
      )}
    </>
  );
}
