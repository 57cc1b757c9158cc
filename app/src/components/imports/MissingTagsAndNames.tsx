import { listsTasksOnly, NO_NAME, NO_TAG, phrase, t, type ImportKind, type ImportReport } from '@fmm/core';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import type { AnswerProps } from './ProposedAnswers';

const OFFERS = [
  {
    option: 'makeTags',
    field: 'tag',
    codes: [NO_TAG.code, 'row.nameRepeated'],
    label: phrase('Make tags for rows that have none'),
    detail: phrase('You can print their labels afterwards'),
  },
  {
    option: 'makeNames',
    field: 'name',
    codes: [NO_NAME.code],
    label: phrase('Make names for rows that have none'),
    detail: phrase('After their model, category, brand or tag'),
  },
] as const;

type Props = AnswerProps & { kind: ImportKind; report: ImportReport };

/** Offers to make what would otherwise leave rows out. Equipment needs a tag only to be told from a namesake. */
export function MissingTagsAndNames({ kind, report, options, onChange }: Props) {
  const offers = OFFERS.filter(
    ({ option, field, codes }) =>
      options[option] ||
      (!report.columns[field] && (kind === 'assets' || (field === 'name' && !report.columns.tag))) ||
      report.problems.some(({ code }) => codes.includes(code)),
  );
  if (offers.length === 0) return null;
  const isOutline = listsTasksOnly(report.columns);
  return (
    <Section title={t('Missing tags and names')} icon="pricetag" tone="amber">
      {offers.map(({ option, label, detail }) => (
        <CheckRow
          key={option}
          label={t(label)}
          detail={option === 'makeNames' && isOutline ? t('After the heading above each task') : t(detail)}
          checked={!!options[option]}
          onChange={(make) => onChange({ ...options, [option]: make })}
        />
      ))}
    </Section>
  );
}
