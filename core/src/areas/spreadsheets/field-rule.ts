import type { Message } from '../../language/message';
import { foldText } from '../../values/text';
import type { Holds, Outdoes } from './evidence';
import { narrowed } from './sheet';

const FILLERS = /\b(de|del|do|da|of|the|el|la)\b/g;
const MOST_KEYS_KEPT = 5000;

// Every field weighs every cell of every row that may be the header.
const keys = new Map<string, string>();

/** "Nº de Série" and "n_serie" are the same heading. */
export function headingKey(heading: string): string {
  let key = keys.get(heading);
  if (key !== undefined) return key;
  key = foldText(narrowed(heading).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[a-z]?\$|[^a-z0-9]+/g, ' ')
    .replace(FILLERS, '')
    .replace(/\b(no|nr|nro|num|numero|number)\b/g, 'n')
    .replace(/ +/g, ' ')
    .trim();
  if (keys.size === MOST_KEYS_KEPT) keys.clear();
  keys.set(heading, key);
  return key;
}

/** How well a heading fits a field. `denied` says that it names something else. */
export const FIT = { named: 1, like: 0.6, hinted: 0.4, none: 0, denied: -1 };
const PER_RANK = 0.0001;

export interface FieldRule {
  label: Message;
  /** Its label in each of the product's languages, as exports and blank sheets have it. */
  ownHeadings?: readonly string[];
  /** A sheet without this column is of no use. */
  needed?: boolean;
  /** A wrong or missing column would spoil the import, so a doubt is a question. */
  weighty?: boolean;
  /** Nearly every file has it, so a column that may hold it is a question. */
  expected?: boolean;
  /** A header can be the product's own without it. */
  seldom?: boolean;
  /** What a column holds is never enough to make it this field. */
  byHeadingOnly?: boolean;
  /** It is read only from the product's own exports, and is not offered. */
  exportOnly?: boolean;
  fit(heading: string): number;
  holds?: Holds;
  /** Headings that are taken for want of a better one, as patterns of their `headingKey`. */
  secondBest?: RegExp;
  outdoes?: Outdoes;
}

/** In the order in which fields get to choose among columns that fit them equally. */
export type Vocabulary = Record<string, FieldRule>;

/** Patterns are tried on a heading's `headingKey`. */
interface Clues extends Omit<FieldRule, 'label' | 'ownHeadings' | 'exportOnly' | 'fit'> {
  /** Whole headings, with commas between them, or patterns that are as good. Best first. */
  names: string | (string | RegExp)[];
  /** Whole headings that often mean something else. */
  vague?: string;
  like?: RegExp;
  /** Words that point to the field, if the cells agree. */
  hint?: RegExp;
  /** Words that make a heading something else, unless it is one of the names. */
  not?: RegExp;
}

export function fieldRule(label: Message, { names, vague, like, hint, not, ...rest }: Clues): FieldRule {
  const listed = (list: string | RegExp): (string | RegExp)[] =>
    typeof list === 'string' ? list.split(',').map(headingKey) : [list];
  const [sure, unsure] = [[names].flat().flatMap(listed), vague ? listed(vague) : []];
  return {
    label,
    ...rest,
    fit(heading) {
      const [key, stem] = [headingKey(heading), headingKey(heading.replace(/[([（［].*/, ''))];
      const denied = not?.test(key);
      const rankIn = (list: (string | RegExp)[]) => {
        const whole = list.findIndex((each) => (typeof each === 'string' ? each === key : !denied && each.test(key)));
        return whole >= 0 ? whole : list.indexOf(stem);
      };
      if (rankIn(sure) >= 0) return FIT.named - rankIn(sure) * PER_RANK;
      if (rankIn(unsure) >= 0) return FIT.like + (unsure.length - rankIn(unsure)) * PER_RANK;
      if (denied) return FIT.denied;
      return like?.test(key) ? FIT.like : hint?.test(key) ? FIT.hinted : FIT.none;
    },
  };
}
