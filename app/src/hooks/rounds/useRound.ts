import {
  assetByCode,
  assetLabel,
  isWaiting,
  lastStation,
  nextStation,
  stationByCode,
  stationsOf,
  t,
  type RoundKey,
  type Station,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { useViewpoint } from '../agenda/useOutlooks';
import { useRecords } from '../useRecords';

/** A round's machines, and the one in hand. All else is read back from the records, so it outlives a restart. */
export function useRound({ unit, work }: RoundKey) {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const stations = useMemo(() => stationsOf(db, db.actor, { unit, work }, viewpoint), [db, unit, work, viewpoint]);
  const [held, setHeld] = useState<{ id: string; waited: boolean }>();
  const [problem, setProblem] = useState<string | null>(null);

  // Only this person's own check brings up the next machine. A colleague's must not swap it under their thumb.
  const last = lastStation(stations, db.actor.id);
  const inHand = stations.find(({ id }) => id === held?.id);
  const justDealtWith = held?.waited && inHand === last;
  const current = inHand && !justDealtWith ? inHand : nextStation(stations, inHand ?? last);
  const holding = current && { id: current.id, waited: isWaiting(current) };
  if (holding?.id !== held?.id || holding?.waited !== held?.waited) {
    setHeld(holding);
    setProblem(null);
  }

  const show = (station: Station | undefined) => {
    setHeld(station && { id: station.id, waited: isWaiting(station) });
    setProblem(null);
  };
  const find = (code: string): Station | undefined => {
    const station = stationByCode(db, stations, code);
    const asset = !station && assetByCode(db, code);
    if (station) show(station);
    else
      setProblem(
        asset ? t('{name} has nothing due in this round.', { name: assetLabel(asset) }) : t('Asset not found'),
      );
    return station;
  };
  return { stations, current, last, problem, show, find, showNext: () => show(nextStation(stations, current)) };
}
