import { sumOf } from '../../values/money';

/** A row, with the rows that it adds up if it is a section's sum. */
interface Part {
  place: number;
  cents: number;
  parts: Part[];
}

const MOST_LEVELS = 4;
const LEAST_SHARE_IN_SECTIONS = 0.75;
const UNLIKELY_DIGITS = 4;

const isSection = ({ parts }: Part): boolean => parts.length > 0;
const sectionsIn = (parts: Part[]): Part[] =>
  parts.filter(isSection).flatMap((part) => [part, ...sectionsIn(part.parts)]);

/** Puts under each loose row the rows after it that add up to it, where `fits` agrees. */
function gather(parts: Part[], fits: (first: Part, count: number) => boolean): Part[] {
  const sumsBefore = [0];
  parts.forEach(({ cents }, at) => sumsBefore.push((sumsBefore[at] ?? 0) + cents));
  const placeOfSum = new Map(sumsBefore.map((sum, at) => [sum, at]));
  const gathered: Part[] = [];
  for (let at = 0; at < parts.length;) {
    const [part, first] = [parts[at++] as Part, parts[at]];
    const end = placeOfSum.get((sumsBefore[at] ?? 0) + part.cents) ?? 0;
    if (!isSection(part) && part.cents > 0 && first && end > at && fits(first, end - at)) {
      gathered.push({ ...part, parts: parts.slice(at, end) });
      at = end;
    } else gathered.push(part);
  }
  return gathered;
}

/** Reads the rows as sections that each begin with their sum, and as chapters of such sections. */
function outline(rows: Part[]): Part[] {
  let parts = gather(rows, (_, count) => count > 1);
  parts = gather(parts, (first, count) => count === 1 && !isSection(first));
  for (let level = 1; level < MOST_LEVELS; level++) parts = gather(parts, (first) => isSection(first));
  return parts;
}

/** Amounts also add up by chance, so sections are only believed where the list as a whole bears them out. */
function believedSums(top: Part[], rows: Part[], printedTotals: readonly number[]): number[] {
  const last = rows.at(-1) as Part;
  const total = sumOf(top, ({ cents }) => cents);
  // The grand total is no section, and is for the caller to find.
  const lastPart = top.find(({ place }) => place === last.place);
  const endsInTotal = !!lastPart && (isSection(lastPart) ? top.length === 1 : total === last.cents * 2);
  const sections = sectionsIn(top).filter((part) => !endsInTotal || part !== lastPart);
  const places = sections.map(({ place }) => place);
  const long = sections.filter(({ parts }) => parts.length > 1);
  if (long.length === 0) return [];
  if (endsInTotal || printedTotals.includes(total)) return places;

  const telling =
    long.length > 1 ||
    long.some(({ cents, parts }) => parts.length > 2 || String(cents).replace(/0+$/, '').length >= UNLIKELY_DIGITS);
  const loose = top.filter((part) => !isSection(part)).length;
  return telling && loose <= Math.max(1, rows.length * (1 - LEAST_SHARE_IN_SECTIONS)) ? places : [];
}

/**
 * In a list with nothing but amounts, the places of those that add up the section below or above them.
 * `printedTotals` are the amounts of the rows that call themselves totals.
 */
export function sectionSums(amounts: readonly number[], printedTotals: readonly number[]): number[] {
  const all = sumOf(amounts, (cents) => cents);
  const totalCountsEveryRow = printedTotals.includes(all) || all === (amounts.at(-1) ?? 0) * 2;
  if (totalCountsEveryRow) return [];
  const rows = amounts.map((cents, place) => ({ place, cents, parts: [] }));
  const headings = believedSums(outline(rows), rows, printedTotals);
  const subtotals = believedSums(outline([...rows].reverse()), rows, printedTotals);
  return subtotals.length > headings.length ? subtotals : headings;
}
