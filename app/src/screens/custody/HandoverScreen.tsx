import { handoverTitle, partyLabel, t, totalValueCents, unitName, userName, type Handover } from '@fmm/core';
import { partiesLabel } from '../../components/custody/handover-look';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PaperSection } from '../../components/papers/PaperSection';
import { AssetLines } from '../../components/transfers/AssetLines';
import { LeftOutLines } from '../../components/transfers/LeftOutLines';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { usePaper } from '../../hooks/papers/usePaper';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const HandoverScreen = ({ route }: ScreenProps<'Handover'>) => (
  <HandoverDetail key={route.params.id} id={route.params.id} />
);

export function HandoverDetail({ id }: { id: string }) {
  const handover = useRecords().get('handover', id);
  return handover ? <Found handover={handover} /> : <NotFound entity="handover" />;
}

function Found({ handover }: { handover: Handover }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { print, exportPdf } = useDocuments();
  const { printable } = usePaper('handover', handover);
  const { id, number, custodianId, receiver, fromCustodianId, giver, headOfUnitIds, lines, leftOut } = handover;

  return (
    <DetailFrame
      icon="id-card"
      title={handoverTitle(handover)}
      subtitle={partiesLabel(handover)}
      pending={db.isPending('handover', id)}
      tools={[
        {
          label: t('Export PDF'),
          icon: 'download-outline',
          onPress: () => exportPdf(`handover-${number ?? 'pending'}`, printable),
        },
      ]}
      actions={[{ label: t('Print handover'), icon: 'print-outline', onPress: () => print(printable) }]}
    >
      <Columns
        first={
          <>
            <PaperSection kind="handover" source={handover} />
            <Section title={t('Details')} icon="information">
              <InfoRow
                icon="person-outline"
                label={t('Custodian')}
                value={partyLabel(receiver)}
                onPress={() => nav.push('Custodian', { id: custodianId })}
              />
              {giver && fromCustodianId && (
                <InfoRow
                  icon="person-remove-outline"
                  label={t('Previous custodian')}
                  value={partyLabel(giver)}
                  onPress={() => nav.push('Custodian', { id: fromCustodianId })}
                />
              )}
              <InfoRow
                icon="business-outline"
                label={t('Head of')}
                value={headOfUnitIds.map((unitId) => unitName(db, unitId)).join(', ')}
              />
              <InfoRow
                icon="cash-outline"
                label={t('Value handed over')}
                value={format.money(totalValueCents(lines) || null)}
              />
              <InfoRow icon="chatbox-outline" label={t('Note')} value={handover.note} />
              <InfoRow
                icon="time-outline"
                label={t('Done by')}
                value={dotted(userName(db, handover.createdBy), format.time(handover.createdAt))}
              />
            </Section>
          </>
        }
        second={
          <>
            <LeftOutLines title={t('Not handed over')} lines={leftOut} />
            <AssetLines
              lines={lines}
              about={(line) => ({
                detail: dotted(unitName(db, line.unitId), line.location, format.money(line.valueCents)),
              })}
            />
          </>
        }
      />
    </DetailFrame>
  );
}
