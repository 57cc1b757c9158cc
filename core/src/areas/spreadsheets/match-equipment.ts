import { coded, type Message } from '../../language/message';
import { countBy, groupBy } from '../../values/collections';
import type { Asset } from '../assets/model';
import type { Equipment } from '../equipment/model';
import { unitNameKey } from '../organisation/units';
import { roomKey } from '../rooms';
import type { AssetMatcher } from './asset-matcher';
import type { Planning } from './import-plan';
import { placeKey, serialKey, type ListedMachine } from './listed-machines';
import { saidUnder, type RowMerge } from './row-merge';
import { fingerprint } from '../imports/said';
import { oneLine } from './sheet';
import type { UnitFinder } from './unit-finder';

const MANY_MATCHES = coded('row.manyMatches', 'More than one piece of equipment matches it');

export interface EquipmentMatch {
  equipment?: Equipment;
  /** The equipment's own, or else the one that the row's tag means. */
  asset?: Asset;
  /** The row's tag is to replace the asset's. */
  retags?: boolean;
  problem?: Message;
}

/** The tag of an asset that is made only because its equipment needs one. */
export const tagForEquipment = (id: string): string => `EQ-${id.slice(-8).toUpperCase()}`;
const isMadeTag = (tag: string): boolean => /^(EQ|N)-[\dA-Z]{8}$/.test(tag);

const nameOf = ({ row: { cells } }: ListedMachine): string => unitNameKey(cells.name ?? cells.model ?? '');

/** How a row without tag or serial calls its machine, in two parts so that no two rows are taken for each other. */
const listing = (machine: ListedMachine): string[] => {
  const { cells } = machine.row;
  const key = cells.machineId ?? oneLine(`${nameOf(machine)} | ${placeKey(cells)} | ${machine.madeTag ?? ''}`);
  return [key, `again:${key}`];
};

/** Lets the same row find its machine after somebody has moved or renamed it. */
export function noteListing(id: string, machine: ListedMachine, merge: RowMerge): void {
  if (!machine.row.cells.tag && !machine.row.cells.serial)
    listing(machine).forEach((text, at) => merge.note(id, { [`listing:${at}`]: text }));
}

/** Finds the equipment that each machine of a list means: by its tag, its serial, or its name and place. */
export async function matchEquipment(
  { read, recall, options }: Planning,
  machines: readonly ListedMachine[],
  tags: AssetMatcher,
  units: UnitFinder,
): Promise<Map<ListedMachine, EquipmentMatch>> {
  const { all, assets } = await read((db) => {
    const stored = db.all('equipment');
    return { all: stored, assets: new Map(stored.map(({ id, assetId }) => [id, db.get('asset', assetId)])) };
  });
  const tagged = await tags.assetsOf(new Map(machines.map(({ row, madeTag }) => [row, row.cells.tag ?? madeTag])));
  const declined = new Set(tags.lookalikes.map(({ row }) => row));
  const matches = new Map<ListedMachine, EquipmentMatch>();
  const claimed = new Set<Equipment>();
  const open = () => machines.filter((machine) => !matches.has(machine));

  function claim(candidatesFor: (machine: ListedMachine) => readonly Equipment[] | undefined): void {
    for (const machine of open()) {
      const [equipment, rival] = candidatesFor(machine)?.filter((each) => !claimed.has(each)) ?? [];
      if (rival) matches.set(machine, { problem: MANY_MATCHES });
      if (!equipment || rival) continue;
      claimed.add(equipment);
      const [own, meant] = [assets.get(equipment.id), tagged.get(machine.row)];
      const retags = meant ? meant.by === 'serial' : !!own && isMadeTag(own.tag);
      matches.set(machine, { equipment, asset: own ?? meant, retags });
    }
  }

  const [byId, byAsset] = [groupBy(all, ({ id }) => id), groupBy(all, ({ assetId }) => assetId)];
  claim(({ row }) => byId.get(row.cells.machineId ?? '') ?? byAsset.get(tagged.get(row)?.id ?? ''));

  const unitOf = ({ row: { cells } }: ListedMachine) => (cells.unit ? units.known(cells.unit) : options.defaultUnitId);
  const nameAndUnit = (machine: ListedMachine) => `${unitOf(machine)} ${nameOf(machine)}`;
  const storedNameAndUnit = ({ unitId, name }: Equipment) => `${unitId} ${unitNameKey(name)}`;
  const bySerial = groupBy(all, ({ serial }) => serialKey(serial));
  claim((machine) => {
    const { row, cells } = machine.row;
    const twins = cells.serial && !declined.has(row) ? bySerial.get(serialKey(cells.serial)) : undefined;
    const near = twins?.filter((each) => storedNameAndUnit(each) === nameAndUnit(machine));
    return near?.length ? near : twins;
  });

  const isPlain = ({ row: { cells } }: ListedMachine) => !cells.tag && !cells.serial;
  const plain = open().filter(isPlain);
  const [names, unitIds] = [new Set(plain.map(nameOf)), new Set(plain.map(unitOf))];
  const near = all.filter(
    (each) => !claimed.has(each) && (unitIds.has(each.unitId) || names.has(unitNameKey(each.name))),
  );
  const past = await recall(near.map(({ id }) => id));
  const byListing = groupBy(near, ({ id }) => [0, 1].map((at) => saidUnder(past, id, `listing:${at}`)).join());
  claim((machine) => (isPlain(machine) ? byListing.get(listing(machine).map(fingerprint).join()) : undefined));

  // A namesake with another serial or tag is another machine.
  const mayBe = ({ row: { cells } }: ListedMachine, { id, serial }: Equipment) =>
    !(cells.serial && serial) && !(cells.tag && !isMadeTag(assets.get(id)?.tag ?? tagForEquipment(id)));
  const byRoom = groupBy(
    all,
    (each) => `${storedNameAndUnit(each)}\n${roomKey(assets.get(each.id)?.location ?? null)}`,
  );
  const inRoom = (machine: ListedMachine, room: string | null) =>
    byRoom.get(`${nameAndUnit(machine)}\n${roomKey(room)}`)?.filter((each) => mayBe(machine, each));
  const inItsRoom = (machine: ListedMachine) => inRoom(machine, machine.row.cells.location ?? null);
  claim((machine) => (isPlain(machine) ? inItsRoom(machine) : undefined));
  claim(inItsRoom);
  claim((machine) => inRoom(machine, null));
  // A row that names no room may mean a machine in any, but one that names another room is another machine.
  const [byUnit, listed] = [groupBy(all, storedNameAndUnit), countBy(open(), nameAndUnit)];
  claim((machine) =>
    !machine.row.cells.location && listed.get(nameAndUnit(machine)) === 1
      ? byUnit.get(nameAndUnit(machine))?.filter((each) => mayBe(machine, each))
      : undefined,
  );

  for (const machine of open()) {
    const asset = tagged.get(machine.row);
    matches.set(machine, { asset, retags: asset?.by === 'serial' });
  }
  return matches;
}
