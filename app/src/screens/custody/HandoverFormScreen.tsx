import {
  assetCount,
  assetLabel,
  commands,
  custodianName,
  handoverDraft,
  signatureField,
  letterheadOf,
  t,
  unitName,
  type Asset,
  type Payload,
  type Signature,
} from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { CustodianField } from '../../components/custody/CustodianField';
import { CheckField, TextField, useFormField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { PageFrame } from '../../components/frames/PageFrame';
import { SignatureField } from '../../components/signatures/SignatureField';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { CheckRow } from '../../components/ui/CheckRow';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { ShortList } from '../../components/ui/ShortList';
import { useSigning } from '../../hooks/papers/useSigning';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { handedOff } from '../../utils/hand-off';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';

interface Values {
  custodianId: string | null;
  /** The assets that were unticked. */
  keptIds: string[];
  passesHeadship: boolean;
  retire: boolean;
  note: string | null;
  signature: Signature | null;
}

const BLANK: Values = {
  custodianId: null,
  keptIds: [],
  passesHeadship: true,
  retire: false,
  note: null,
  signature: null,
};
const RECEIVER = 0;

const schema = () => commands['handover create'].payload.shape({ signature: signatureField.nullable() });

function AssetTicks({ assets }: { assets: readonly Asset[] }) {
  const db = useRecords();
  const { value: keptIds, onChange } = useFormField<string[]>('keptIds');
  const kept = new Set(keptIds);
  const allTicked = kept.size === 0;
  return (
    <Section
      title={assetCount(assets.length - kept.size)}
      icon="cube"
      tone="violet"
      action={
        assets.length > 1 && {
          label: allTicked ? t('Untick all') : t('Tick all'),
          onPress: () => onChange(allTicked ? assets.map(({ id }) => id) : []),
        }
      }
    >
      <View>
        <ShortList items={assets}>
          {(asset) => (
            <CheckRow
              key={asset.id}
              label={assetLabel(asset)}
              detail={dotted(unitName(db, asset.unitId), asset.location)}
              checked={!kept.has(asset.id)}
              onChange={(ticked) => onChange(ticked ? keptIds.filter((id) => id !== asset.id) : [...keptIds, asset.id])}
            />
          )}
        </ShortList>
      </View>
    </Section>
  );
}

/** Mount it afresh for each receiver, so that one person's signature never ends up on another's paper. */
function Signing({ receiverId }: { receiverId: string }) {
  const db = useRecords();
  const { setFieldValue } = useFormikContext();
  useEffect(() => void setFieldValue('signature', null), [setFieldValue]);
  const wording = letterheadOf(db, 'handover')?.text;
  return (
    <Section title={t('Signature (optional)')} icon="pencil" tone="green">
      {!!wording && <Callout>{wording}</Callout>}
      <SignatureField name="signature" signer={custodianName(db, receiverId)} />
    </Section>
  );
}

export function HandoverFormScreen({ route }: ScreenProps<'HandoverForm'>) {
  const { selection, from, unit } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const { signing } = useSigning('handover');
  const { desktop } = useWidthClass();
  const [id] = useState(newId);
  const [checked] = useState(schema);
  // Taken once, so that nobody signs for an asset that synced in while they were reading.
  const [{ assets, unfit, headOf, mayRetire }] = useState(() =>
    handoverDraft(db, db.actor, handedOff(selection), { from, unit }),
  );
  const giver = from && custodianName(db, from);

  if (assets.length === 0 && headOf.length === 0) {
    return (
      <PageFrame title={t('New handover')}>
        <EmptyState
          icon="id-card-outline"
          title={t('Nothing to hand over')}
          message={t('A handover starts from an asset, a selection, a room or a custodian.')}
          action={{ label: t('Go to assets'), onPress: () => nav.popTo('Assets') }}
        />
      </PageFrame>
    );
  }

  const leavesNothing = ({ keptIds, passesHeadship }: Values) => mayRetire && keptIds.length === 0 && passesHeadship;
  const payloadOf = (values: Values) => {
    const kept = new Set(values.keptIds);
    const handed = assets.filter((asset) => !kept.has(asset.id));
    return {
      custodianId: values.custodianId,
      assetIds: handed.map((asset) => asset.id),
      fromCustodianId: from,
      unitIds: [...new Set(handed.map(({ unitId }) => unitId))],
      headOfUnitIds: values.passesHeadship ? headOf.map((each) => each.id) : [],
      retire: values.retire && leavesNothing(values),
      note: values.note,
    } as Payload<'handover create'>;
  };
  const handOver = async (values: Values) =>
    save(
      ['handover create', id, payloadOf(values)],
      ...(values.signature ? [await signing(id, RECEIVER, values.signature)] : []),
    );

  return (
    <FormFrame
      title={t('New handover')}
      subtitle={
        giver
          ? t('{assets} from {name}', { assets: assetCount(assets.length), name: giver })
          : assetCount(assets.length)
      }
      width={desktop ? 'page' : 'form'}
      saveLabel={t('Hand over')}
      initial={BLANK}
      schema={checked}
      toPayload={(values) => ({ ...payloadOf(values), signature: values.signature })}
      onSave={handOver}
      onSaved={() => nav.replace('Handover', { id })}
    >
      {(values) => (
        <Columns
          first={
            <>
              <Section title={t('Who takes over')} icon="person" tone="amber">
                <CustodianField name="custodianId" label={t('Custodian')} except={from} />
                {headOf.length > 0 && (
                  <CheckField
                    name="passesHeadship"
                    label={t('Also becomes the head of {units}', { units: headOf.map(({ name }) => name).join(', ') })}
                  />
                )}
                {giver && leavesNothing(values) && (
                  <CheckField name="retire" label={t('Retire {name} as a custodian', { name: giver })} />
                )}
                <TextField name="note" label={t('Note (optional)')} />
              </Section>
              {values.custodianId && <Signing key={values.custodianId} receiverId={values.custodianId} />}
            </>
          }
          second={
            <>
              {unfit > 0 && (
                <Callout tone="amber">
                  {t(
                    '{count, plural, one {# asset is} other {# assets are}} left out: disposed of, or held by another unit.',
                    { count: unfit },
                  )}
                </Callout>
              )}
              {assets.length > 0 && <AssetTicks assets={assets} />}
            </>
          }
        />
      )}
    </FormFrame>
  );
}
