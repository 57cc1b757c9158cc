import { phrase, t, type ImportReport } from '@fmm/core';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import type { AnswerProps } from './ProposedAnswers';

const LISTS = [
  { list: 'conflicts', tone: 'amber', title: phrase('Changed both here and in the file') },
  { list: 'outdated', tone: 'blue', title: phrase('Changed here since the last import') },
] as const;

/** The values on which people and the file differ. People's stay, unless they are ticked. */
export function LaterWork({ report, options, onChange }: AnswerProps & { report: ImportReport }) {
  const { overwrite = {} } = options;
  return LISTS.map(({ list, tone, title }) => {
    const { count, listed } = report[list];
    if (count === 0) return null;
    const ofOtherList = Object.entries(overwrite).filter(([ticked]) => !listed.some(({ key }) => key === ticked));
    return (
      <Section key={list} title={t(title)} icon="git-compare" tone={tone}>
        <Text tone="secondary">{t('What was done here stays. Tick a line to take the file’s value instead.')}</Text>
        {count > 1 && (
          <CheckRow
            label={t('Take all {count, number} from the file', { count })}
            checked={!!overwrite[list] && listed.every(({ key }) => overwrite[key] !== false)}
            onChange={(all) => onChange({ ...options, overwrite: { ...Object.fromEntries(ofOtherList), [list]: all } })}
          />
        )}
        <ShortList items={listed} first={list === 'conflicts' ? 10 : 3}>
          {({ key, label, field, inApp, inFile }, at) => (
            <CheckRow
              key={at}
              label={dotted(label, field)}
              detail={dotted(t('Here: {value}', { value: inApp || t('none') }), t('File: {value}', { value: inFile }))}
              checked={overwrite[key] ?? overwrite[list] ?? false}
              onChange={(taken) => onChange({ ...options, overwrite: { ...overwrite, [key]: taken } })}
            />
          )}
        </ShortList>
      </Section>
    );
  });
}
