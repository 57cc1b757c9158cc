import { t, type ImportReport } from '@fmm/core';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Text } from '../ui/Text';
import { samplesUnder } from './ColumnPickers';
import type { AnswerProps } from './ProposedAnswers';

/** The columns that have no field of ours, each of which can be kept as one of the organisation's own. */
export function OwnColumns({ report, options, onChange }: AnswerProps & { report: ImportReport }) {
  if (report.ownFields.length === 0) return null;
  const answers = new Map(Object.entries(options.ownFields ?? {}));
  return (
    <Section title={t('Other columns')} icon="albums" tone="blue">
      <Text tone="secondary">{t('Those that are ticked are kept as your own fields.')}</Text>
      {report.ownFields.map(({ heading, kept, personal }) => (
        <CheckRow
          key={heading}
          label={heading}
          detail={dotted(personal && t('Looks like personal data'), samplesUnder(report, heading))}
          checked={answers.get(heading) ?? kept}
          onChange={(keep) => onChange({ ...options, ownFields: { ...options.ownFields, [heading]: keep } })}
        />
      ))}
    </Section>
  );
}
