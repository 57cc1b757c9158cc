import {
  dateIn,
  endOfDay,
  isMachineDisposed,
  machineOf,
  meterText,
  READING_ENTITIES,
  READING_OPS,
  readingsOf,
  t,
  userName,
  type Meter,
  type Reading,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useOrganisation, useRecords, useRoleMay } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { Button, IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { Badge, PendingBadge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CorrectReadingSheet } from './CorrectReadingSheet';
import { ReadingSheet } from './ReadingSheet';
import { ReplaceMeterSheet } from './ReplaceMeterSheet';

const SHOWN_AT_FIRST = 3;

/** A meter's log, newest first. */
export function Readings({ targetType, targetId }: Meter) {
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const { timeZone } = useOrganisation();
  const { perform } = useChanges();
  const { confirm } = useFeedback();
  const [adding, setAdding] = useState(false);
  const [replacing, setReplacing] = useState(false);
  const [correcting, setCorrecting] = useState<Reading>();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const entity = READING_ENTITIES[targetType];
  const meter = { targetType, targetId };
  const machine = machineOf(db, meter);
  const mayAdd = may(READING_OPS[targetType].create) && !!machine && !isMachineDisposed(db, machine);
  const readings = readingsOf(db, meter).reverse();

  // One that was dated by its day alone is kept at that day's end, which is no time to show.
  const whenRead = ({ readAt }: Reading) =>
    readAt === endOfDay(dateIn(readAt, timeZone), timeZone) ? format.date(readAt) : format.time(readAt);

  const undoReplacement = async ({ id }: Reading) => {
    const question = {
      title: t('Undo the replacement of the meter?'),
      message: t('Plans count on the old meter again. Its last reading stays, and can then be corrected.'),
      confirm: t('Undo replacement'),
      danger: true,
    };
    if (await confirm(question)) await perform(t('Replacement undone'), [READING_OPS[targetType].void, id, {}]);
  };

  const strikeOut = async ({ id, shown: value }: Reading) => {
    const question = {
      title: t('Void the reading of {meter}?', { meter: meterText(targetType, value) }),
      message: t(
        'The meter goes back to the latest reading that is left. Orders that it opened are withdrawn, unless someone has worked on them. If you know the right figure, correct the reading instead.',
      ),
      confirm: t('Void reading'),
      danger: true,
    };
    if (await confirm(question)) await perform(t('Reading voided'), [READING_OPS[targetType].void, id, {}]);
  };

  return (
    <Section
      title={targetType === 'vehicle' ? t('Odometer') : t('Hour meter')}
      icon="speedometer"
      tone="amber"
      action={mayAdd && { label: t('Add reading'), icon: 'add', onPress: () => setAdding(true) }}
    >
      {readings.length === 0 && <Text tone="secondary">{t('No readings yet. Plans that go by use need them.')}</Text>}
      {readings.slice(0, shown).map((reading) => (
        <Row key={reading.id}>
          <Stack grow gap="xs">
            <Row wrap gap="sm">
              <Text variant="strong">{meterText(targetType, reading.shown)}</Text>
              {reading.bound && (
                <Badge label={reading.bound === 'start' ? t('New meter') : t('Last on the old meter')} tone="violet" />
              )}
              {db.isPending(entity, reading.id) && <PendingBadge />}
            </Row>
            <Text variant="small" tone="secondary">
              {dotted(whenRead(reading), userName(db, reading.userId))}
            </Text>
          </Stack>
          {may(READING_OPS[targetType].correct) && !reading.bound && (
            <IconButton
              label={t('Correct {meter}', { meter: meterText(targetType, reading.shown) })}
              icon="create-outline"
              onPress={() => setCorrecting(reading)}
            />
          )}
          {may(READING_OPS[targetType].void) && reading.bound === 'start' && (
            <IconButton
              label={t('Undo replacement')}
              icon="arrow-undo-outline"
              onPress={() => undoReplacement(reading)}
            />
          )}
          {may(READING_OPS[targetType].void) && !reading.bound && (
            <IconButton
              label={t('Void {meter}', { meter: meterText(targetType, reading.shown) })}
              icon="close-circle-outline"
              onPress={() => strikeOut(reading)}
            />
          )}
        </Row>
      ))}
      {readings.length > shown && (
        <Button kind="quiet" label={t('Earlier readings')} onPress={() => setShown(shown + 30)} />
      )}
      {readings.length <= shown && <PastNotice gap={targetType === 'vehicle' ? 'odometer' : 'hours'} />}
      {mayAdd && may(READING_OPS[targetType].replace) && readings.length > 0 && (
        <Button kind="quiet" label={t('Replace the meter')} icon="swap-horizontal" onPress={() => setReplacing(true)} />
      )}
      {replacing && <ReplaceMeterSheet {...meter} onClose={() => setReplacing(false)} />}
      {adding && <ReadingSheet targetType={targetType} targetId={targetId} onClose={() => setAdding(false)} />}
      {correcting && (
        <CorrectReadingSheet meter={meter} reading={correcting} onClose={() => setCorrecting(undefined)} />
      )}
    </Section>
  );
}
