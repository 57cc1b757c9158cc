import { prepareSearch, type CalendarDate, type Device, type SearchKind } from '@fmm/core';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWholeCopy } from '../sync/useWholeCopy';

const SLICE_MS = 8;

function* steps(device: Device, kinds: readonly SearchKind[], today: CalendarDate): Generator<void> {
  while (device.readAhead(kinds)) yield;
  yield* prepareSearch(device.state.view, kinds, today);
}

/** Reads the records in slices, between which keys are taken, and gives whether that is done. */
export function useSearchReady(kinds: readonly SearchKind[], today: CalendarDate): boolean {
  const { device } = useWorkspace();
  const whole = useWholeCopy();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!whole) return;
    const left = steps(device, kinds, today);
    const slice = () => {
      for (const end = Date.now() + SLICE_MS; Date.now() < end;) if (left.next().done) return setReady(true);
      timer = setTimeout(slice);
    };
    let timer = setTimeout(slice);
    return () => clearTimeout(timer);
  }, [whole, device, kinds, today]);
  return ready;
}
