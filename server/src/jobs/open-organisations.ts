import type { Organisation } from '@fmm/core';
import type { Services } from '../services';
import { anyTables } from '../storage/schema';

export type OpenOrganisation = Pick<Organisation, 'id' | 'timeZone'>;

/** The organisations that jobs work for. A closed one lies still until it is reopened, and then catches up. */
export async function openOrganisations({ db }: Services): Promise<OpenOrganisation[]> {
  const open = anyTables(db).selectFrom('organisation').select(['id', 'timeZone']).where('closedAt', 'is', null);
  return (await open.execute()) as OpenOrganisation[];
}
