import { t, type ImportReport } from '@fmm/core';
import { useState } from 'react';
import { dotted } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import type { AnswerProps } from './ProposedAnswers';

const ALL_THE_SAME: Record<string, boolean> = { '*': true };

/** Rows that may be known assets under other tags. The proposal waits to be accepted; after that a tick counts at once. */
export function Lookalikes({ report, options, onChange }: AnswerProps & { report: ImportReport }) {
  const [draft, setDraft] = useState(ALL_THE_SAME);
  const { lookalikes = [], questions } = report;
  if (lookalikes.length === 0) return null;
  const asked = questions.find(({ option }) => option === 'sameAssets');
  const ticks = options.sameAssets ?? draft;
  const answer = (sameAssets: typeof ticks) => onChange({ ...options, sameAssets });
  const tick = asked ? setDraft : answer;
  const isSame = (tag: string) => !!ticks[Object.hasOwn(ticks, tag) ? tag : '*'];
  return (
    <Section title={t('Known assets under new tags')} icon="pricetags" tone="amber">
      {asked && <Callout tone="amber">{asked.message}</Callout>}
      <Text tone="secondary">{t('A ticked row updates that asset. An unticked one is a new asset.')}</Text>
      {lookalikes.length > 1 && (
        <CheckRow
          label={t('All {count, number} are known assets', { count: lookalikes.length })}
          checked={lookalikes.every(({ tag }) => isSame(tag))}
          onChange={(all) => tick({ '*': all })}
        />
      )}
      <ShortList items={lookalikes}>
        {({ row, tag, name, asset, serial }) => (
          <CheckRow
            key={row}
            label={t('{listed} is {asset}', { listed: `${tag} ${name}`.trim(), asset })}
            detail={dotted(
              t('Row {row}', { row }),
              serial && t('Same serial number, {serial}. The asset takes the row’s tag.', { serial }),
            )}
            checked={isSame(tag)}
            onChange={(same) => tick({ ...ticks, [tag]: same })}
          />
        )}
      </ShortList>
      {asked && <Button kind="primary" label={t('Use these answers')} onPress={() => answer(ticks)} />}
    </Section>
  );
}
