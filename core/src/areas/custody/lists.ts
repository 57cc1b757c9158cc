import { paged, query } from '../../records/query';
import { countBy } from '../../values/collections';
import { sumOf } from '../../values/money';
import { byName, compareKeys, compareText } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { assetsHeldBy, holderOf, unitsHeadedBy } from './holdings';
import type { Custodian, Handover } from './model';
import { isForgotten } from './names';

/** By name, with the retired ones last. */
export const everyCustodian = query((db): readonly Custodian[] =>
  db
    .all('custodian')
    .filter((custodian) => !isForgotten(custodian))
    .sort((a, b) => Number(!!a.retiredAt) - Number(!!b.retiredAt) || byName(a, b)),
);

export const searchCustodians = textSearch<Custodian>(({ name, reference }) => [name, reference]);

/** How many assets each custodian answers for. */
export const heldCounts = query((db) => countBy(db.all('asset'), (asset) => holderOf(db, asset)));

const newestFirst = (a: Handover, b: Handover): number =>
  compareKeys(b.createdAt, a.createdAt) || (b.number ?? 0) - (a.number ?? 0);

/** What a custodian's page shows. */
export const custodyOf = query((db, id: string) => {
  const assets = assetsHeldBy(db, id).sort((a, b) => compareText(a.tag, b.tag));
  return {
    assets,
    cents: sumOf(assets, ({ valueCents }) => valueCents),
    headOf: unitsHeadedBy(db, id).sort(byName),
    handovers: [...db.find('handover', 'custodianId', id), ...db.find('handover', 'fromCustodianId', id)].sort(
      newestFirst,
    ),
  };
});

export const searchHandovers = textSearch<Handover>(({ number, receiver, giver, note, lines }) => [
  number === null ? null : `#${number}`,
  receiver.name,
  receiver.reference,
  giver?.name,
  note,
  ...lines.map(({ tag }) => tag),
]);

const everyHandover = query((db): readonly Handover[] => [...db.all('handover')].sort(newestFirst));

/** The newest first, found by number, person, note or tag. */
export const handoverList = query((db, words: string) => paged(searchHandovers(everyHandover(db), words)));
