import {
  findingOfCode,
  inChunks,
  latestSightings,
  MOST_CODES_AT_ONCE,
  t,
  type Finding,
  type Intent,
  type Stocktake,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

const SCANS_SHOWN = 8;

/** Saves each scan of a count. The last few, and the room, are read back from the count, so they outlive a reload. */
export function useCountScanner({ id: countId, unitId }: Stocktake, findings: readonly Finding[]) {
  const db = useRecords();
  const { save } = useChanges();
  const recent = useMemo(() => latestSightings(findings, db.actor.id).slice(0, SCANS_SHOWN), [findings, db.actor.id]);
  const [room, setRoom] = useState(recent[0]?.location ?? '');
  const [repeated, setRepeated] = useState<ReadonlySet<string>>(new Set());
  const [problem, setProblem] = useState<string | null>(null);

  const scan = async (codes: string[], inRoom = room) => {
    const location = inRoom || null;
    const seenBefore = codes.slice(-SCANS_SHOWN).flatMap((code) => findingOfCode(db, countId, findings, code) ?? []);
    const result = await save(
      ...inChunks(codes, MOST_CODES_AT_ONCE).map((chunk): Intent => [
        'stocktake scan',
        countId,
        { codes: chunk, location, unitId },
      ]),
    );
    setProblem(result.saved ? null : t('Not counted: {reason}', { reason: result.reason }));
    if (result.saved) setRepeated((earlier) => new Set([...earlier, ...seenBefore.map(thingOf)]));
  };
  return {
    scan,
    problem,
    room,
    setRoom,
    recent: recent.map((finding) => ({ finding, repeat: repeated.has(thingOf(finding)) })),
  };
}

/** An asset may be scanned by its label and by its tag, which are two lines. */
const thingOf = ({ assetId, id }: Finding): string => assetId ?? id;
