import {
  gapsOf,
  idsLacking,
  listsClosedOrders,
  missingFrom,
  sumOf,
  type Gap,
  type OrderSearch,
  type Past,
  type PastSubject,
} from '@fmm/core';
import { useContext, useEffect, useMemo, useState } from 'react';
import { NOTHING_LACKING, PastContext, type PastInView } from '../../context/PastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { askHistory, fetchRecords } from '../../services/history';
import { useDeviceState } from '../sync/useDeviceState';
import { useAsked } from './useAsked';

const TYPING_PAUSE_MS = 400;

const useOwnView = () => useDeviceState((state) => state.view);

interface Lack {
  gaps: readonly Gap[];
  key: readonly unknown[];
  ask: () => Promise<Past | Past[]>;
  /** False for what is fetched only when the person asks for it. */
  wanted: boolean;
  keepsLast?: boolean;
}

/** Fetches what a screen lacks, and lays it under the device's records. */
function usePast({ gaps, key, ask, wanted, keepsLast }: Lack): PastInView {
  const { device } = useWorkspace();
  const own = useOwnView();
  const [askedFor, setAskedFor] = useState(false);
  const needed = gaps.length > 0 && (wanted || askedFor);
  const asked = useAsked({
    key,
    needed,
    keepsLast,
    async ask() {
      const answers = [await ask()].flat();
      return {
        records: missingFrom(device.state.view.source, answers),
        leftOut: sumOf(answers, (each) => each.leftOut),
      };
    },
  });
  const lacking = gaps.join();
  return useMemo(() => {
    if (!lacking) return NOTHING_LACKING;
    const { answer, ...fetching } = asked;
    const past = { gaps: lacking.split(',') as Gap[], leftOut: answer?.leftOut ?? 0 };
    if (!needed) return { ...past, state: 'unasked', retry: () => setAskedFor(true) };
    return { ...past, ...fetching, records: answer?.records, view: answer && own.over(answer.records) };
  }, [lacking, asked, needed, own]);
}

/** One record's older history, or its details. */
export function usePastOf(entity: PastSubject, id: string): PastInView {
  const own = useOwnView();
  const gaps = useMemo(() => gapsOf(own, entity, id), [own, entity, id]);
  return usePast({ gaps, key: [entity, id], ask: () => askHistory('record', { entity, id }), wanted: true });
}

/** The records that a screen names or links to, where they have left the device. */
export function useLinkedPast(linkedIds: readonly (string | null | undefined)[]): PastInView {
  const ids = idsLacking(useOwnView(), linkedIds);
  const gaps: Gap[] = ids.length > 0 ? ['names'] : [];
  return usePast({ gaps, key: ['linked', ids], ask: () => fetchRecords(ids), wanted: true, keepsLast: true });
}

function useAfterTyping(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The closed orders that have left the device and match. A search asks for them by itself. */
export function useEarlierOrders({ search: typed = '', ...filter }: OrderSearch): PastInView {
  const before = useOwnView().wholeSince;
  const search = useAfterTyping(typed.trim());
  const past = usePast({
    gaps: before && listsClosedOrders(filter.status) ? ['orders'] : [],
    key: ['orders', search, filter],
    ask: () => askHistory('orders', { ...filter, search, before: before as string }),
    wanted: search !== '',
    keepsLast: true,
  });
  return past.gaps.length > 0 && search !== typed.trim() ? { ...past, state: 'fetching' } : past;
}

/** The older places on the fleet's map: of one route or vehicle at once, and of all when they are asked for. */
export function useEarlierLocations(routeId: string | undefined, vehicleId: string | undefined): PastInView {
  const own = useOwnView();
  const [entity, id] = routeId ? (['route', routeId] as const) : (['vehicle', vehicleId] as const);
  const lacks = id ? gapsOf(own, entity, id).includes('locations') : own.wholeSince !== null;
  return usePast({
    gaps: lacks ? ['locations'] : [],
    key: ['locations', id],
    ask: () =>
      id ? askHistory('record', { entity, id }) : askHistory('locations', { before: own.wholeSince as string }),
    wanted: !!id,
  });
}

/** Whether this part of the screen is without some of its past just now. A total must then be left out. */
export function useLacks(gap: Gap): boolean {
  const { gaps, state } = useContext(PastContext);
  return state !== 'whole' && gaps.includes(gap);
}
