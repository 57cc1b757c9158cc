import type { Tone } from '../theme';
import type { Action, IconName, Optional } from './look';

export interface HomeLink {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** What one area puts on Home. */
export interface HomePart {
  /** Figures that always show, each opening its list. */
  counts?: Optional<HomeLink & { count: number }>;
  /** Things that wait for this person. */
  rows?: Optional<HomeLink & { detail: string; action?: Action | false }>;
  tiles?: Optional<HomeLink & { detail: string }>;
}
