import {
  planInvitations,
  SourceReader,
  type Intent,
  type InvitationReport,
  type PeopleList,
  type SheetOptions,
  type Source,
  type User,
} from '@fmm/core';
import { v7 as newId } from 'uuid';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { applyAll } from '../sync/apply-ops';
import { writeTo } from '../sync/writer';

/** Previews a list of people or, with `commit`, invites all of its good rows in one transaction. */
export async function inviteList(
  services: Services,
  admin: User,
  list: PeopleList,
  options: SheetOptions,
): Promise<InvitationReport> {
  const plan = (source: Source) => planInvitations(new SourceReader(source), list, options);
  if (!options.commit) return { ...(await readRecords(services, admin.orgId, plan)), committed: false };
  return writeTo(services, admin.orgId, async (writer) => {
    const planned = await writer.read(plan);
    const intents = planned.people.map(({ row: _row, ...person }): Intent => ['user create', newId(), person]);
    await applyAll(writer, admin, intents, services.now());
    return { ...planned, committed: true };
  });
}
