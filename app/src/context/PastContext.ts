import type { DeviceView, Gap, Source } from '@fmm/core';
import { createContext } from 'react';

/** How far the server has come with what the device lacks. */
export interface Fetching {
  /** `unasked` waits for the person to want it. */
  state: 'whole' | 'unasked' | 'fetching' | 'failed';
  /** Why it failed, where that is not simply the connection. */
  problem?: string;
  retry(): void;
}

/** The part of the past that a screen needs and its device lacks. */
export interface PastInView extends Fetching {
  gaps: readonly Gap[];
  /** The records that have come. */
  records?: Source;
  /** The device's own view with those records under it. */
  view?: DeviceView;
  leftOut: number;
}

export const NOTHING_LACKING: PastInView = { state: 'whole', gaps: [], leftOut: 0, retry: () => undefined };

export const PastContext = createContext(NOTHING_LACKING);
