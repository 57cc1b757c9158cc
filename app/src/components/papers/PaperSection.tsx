import {
  partiesOf,
  eventsSince,
  kindOfPaper,
  letterheadOf,
  t,
  userName,
  type PaperKind,
  type Records,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { usePaper } from '../../hooks/papers/usePaper';
import { useFormat } from '../../hooks/useFormat';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { SignatureView } from '../signatures/SignatureView';
import { LineRow } from '../transfers/LineRow';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PaperScans } from './PaperScans';
import { SignSheet, type LineToSign } from './SignSheet';

const EVENTS_AT_FIRST = 3;

/** The signatures and scans of a record's paper, and what has happened since. */
export function PaperSection<Kind extends PaperKind>({ kind, source }: { kind: Kind; source: Records[Kind] }) {
  const db = useRecords();
  const format = useFormat();
  const { signed, maySign } = usePaper(kind, source);
  const [signing, setSigning] = useState<LineToSign>();
  const organisation = useOrganisation();
  const captions = useMemo(
    () => signed?.document.parties ?? partiesOf(kindOfPaper(kind).document(db, source, organisation, null)),
    [signed, db, kind, source, organisation],
  );
  if (!signed && !maySign) return null;

  const signatures = signed?.signatures ?? [];
  const unsigned = captions
    .map((caption, party) => ({ caption, party }))
    .filter(({ party }) => !signatures.some((each) => each.party === party));
  const later = signed ? eventsSince(db, signed) : [];
  return (
    <Section title={signed ? t('Signed paper') : t('Signatures (optional)')} icon="create" tone={signed && 'green'}>
      {signed && (
        <Text variant="small" tone="secondary">
          {t('It prints as it stood on {date}, whatever changes later.', { date: format.date(signed.fixedAt) })}
        </Text>
      )}
      {signatures.map((signature, at) => (
        <SignatureView
          key={at}
          signature={signature}
          caption={dotted(
            captions[signature.party],
            format.time(signature.at),
            t('Taken by {who}', { who: userName(db, signature.userId) }),
          )}
        />
      ))}
      {maySign &&
        unsigned.map((line) => (
          <LineRow
            key={line.party}
            label={line.caption}
            trailing={<Button label={t('Sign')} icon="create-outline" onPress={() => setSigning(line)} />}
          />
        ))}
      <PaperScans kind={kind} id={source.id} mayAdd={maySign} />
      {later.length > 0 && (
        <Stack gap="xs">
          <Text variant="label">{t('Since then (not part of the signed paper)')}</Text>
          <ShortList items={later} first={EVENTS_AT_FIRST}>
            {({ at, what, detail }, step) => (
              <Text key={step} variant="small" tone="secondary">
                {dotted(format.time(at), what, detail)}
              </Text>
            )}
          </ShortList>
        </Stack>
      )}
      {signing && (
        <SignSheet
          kind={kind}
          id={source.id}
          line={signing}
          signer={kindOfPaper(kind).signers(db, source, db.actor.id)[signing.party]}
          wording={signed ? signed.document.wording : letterheadOf(db, kind)?.text}
          onClose={() => setSigning(undefined)}
        />
      )}
    </Section>
  );
}
