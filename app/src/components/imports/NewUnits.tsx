import { t } from '@fmm/core';
import { useRoleMay } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Text } from '../ui/Text';

const MOST_NAMED = 30;

interface NewUnitsProps {
  names: readonly string[];
  create: boolean | undefined;
  onChange: (create: boolean) => void;
}

export function NewUnits({ names, create, onChange }: NewUnitsProps) {
  const may = useRoleMay();
  const more = names.length - MOST_NAMED;
  return (
    <Section title={t("Units that you don't have yet")} icon="business" tone="amber">
      <Text>
        {names.slice(0, MOST_NAMED).join(' · ')}
        {more > 0 && ` ${t('and {count, number} more', { count: more })}`}
      </Text>
      {may('unit create') ? (
        <>
          <CheckRow
            radio
            label={t('Create {count, plural, one {# unit} other {# units}}', { count: names.length })}
            checked={create === true}
            onChange={() => onChange(true)}
          />
          <CheckRow
            radio
            label={t('Leave their rows out')}
            checked={create === false}
            onChange={() => onChange(false)}
          />
        </>
      ) : (
        <Text tone="secondary">
          {t('Only an administrator can add units, so their rows are left out. Import the file again once they exist.')}
        </Text>
      )}
    </Section>
  );
}
