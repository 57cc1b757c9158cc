import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface BadgeLook {
  label: string;
  tone: Tone;
}

export interface Action {
  label: string;
  icon?: IconName;
  /** If it gives a promise, its button is busy until that settles, and shows any failure. */
  onPress: () => unknown;
  kind?: 'primary' | 'secondary' | 'danger' | 'quiet';
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

/** A list whose entries may be switched off in place: `[mayEdit && editAction]`. */
export type Optional<T> = readonly (T | false | null | undefined | '')[];
