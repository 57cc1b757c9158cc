import { assetByCode, findAnything, gapText } from '@fmm/core';
import { useEffect, useState } from 'react';
import type { SearchWays } from '../../types/search';
import { useWholeCopy } from '../sync/useWholeCopy';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';
import { useSearchReady } from './useSearchReady';

interface Asked {
  typed: string;
  /** The hit that the arrows have reached. */
  chosen?: string;
  /** Enter has been pressed, which a hand scanner does before there are any hits. */
  entered?: boolean;
}

export function useOneSearch({ kinds, open }: SearchWays) {
  const db = useRecords();
  const today = useToday();
  const whole = useWholeCopy();
  const ready = useSearchReady(kinds, today);
  const [{ typed, chosen, entered }, setAsked] = useState<Asked>({ typed: '' });
  const { hits, totals, isUnsureCode } = findAnything(db, ready ? typed : '', kinds, today);
  const keys = hits.map(({ kind, id }) => `${kind} ${id}`);
  const current = chosen ? keys.indexOf(chosen) : isUnsureCode ? -1 : 0;

  // A label needs no words to be read.
  const scannedId = entered && whole && !ready ? assetByCode(db, typed)?.id : undefined;
  const wanted = entered ? hits[current] : undefined;
  useEffect(() => {
    if (scannedId) open({ kind: 'asset', id: scannedId });
    else if (wanted) open(wanted);
  }, [scannedId, wanted, open]);

  return {
    typed,
    ready,
    hits,
    totals,
    /** The place of the hit that Enter opens. */
    current: hits[current] ? current : undefined,
    olderOrders: gapText(db, 'orders'),
    type: (text: string) => setAsked({ typed: text }),
    move: (step: 1 | -1) =>
      setAsked({ typed, chosen: keys.at(current < 0 ? Math.min(step, 0) : (current + step) % keys.length) }),
    enter: () => setAsked((asked) => ({ ...asked, entered: true })),
  };
}
