import { command } from '../commands/command';
import * as field from '../values/fields';
import { isTimeZone } from '../values/zones';
import { ADMINS, SERVER_ONLY } from './model';

const organisationFields = {
  name: field.filledText('Name'),
  timeZone: field
    .text('Time zone', 64)
    .test('zone', 'Time zone must be a name such as Europe/Lisbon', (name) => name == null || isTimeZone(name)),
  currency: field.text('Currency', 3).matches(/^[A-Z]{3}$/, 'Currency must be a three-letter code such as EUR'),
};

export const newOrganisationSchema = field.shape({
  ...organisationFields,
  name: organisationFields.name.required(),
  firstUnit: field.filledText('First unit').required(),
});

export const createOrganisation = command({
  act: 'create an organisation',
  roles: SERVER_ONLY,
  payload: newOrganisationSchema.shape({
    unitId: field.id('Unit').required(),
    founderId: field.id('Founder').required(),
    founderName: field.text('Name').required(),
    founderEmail: field.text('E-mail', 254).nullable(),
  }),
  run(ctx, id, payload) {
    const { name, timeZone = 'UTC', currency = 'USD' } = payload;
    ctx.create('organisation', id, { name: name.trim(), timeZone, currency });
    ctx.create('unit', payload.unitId, { name: payload.firstUnit.trim(), address: null, archivedAt: null });
    ctx.create('user', payload.founderId, {
      email: payload.founderEmail ?? null,
      displayName: payload.founderName,
      role: 'admin',
      unitIds: [],
      active: true,
      invitedAt: null,
      joinedAt: ctx.now,
      leftAt: null,
      deletionRequestedAt: null,
      erasedAt: null,
    });
  },
});

export const updateOrganisation = command({
  act: "change the organisation's details",
  roles: ADMINS,
  payload: field.shape(organisationFields),
  run(ctx, id, changes) {
    ctx.need('organisation', id);
    ctx.update('organisation', id, { ...changes, name: changes.name?.trim() });
  },
});
