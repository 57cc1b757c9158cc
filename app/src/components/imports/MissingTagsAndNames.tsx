import { NO_NAME, NO_TAG, phrase, t, type ImportReport } from '@fmm/core';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import type { AnswerProps } from './ProposedAnswers';

const OFFERS = [
  {
    option: 'makeTags',
    field: 'tag',
    lack: NO_TAG,
    label: phrase('Make tags for rows that have none'),
    detail: phrase('You can print their labels afterwards'),
  },
  {
    option: 'makeNames',
    field: 'name',
    lack: NO_NAME,
    label: phrase('Make names for rows that have none'),
    detail: phrase('After their model, category, brand or tag'),
  },
] as const;

/** Offers to make what would otherwise leave rows out. */
export function MissingTagsAndNames({ report, options, onChange }: AnswerProps & { report: ImportReport }) {
  const offers = OFFERS.filter(
    ({ option, field, lack }) =>
      options[option] || !report.columns[field] || report.problems.some(({ code }) => code === lack.code),
  );
  if (offers.length === 0) return null;
  return (
    <Section title={t('Missing tags and names')} icon="pricetag" tone="amber">
      {offers.map(({ option, label, detail }) => (
        <CheckRow
          key={option}
          label={t(label)}
          detail={t(detail)}
          checked={!!options[option]}
          onChange={(make) => onChange({ ...options, [option]: make })}
        />
      ))}
    </Section>
  );
}
