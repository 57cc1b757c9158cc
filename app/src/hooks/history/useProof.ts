import {
  evidenceOf,
  gapInProof,
  proofDocument,
  proofOf,
  totalsOfEvidence,
  type ProofGap,
  type ProofQuery,
  type ProofTotals,
} from '@fmm/core';
import { useMemo } from 'react';
import { askHistory } from '../../services/history';
import { useViewpoint } from '../agenda/useOutlooks';
import type { Paper } from '../useDocuments';
import { useRecords } from '../useRecords';
import { useAsked } from './useAsked';
import type { Figures } from './useFigures';

/** A building's proof: from the device if it holds every service with its answers, and otherwise from the server. */
export function useProof(query: ProofQuery): Figures<ProofTotals> & { gap: ProofGap | undefined } {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const gap = useMemo(() => gapInProof(db, query, viewpoint.timeZone), [db, query, viewpoint]);
  const here = useMemo(
    () => (gap ? undefined : totalsOfEvidence(evidenceOf(db, query, viewpoint))),
    [db, gap, query, viewpoint],
  );
  const asked = useAsked({
    key: ['proof', query, viewpoint.today],
    ask: () => askHistory('proof', query),
    needed: !here,
  });
  const paper: Paper = {
    async fetchIn(language) {
      const sent = gap && (await askHistory('proof', { ...query, rows: 'all' }, language));
      return () =>
        proofDocument(db, query, sent ?? proofOf(db, evidenceOf(db, query, viewpoint), viewpoint), viewpoint);
    },
  };
  return { result: here ?? asked.answer?.totals, fromServer: !here, fetching: asked, paper, gap };
}
