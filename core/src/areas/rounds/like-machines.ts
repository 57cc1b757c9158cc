import { formatNumber } from '../../language/formats';
import type { Reader } from '../../records/types';
import { foldText } from '../../values/text';
import type { PreventivePlan } from '../preventive/model';
import { machineCount, machineFacts } from './machine-facts';

/** The words that all these texts begin with, up to the first with a digit. */
function sharedStart(texts: readonly string[]): string {
  const [first = [], ...others] = [...new Set(texts)].map((text) => text.trim().split(/\s+/));
  const end = first.findIndex(
    (word, at) => !/^\p{L}\D*$/u.test(word) || others.some((other) => foldText(other[at] ?? '') !== foldText(word)),
  );
  return (end < 0 ? first : first.slice(0, end)).join(' ').replace(/\P{L}+$/u, '');
}

/** In each of our languages, a plural adds "s" or "es" to some of the words. */
function isPluralOf(name: string, category: string): boolean {
  const stems = (text: string) => foldText(text).replace(/e?s?(?= |$)/g, '');
  return category.length > name.length && stems(category) === stems(name);
}

/** "40 extinguishers". People's own words can't be inflected, so without such a category it is "40 × Extinguisher". */
export function likeMachines(db: Reader, plans: readonly PreventivePlan[]): string {
  const machines = plans.map((plan) => machineFacts(db, plan));
  const name = sharedStart(machines.map((machine) => machine.name));
  if (!name) return machineCount(plans.length);
  const category = sharedStart(machines.map(({ assetId }) => db.get('asset', assetId)?.category ?? ''));
  const count = formatNumber(plans.length);
  return plans.length > 1 && isPluralOf(name, category)
    ? `${count} ${category.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase())}`
    : `${count} × ${name}`;
}
