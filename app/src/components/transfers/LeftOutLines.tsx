import { reasonOf, t, type LeftOutLine } from '@fmm/core';
import { View } from 'react-native';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { LineRow, LINES_AT_FIRST } from './LineRow';

/** The assets that were meant for a paper and could not go on it. */
export function LeftOutLines({ title, lines }: { title: string; lines: readonly LeftOutLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Section title={title} icon="alert" tone="red">
      <View>
        <ShortList items={lines} first={LINES_AT_FIRST}>
          {(line) => <LineRow key={line.assetId} label={line.label ?? t('Unknown asset')} problem={reasonOf(line)} />}
        </ShortList>
      </View>
    </Section>
  );
}
