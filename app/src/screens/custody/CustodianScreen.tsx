import {
  assetCount,
  assetLabel,
  custodianName,
  custodyOf,
  exportName,
  handoverTitle,
  holdingsDocument,
  seesEveryUnit,
  t,
  unitName,
  userName,
  type Custodian,
  type Intent,
} from '@fmm/core';
import { useState } from 'react';
import { View } from 'react-native';
import { CustodianSheet } from '../../components/custody/CustodianSheet';
import { partiesLabel } from '../../components/custody/handover-look';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { LineRow } from '../../components/transfers/LineRow';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { ShortList } from '../../components/ui/ShortList';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';

export const CustodianScreen = ({ route }: ScreenProps<'Custodian'>) => (
  <CustodianDetail key={route.params.id} id={route.params.id} />
);

export function CustodianDetail({ id }: { id: string }) {
  const custodian = useRecords().get('custodian', id);
  return custodian ? <Found custodian={custodian} /> : <NotFound entity="custodian" />;
}

function useRetirement({ id, retiredAt, accountErasedAt }: Custodian): Action | false {
  const { allows, perform } = useChanges();
  const { confirm } = useFeedback();
  const intent: Intent = [retiredAt ? 'custodian restore' : 'custodian retire', id, {}];
  if (!allows(intent)) return false;
  if (retiredAt) return { label: t('Restore custodian'), onPress: () => perform(t('Custodian restored'), intent) };
  const label = t('Retire custodian');
  const forGood = { title: label, message: t('Their name is removed for good.'), confirm: label, danger: true };
  return {
    label,
    onPress: async () => (!accountErasedAt || (await confirm(forGood))) && perform(t('Custodian retired'), intent),
  };
}

function Found({ custodian }: { custodian: Custodian }) {
  const { id, reference, userId, retiredAt, accountErasedAt } = custodian;
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const today = useToday();
  const { allows } = useChanges();
  const { print, exportPdf } = useDocuments();
  const retirement = useRetirement(custodian);
  const [editing, setEditing] = useState(false);
  const { assets, cents, headOf, handovers } = custodyOf(db, id);
  const name = custodianName(db, id);
  const holds = assets.length > 0;
  const list = () => holdingsDocument(db, custodian, today, db.actor);

  return (
    <DetailFrame
      icon="person"
      title={name}
      subtitle={reference ?? undefined}
      badges={[retiredAt && { label: t('Retired'), tone: 'grey' }]}
      pending={db.isPending('custodian', id)}
      tools={[
        allows(['custodian update', id, {}]) && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => setEditing(true),
        },
        holds && {
          label: t('Export PDF'),
          icon: 'download-outline',
          onPress: () => exportPdf(exportName('custody', name, today), list),
        },
      ]}
      actions={[
        ((holds && may('handover create')) || (headOf.length > 0 && may('unit appoint'))) && {
          label: t('Hand over everything'),
          icon: 'id-card-outline',
          kind: 'primary',
          onPress: () => nav.push('HandoverForm', { from: id }),
        },
        holds && { label: t('Print list'), icon: 'print-outline', onPress: () => print(list) },
        retirement,
      ]}
    >
      {accountErasedAt && !retiredAt && (
        <Callout tone="amber">
          {t('Their account has been deleted. Hand over what they hold and retire them, and their name goes too.')}
        </Callout>
      )}
      <Columns
        first={
          <Section
            title={assetCount(assets.length)}
            icon="cube"
            action={holds && { label: t('Show in the register'), onPress: () => nav.push('Assets', { custodian: id }) }}
          >
            {!seesEveryUnit(db.actor.role) && <Text tone="secondary">{t('Only those in your units are shown.')}</Text>}
            {!holds && !!retiredAt && <Text tone="secondary">{t('They no longer answer for any asset.')}</Text>}
            {!holds && !retiredAt && may('handover create') && (
              <Text tone="secondary">
                {t('To give them some, select assets in the register and choose Hand over.')}
              </Text>
            )}
            <InfoRow icon="cash-outline" label={t('Value')} value={format.money(cents || null)} />
            <View>
              <ShortList items={assets}>
                {(asset) => (
                  <LineRow
                    key={asset.id}
                    label={assetLabel(asset)}
                    detail={dotted(unitName(db, asset.unitId), asset.location, !asset.custodianId && t('As head'))}
                    onPress={() => nav.push('Asset', { id: asset.id })}
                  />
                )}
              </ShortList>
            </View>
          </Section>
        }
        second={
          <>
            {(headOf.length > 0 || userId || retiredAt) && (
              <Section title={t('Details')} icon="information">
                {headOf.map((unit) => (
                  <InfoRow
                    key={unit.id}
                    icon="business-outline"
                    label={t('Head of')}
                    value={unit.name}
                    onPress={() => nav.push('Unit', { id: unit.id })}
                  />
                ))}
                <InfoRow icon="log-in-outline" label={t('Account')} value={userId && userName(db, userId)} />
                <InfoRow icon="archive-outline" label={t('Retired')} value={format.date(retiredAt)} />
              </Section>
            )}
            {handovers.length > 0 && (
              <Section title={t('Handovers')} icon="documents" tone="green">
                <View>
                  <ShortList items={handovers}>
                    {(handover) => (
                      <LineRow
                        key={handover.id}
                        label={handoverTitle(handover)}
                        detail={dotted(
                          partiesLabel(handover),
                          assetCount(handover.lines.length),
                          format.date(handover.createdAt),
                        )}
                        onPress={() => nav.push('Handover', { id: handover.id })}
                      />
                    )}
                  </ShortList>
                </View>
              </Section>
            )}
          </>
        }
      />
      {editing && <CustodianSheet custodianId={id} onClose={() => setEditing(false)} />}
    </DetailFrame>
  );
}
