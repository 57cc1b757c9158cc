import { assetCount, reasonOf, reversedIds, sumOf, t, userName, writeOffTitle, type WriteOff } from '@fmm/core';
import { useState } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PaperSection } from '../../components/papers/PaperSection';
import { AssetLines } from '../../components/transfers/AssetLines';
import { LeftOutLines } from '../../components/transfers/LeftOutLines';
import { Badge } from '../../components/ui/Badge';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { Timeline, type TimelineEntry } from '../../components/ui/Timeline';
import { ReverseSheet } from '../../components/write-offs/ReverseSheet';
import { reversedBadge, writeOffBadges } from '../../components/write-offs/write-off-look';
import { usePaper } from '../../hooks/papers/usePaper';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const WriteOffScreen = ({ route }: ScreenProps<'WriteOff'>) => <WriteOffDetail id={route.params.id} />;

export function WriteOffDetail({ id }: { id: string }) {
  const writeOff = useRecords().get('writeOff', id);
  return writeOff ? <Found key={id} writeOff={writeOff} /> : <NotFound entity="writeOff" />;
}

function Steps({ writeOff: { lines, reversals, createdBy, createdAt } }: { writeOff: WriteOff }) {
  const db = useRecords();
  const format = useFormat();
  const made: TimelineEntry = {
    key: 'made',
    icon: 'archive',
    tone: 'grey',
    title: t('{count, plural, one {# asset} other {# assets}} written off', { count: lines.length }),
    byline: dotted(userName(db, createdBy), format.time(createdAt)),
  };
  const reversed = reversals.map(({ assetIds, reason, userId, at }, step): TimelineEntry => ({
    key: String(step),
    icon: 'arrow-undo',
    tone: reversedBadge().tone,
    title: t('{count, plural, one {# asset} other {# assets}} put back', { count: assetIds.length }),
    detail: reason,
    byline: dotted(userName(db, userId), format.time(at)),
  }));
  return (
    <Section title={t('History')} icon="time" tone="green">
      <Timeline entries={[made, ...reversed].reverse()} empty="" />
    </Section>
  );
}

function Found({ writeOff }: { writeOff: WriteOff }) {
  const { id, lines } = writeOff;
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const { print, exportPdf } = useDocuments();
  const [reversing, setReversing] = useState(false);
  const reversed = reversedIds(writeOff.reversals);
  const paper = usePaper('writeOff', writeOff).printable;
  return (
    <DetailFrame
      icon="archive"
      title={writeOffTitle(writeOff)}
      subtitle={dotted(format.date(writeOff.date), assetCount(lines.length))}
      badges={writeOffBadges(writeOff)}
      pending={db.isPending('writeOff', id)}
      tools={[
        {
          label: t('Export PDF'),
          icon: 'download-outline',
          onPress: () => exportPdf(`write-off-${writeOff.number ?? 'pending'}`, paper),
        },
      ]}
      actions={[
        { label: t('Print write-off'), icon: 'print-outline', onPress: () => print(paper) },
        may('writeOff reverse') &&
          reversed.size < lines.length && {
            label: t('Reverse'),
            icon: 'arrow-undo-outline',
            onPress: () => setReversing(true),
          },
      ]}
    >
      <Columns
        first={
          <>
            <Section title={t('Details')} icon="information">
              <InfoRow icon="chatbox-outline" label={t('Reason')} value={reasonOf(writeOff)} />
              <InfoRow icon="document-text-outline" label={t('Reference')} value={writeOff.reference} />
              <InfoRow
                icon="cash-outline"
                label={t('Value')}
                value={format.money(sumOf(lines, ({ valueCents }) => valueCents) || null)}
              />
            </Section>
            <PaperSection kind="writeOff" source={writeOff} />
            <Steps writeOff={writeOff} />
          </>
        }
        second={
          <>
            <LeftOutLines title={t('Not written off')} lines={writeOff.leftOut} />
            <AssetLines
              lines={lines}
              about={(line) => ({
                detail: dotted(line.unitName, format.money(line.valueCents)),
                trailing: reversed.has(line.assetId) && <Badge {...reversedBadge()} />,
              })}
            />
          </>
        }
      />
      {reversing && <ReverseSheet writeOff={writeOff} onClose={() => setReversing(false)} />}
    </DetailFrame>
  );
}
