import {
  complianceDocument,
  complianceOf,
  countResult,
  everyItem,
  findingsOf,
  gapInServices,
  gapText,
  holdsPeriod,
  holdsReport,
  missingFrom,
  reportDocument,
  REPORTS,
  serviceHistory,
  t,
  type Compliance,
  type ComplianceQuery,
  type CountResult,
  type Equipment,
  type Paged,
  type Report,
  type ReportFilter,
  type ReportKind,
  type Stocktake,
} from '@fmm/core';
import { useMemo } from 'react';
import type { Fetching, PastInView } from '../../context/PastContext';
import { askHistory } from '../../services/history';
import { messageOf } from '../../utils/errors';
import { useViewpoint } from '../agenda/useOutlooks';
import { useDeviceState } from '../sync/useDeviceState';
import type { Paper } from '../useDocuments';
import { useOrganisation, useRecords } from '../useRecords';
import { useAsked } from './useAsked';

/** Worked out on the device where it has all that they need, and otherwise on the server. Never from a part. */
export interface Figures<Result> {
  result?: Result;
  fromServer: boolean;
  fetching: Fetching;
  /** It is worked out afresh, with every row, as its language may not be the screen's. */
  paper: Paper;
}

export function useReport(kind: ReportKind, filter: ReportFilter): Figures<Report> {
  const db = useRecords();
  const { today, timeZone } = useViewpoint();
  const { currency } = useOrganisation();
  const { compute } = REPORTS[kind];
  const here = useMemo(
    () => (holdsReport(db, kind, filter) ? compute(db, filter, { timeZone, currency, today }) : undefined),
    [compute, db, kind, filter, timeZone, currency, today],
  );
  const query = { ...filter, kind };
  const asked = useAsked({ key: ['report', query, today], ask: () => askHistory('report', query), needed: !here });
  const laidOut = (report: Report) => reportDocument(db, kind, filter, report, today);
  const paper: Paper = here
    ? () => laidOut(compute(db, filter, { timeZone, currency, today }))
    : {
        async fetchIn(language) {
          const report = await askHistory('report', { ...query, rows: 'all' }, language);
          return () => laidOut(report);
        },
      };
  return { result: here ?? asked.answer, fromServer: !here, fetching: asked, paper };
}

export function useCompliance(query: ComplianceQuery): Figures<Compliance> {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const here = useMemo(
    () => (holdsPeriod(db, query) ? complianceOf(db, query, viewpoint) : undefined),
    [db, query, viewpoint],
  );
  const key = ['compliance', query, viewpoint.today];
  const asked = useAsked({ key, ask: () => askHistory('compliance', query), needed: !here });
  const laidOut = (compliance: Compliance) => complianceDocument(db, query, compliance, viewpoint);
  const paper: Paper = here
    ? () => laidOut(complianceOf(db, query, viewpoint))
    : {
        async fetchIn(language) {
          const compliance = await askHistory('compliance', { ...query, rows: 'all' }, language);
          return () => laidOut(compliance);
        },
      };
  return { result: here ?? asked.answer, fromServer: !here, fetching: asked, paper };
}

/** A machine's printed history. It is whole, or is not printed. */
export function useServiceHistory(equipment: Equipment): Paper {
  const own = useDeviceState((state) => state.view);
  const viewpoint = useViewpoint();
  return {
    async fetchIn() {
      const gap = gapInServices(own, equipment.id);
      const lack = gap && gapText(own, gap);
      if (!lack) return () => serviceHistory(own, equipment, viewpoint);
      const past = await askHistory('record', { entity: 'equipment', id: equipment.id, with: 'answers' }).catch(
        (error: unknown) => Promise.reject(new Error(`${t(lack)} ${messageOf(error)}`)),
      );
      return () => serviceHistory(own.over(missingFrom(own.source, [past])), equipment, viewpoint);
    },
  };
}

/** The results of counts, of which a device has only the recent ones' lines. */
export function useCountResults(counts: Paged<Stocktake>) {
  const db = useRecords();
  const isHere = ({ id }: Stocktake) => db.hasDetails('stocktake', id);
  const needed = useMemo(() => everyItem(counts).some(({ id }) => !db.hasDetails('stocktake', id)), [db, counts]);
  const { answer, ...fetching } = useAsked({ key: ['counts'], ask: () => askHistory('counts', {}), needed });
  const past: PastInView = { ...fetching, gaps: ['countResults'], leftOut: 0 };
  const resultOf = (count: Stocktake): CountResult | undefined =>
    isHere(count) ? countResult(findingsOf(db, count)) : answer && (answer.results[count.id] ?? countResult([]));
  return { past, resultOf };
}
