import { assetByCode, inChunks, MOST_CODES_AT_ONCE, scannedLineId, type Finding, type Intent } from '@fmm/core';
import { useState } from 'react';
import { Vibration } from 'react-native';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

const SCANS_SHOWN = 8;

interface Scan {
  code: string;
  repeat: boolean;
}

/** Saves each scan of a count, and remembers the last few with what became of them. */
export function useCountScanner(countId: string, findings: readonly Finding[]) {
  const db = useRecords();
  const { save } = useChanges();
  const [scans, setScans] = useState<Scan[]>([]);
  const [problem, setProblem] = useState<string | null>(null);

  const findingFor = (code: string) => {
    const lineId = scannedLineId(countId, code);
    const assetId = assetByCode(db, code)?.id ?? db.get('stocktakeLine', lineId)?.assetId;
    return findings.find((each) => each.seenAt && (assetId ? each.assetId === assetId : each.id === lineId));
  };
  const scan = async (codes: string[], location: string) => {
    const latest = codes.slice(-SCANS_SHOWN).map((code) => ({ code, repeat: !!findingFor(code) }));
    const result = await save(
      ...inChunks(codes, MOST_CODES_AT_ONCE).map((chunk): Intent => [
        'stocktake scan',
        countId,
        { codes: chunk, location: location || null },
      ]),
    );
    setProblem(result.saved ? null : `Not counted: ${result.reason}`);
    if (!result.saved) return;
    Vibration.vibrate(40);
    setScans((earlier) => [...latest.reverse(), ...earlier].slice(0, SCANS_SHOWN));
  };

  const recent = new Map<string, { finding: Finding; repeat: boolean }>();
  for (const { code, repeat } of scans) {
    const finding = findingFor(code);
    if (finding && !recent.has(finding.id)) recent.set(finding.id, { finding, repeat });
  }
  return { scan, problem, recent: [...recent.values()] };
}
