import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { foldText } from '../../values/text';
import { typedWords } from '../../values/text-search';
import { assetByCode } from '../assets/codes';
import { entityTitle } from '../describing/describe';
import { equipmentOfAsset } from '../equipment/lookups';
import { KINDS, type Findable, type SearchKind } from './kinds';

export interface SearchHit {
  kind: SearchKind;
  id: string;
  title: string;
  detail: string | null;
}

export interface SearchAnswer {
  /** The best few, the best first. */
  hits: SearchHit[];
  /** How many of each kind have all the words. */
  totals: [SearchKind, number][];
  /** It looks like a code, and is no one record's. The first hit may then be a mere lookalike of what was scanned. */
  isUnsureCode: boolean;
}

interface Rated {
  kind: SearchKind;
  item: Findable;
  rating: number;
}

const MOST_HITS = 8;
/** A kind gets more places than this only if no other kind wants them. */
const FAIR_SHARE = 3;

const BY_TAG = 3000;
const BY_NUMBER = 2000;
const BY_OTHER_CODE = 1000;
const FOR_BEING_PAST = -2.5;

const bestFirst = (a: Rated, b: Rated): number => b.rating - a.rating;

// A number that is still pending will be the highest.
const newness = ({ number }: Findable): number =>
  number === null ? Infinity : typeof number === 'number' ? number : 0;

function byWords(db: Reader, kind: SearchKind, typed: string, today: CalendarDate) {
  const { items, search, isPast, codes } = KINDS[kind];
  const best: Rated[] = [];
  const isTyped = (code?: string | null) => code?.length === typed.length && foldText(code) === foldText(typed);
  let total = 0;
  search.rate(db, items(db, today), typed, (item, closeness) => {
    total++;
    const rating = codes?.(item).some(isTyped) ? BY_OTHER_CODE : closeness + (isPast?.(item) ? FOR_BEING_PAST : 0);
    let at = best.length;
    for (; at > 0; at--) {
      const rival = best[at - 1] as Rated;
      if (rival.rating > rating || (rival.rating === rating && newness(rival.item) >= newness(item))) break;
      if (at < MOST_HITS) best[at] = rival;
    }
    if (at < MOST_HITS) best[at] = { kind, item, rating };
  });
  return { kind, best, total };
}

/** "12" and "#12" are every kind's twelfth, and "order 12" or "transf #12" that of one kind. "0012" is a tag. */
function numberMeant(kind: SearchKind, typed: string): number | undefined {
  const [, name = '', digits] = /^(?!0)(\D*\s)?#?(\d+)$/.exec(typed) ?? [];
  const isNamed = typedWords(name).every((word) => ` ${foldText(entityTitle(kind))}`.includes(` ${word}`));
  return digits && isNamed ? Number(digits) : undefined;
}

/** A list's own search doesn't know "order 12". */
export function wordsForList(kind: SearchKind, typed: string): string {
  const number = numberMeant(kind, typed);
  return number && /\s/.test(typed) ? `#${number}` : typed;
}

function byNumber(db: Reader, kind: SearchKind, typed: string, today: CalendarDate): Rated[] {
  const wanted = numberMeant(kind, typed);
  const item = wanted && KINDS[kind].items(db, today).find(({ number }) => number === wanted);
  return item ? [{ kind, item, rating: BY_NUMBER }] : [];
}

/** Each record once, where it is rated best. A machine and its asset are one thing, unless its label was read. */
function withoutRepeats(db: Reader, rated: Rated[]): Rated[] {
  const thingOf = ({ kind, item, rating }: Rated): string => {
    const machine = kind === 'asset' && rating !== BY_TAG && equipmentOfAsset(db, item.id);
    return (machine ? ['equipment', machine.id] : [kind, item.id]).join();
  };
  return [...groupBy(rated.sort(bestFirst), thingOf).values()].map(([best]) => best as Rated);
}

function sharedOut(rated: Rated[]): Rated[] {
  const shares = new Set([...groupBy(rated, ({ kind }) => kind).values()].flatMap((own) => own.slice(0, FAIR_SHARE)));
  const chosen = [...rated].sort((a, b) => Number(shares.has(b)) - Number(shares.has(a))).slice(0, MOST_HITS);
  return rated.filter((each) => chosen.includes(each));
}

/** One search over every kind of record that is given: by a label, a number or words. */
export const findAnything = query(
  (db, text: string, kinds: readonly SearchKind[], today: CalendarDate): SearchAnswer => {
    const typed = text.trim();
    if (typedWords(typed).length === 0) return { hits: [], totals: [], isUnsureCode: false };
    const tagged = kinds.includes('asset') && assetByCode(db, typed);
    const worded = kinds.map((kind) => byWords(db, kind, typed, today));
    const rated = withoutRepeats(db, [
      ...(tagged ? [{ kind: 'asset' as const, item: tagged, rating: BY_TAG }] : []),
      ...kinds.flatMap((kind) => byNumber(db, kind, typed, today)),
      ...worded.flatMap(({ best }) => best),
    ]);
    const [first = 0, second = 0] = rated.map(({ rating }) => rating);
    const isSure = first >= BY_NUMBER || (first === BY_OTHER_CODE && second < first);
    return {
      hits: sharedOut(rated).map(({ kind, item }) => {
        const [title, detail] = KINDS[kind].words(db, item);
        return { kind, id: item.id, title, detail };
      }),
      totals: worded.filter(({ total }) => total > 0).map(({ kind, total }) => [kind, total]),
      isUnsureCode: !isSure && /\d/.test(typed) && !/\s/.test(typed),
    };
  },
);

/** Does in short steps what the first search would do at once. */
export function* prepareSearch(db: Reader, kinds: readonly SearchKind[], today: CalendarDate): Generator<void> {
  for (const kind of kinds) {
    const items = KINDS[kind].items(db, today);
    yield;
    yield* KINDS[kind].search.prepare(db, items);
  }
  // Any code has the tags indexed.
  assetByCode(db, '?');
}
