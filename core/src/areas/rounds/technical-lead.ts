import { command } from '../../commands/command';
import { phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import { compareKeys } from '../../values/text';
import type { TechnicalLead } from './model';

const leadId = (unitId: string): string => derivedId('technical lead', unitId);

export const technicalLeadOf = (db: Reader, unitId: string): TechnicalLead | undefined =>
  db.get('technicalLead', leadId(unitId));

/** One person often answers for many buildings, so the one last named is worth offering. */
export const latestTechnicalLead = (db: Reader): TechnicalLead | undefined =>
  [...db.all('technicalLead')].sort((a, b) => compareKeys(b.updatedAt, a.updatedAt))[0];

/** Names who answers for the unit's maintenance, with their professional registration. A null name clears it. */
export const nameTechnicalLead = command({
  act: phrase('name a technical lead'),
  roles: MANAGERS,
  payload: field.shape({
    name: field.filledText('Name').nullable().defined(),
    registration: field.text('Professional registration').nullable(),
  }),
  run(ctx, unitId, { name, registration }) {
    const id = leadId(ctx.need('unit', unitId).id);
    if (name === null) return ctx.get('technicalLead', id) && ctx.remove('technicalLead', id);
    const lead = { unitId, name: name.trim(), registration: registration?.trim() || null };
    if (!ctx.revive('technicalLead', id, lead)) ctx.create('technicalLead', id, lead);
  },
});
