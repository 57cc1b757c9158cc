import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { Contract } from '../contracts/model';
import type { User } from '../organisation/model';
import { unitNameKey } from '../organisation/units';
import { canDoPlanWork } from '../preventive/assignees';

function finder<Item>(items: readonly Item[], ...namings: ((item: Item) => string)[]) {
  const indexes = namings.map((nameOf) => groupBy(items, (item) => unitNameKey(nameOf(item))));
  return (name: string): readonly Item[] => indexes.map((each) => each.get(unitNameKey(name))).find(Boolean) ?? [];
}

const sole = (items: readonly { id: string }[]): string | undefined => (items.length === 1 ? items[0]?.id : undefined);

/** Finds the people and the contracts that a schedule gives its tasks to. */
export class TaskTakers {
  private readonly people: (name: string) => readonly User[];
  private readonly contracts: (name: string) => readonly Contract[];
  private readonly names: Map<string, string>;

  constructor(db: Reader) {
    const [users, contracts] = [db.all('user'), db.all('contract')];
    this.people = finder(
      users,
      ({ email }) => email ?? '',
      ({ displayName }) => displayName,
    );
    this.contracts = finder(
      contracts,
      ({ number }) => number,
      ({ supplierName }) => supplierName,
    );
    this.names = new Map([
      ...users.map(({ id, displayName }) => [id, displayName] as const),
      ...contracts.map(({ id, supplierName }) => [id, supplierName] as const),
    ]);
  }

  /** By name or e-mail address, among those who can be given work in the unit. */
  person(name: string | undefined, unitId: string): string | undefined {
    return name ? sole(this.people(name).filter((user) => canDoPlanWork(user, unitId))) : undefined;
  }

  /** By number or supplier. Of a supplier's several, the one that is active. */
  contract(name: string | undefined): string | undefined {
    const found = name ? this.contracts(name) : [];
    return sole(found) ?? sole(found.filter(({ status }) => status === 'active'));
  }

  nameOf(id: string): string {
    return this.names.get(id) ?? id;
  }
}
