import type { Routes } from '../navigation/routes';
import type { Tone } from '../theme';
import type { Action, IconName, Optional } from './look';

interface HomeLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

export interface HomeRow extends HomeLook {
  detail: string;
  onPress: () => void;
  action?: Action | false;
}

export type AreaGroup = 'maintenance' | 'assets' | 'fleet' | 'office' | 'organisation';

/** A screen that needs no parameters. */
export type AreaScreen = { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];

/** An area's way in: a tile on Home, and a line in the side rail. */
export interface AreaTile extends HomeLook {
  detail: string;
  group: AreaGroup;
  opens: AreaScreen;
  /** How many things wait there for this person. */
  waiting?: number;
}

/** What one area puts on Home. */
export interface HomePart {
  /** Figures that always show, each opening its list. */
  counts?: Optional<HomeLook & { count: number; onPress: () => void }>;
  /** Things that stand still until this person says yes or no. */
  decisions?: Optional<HomeRow>;
  /** Other things that wait for this person. */
  rows?: Optional<HomeRow>;
  tiles?: Optional<AreaTile>;
}
