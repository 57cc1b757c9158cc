import { assetCount, assetLabel, type TransferLine } from '@fmm/core';
import { View } from 'react-native';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { LineRow, LINES_AT_FIRST, type LineRowProps } from './LineRow';

interface AssetLinesProps<Line> {
  lines: readonly Line[];
  about: (line: Line) => Pick<LineRowProps, 'detail' | 'problem' | 'trailing'>;
}

/** The assets on a paper or a request. Each leads to its page, if this person may see that. */
export function AssetLines<Line extends TransferLine>({ lines, about }: AssetLinesProps<Line>) {
  const nav = useNav();
  const db = useRecords();
  return (
    <Section title={assetCount(lines.length)} icon="cube" tone="violet">
      <View>
        <ShortList items={lines} first={LINES_AT_FIRST}>
          {(line) => (
            <LineRow
              key={line.assetId}
              label={assetLabel(line)}
              {...about(line)}
              onPress={db.get('asset', line.assetId) && (() => nav.push('Asset', { id: line.assetId }))}
            />
          )}
        </ShortList>
      </View>
    </Section>
  );
}
