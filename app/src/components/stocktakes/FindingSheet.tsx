import {
  CONDITION_NAMES,
  correctionObstacle,
  couldBeTag,
  findingLabel,
  findingNote,
  isInAnotherRoom,
  t,
  unitName,
  userName,
  type Condition,
  type Finding,
  type Intent,
  type Stocktake,
} from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted, optionsFrom } from '../../utils/lists';
import { NextCustodianPill } from '../custody/custodian-pills';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { InfoRow } from '../ui/InfoRow';
import { Labelled } from '../ui/Input';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { outcomeName } from './finding-row';

interface FindingSheetProps {
  count: Stocktake;
  finding: Finding;
  onClose: () => void;
}

export function FindingSheet({ count, finding, onClose }: FindingSheetProps) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { allows, perform } = useChanges();
  const may = useRoleMay();
  const [custodianId, setCustodianId] = useState<string>();
  const { id, status, unitId } = count;
  const { outcome, code, seenAt, seenBy, listedUnitId, movementId } = finding;
  const asset = db.get('asset', finding.assetId);
  const awaitsCorrection = outcome === 'misplaced' && !movementId;
  const obstacle = awaitsCorrection && asset && correctionObstacle(db, count, finding);

  const change = (action: Omit<Action, 'onPress'>, done: string, intent: Intent): Action | false =>
    allows(intent) && { ...action, onPress: async () => (await perform(done, intent)) && onClose() };
  const openAsset = (assetId: string) => {
    onClose();
    nav.navigate('Asset', { id: assetId });
  };
  const newTag = outcome === 'unknown' && status === 'open' && may('asset create') && code && couldBeTag(code) && code;
  const register = (tag: string) => {
    onClose();
    nav.navigate('AssetForm', { tag, unit: unitId, room: finding.location ?? undefined, then: 'back' });
  };
  const notesCondition = status === 'open' && !!asset && !!code && may('stocktake scan');
  const noteCondition = (condition: Condition) =>
    void perform(t('Condition noted'), [
      'stocktake scan',
      id,
      { codes: [code ?? ''], location: finding.location, condition, unitId },
    ]);
  const actions = [
    newTag && ({ label: t('Register it'), icon: 'add', kind: 'primary', onPress: () => register(newTag) } as const),
    asset &&
      !seenAt &&
      status === 'open' &&
      change({ label: t('It is here'), icon: 'checkmark', kind: 'primary' }, t('Counted as found'), [
        'stocktake scan',
        id,
        { codes: [asset.qrValue], unitId },
      ]),
    asset &&
      awaitsCorrection &&
      change({ label: t('Accept correction'), kind: 'primary' }, t('Moved to {unit}', { unit: unitName(db, unitId) }), [
        'stocktake accept',
        id,
        { assetIds: [asset.id], custodianId },
      ]),
    asset &&
      isInAnotherRoom(db, count, finding) &&
      change({ label: t('Correct its room'), icon: 'location-outline', kind: 'primary' }, t('Room corrected'), [
        'stocktake correctRooms',
        id,
        { assetIds: [asset.id] },
      ]),
    code &&
      change({ label: t('Take back scan'), icon: 'arrow-undo' }, t('Scan taken back'), [
        'stocktake unscan',
        id,
        { code, unitId },
      ]),
    asset && { label: t('Open asset'), onPress: () => openAsset(asset.id) },
  ];
  return (
    <Sheet title={findingLabel(finding)} onClose={onClose} footer={<ButtonRow actions={actions} />}>
      <InfoRow
        icon="flag-outline"
        label={t('Result')}
        value={dotted(outcomeName(outcome, count), findingNote(db, count, finding))}
      />
      <InfoRow
        icon="business-outline"
        label={t('In the register')}
        value={listedUnitId && dotted(unitName(db, listedUnitId), finding.listedLocation)}
      />
      <InfoRow
        icon="scan-outline"
        label={t('Scanned')}
        value={seenAt && dotted(userName(db, seenBy), format.time(seenAt), finding.location)}
      />
      {notesCondition ? (
        <Labelled label={t('Condition')} hint={t('It goes into the register when the count is closed.')}>
          <Row wrap gap="sm">
            <Pills
              options={optionsFrom(CONDITION_NAMES)}
              value={finding.condition ?? undefined}
              onChange={noteCondition}
            />
          </Row>
        </Labelled>
      ) : (
        <InfoRow
          icon="pulse-outline"
          label={t('Condition')}
          value={finding.condition && t(CONDITION_NAMES[finding.condition])}
        />
      )}
      {awaitsCorrection && !obstacle && status === 'closed' && may('stocktake accept') && (
        <NextCustodianPill value={custodianId} onChange={setCustodianId} />
      )}
      {obstacle && <Callout tone="amber">{t(obstacle)}</Callout>}
      {awaitsCorrection && !obstacle && status === 'open' && (
        <Callout>{t('Once the count is closed, a manager can accept the correction that moves it here.')}</Callout>
      )}
      {!!newTag && (
        <Callout>{t('If it belongs here, register it with this code as its tag. It then counts as found.')}</Callout>
      )}
    </Sheet>
  );
}
