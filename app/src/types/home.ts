import type { Tone } from '../theme';
import type { Action, IconName, Optional } from './look';

interface HomeLink {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export interface HomeRow extends HomeLink {
  detail: string;
  action?: Action | false;
}

/** What one area puts on Home. */
export interface HomePart {
  /** Figures that always show, each opening its list. */
  counts?: Optional<HomeLink & { count: number }>;
  /** Things that wait for this person. */
  rows?: Optional<HomeRow>;
  tiles?: Optional<HomeLink & { detail: string }>;
}
