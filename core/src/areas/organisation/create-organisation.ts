import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { ENGLISH } from '../../language/language';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { ADMINS, SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { unknownCurrencyDoubt } from '../../values/money';
import { isTimeZone } from '../../values/zones';
import { MONDAY_TO_FRIDAY } from '../calendar/model';
import { setWorkingDays, workingDaysField } from '../calendar/working-days';
import { languageField } from './language-field';
import { NO_MOVE_RULES, NO_PREFERENCES } from './model';

const organisationFields = {
  name: field.filledText('Name'),
  timeZone: field
    .text('Time zone', 64)
    .test(
      'zone',
      coded('organisation.badTimeZone', 'Time zone must be a name such as Europe/Lisbon'),
      (name) => name == null || isTimeZone(name),
    ),
  currency: field.text('Currency', 3).matches(/^[A-Z]{3}$/, {
    message: coded('organisation.badCurrency', 'Currency must be a three-letter code such as EUR'),
  }),
  language: languageField,
};

export const newOrganisationSchema = field.shape({
  ...organisationFields,
  name: organisationFields.name.required(),
  firstUnit: field.filledText('First unit').required(),
});

export const createOrganisation = command({
  act: phrase('create an organisation'),
  roles: SERVER_ONLY,
  payload: newOrganisationSchema.shape({
    unitId: field.id('Unit').required(),
    founderId: field.id('Founder').required(),
    founderName: field.text('Name').required(),
    founderEmail: field.text('E-mail', 254).nullable(),
  }),
  run(ctx, id, payload) {
    const { name, timeZone = 'UTC', currency = 'USD', language = ENGLISH.tag } = payload;
    ctx.create('organisation', id, {
      name: name.trim(),
      timeZone,
      currency,
      language,
      workingDays: MONDAY_TO_FRIDAY,
      closedAt: null,
      ...NO_MOVE_RULES,
    });
    ctx.create('unit', payload.unitId, { name: payload.firstUnit.trim(), address: null, archivedAt: null });
    ctx.create('user', payload.founderId, {
      email: payload.founderEmail ?? null,
      displayName: payload.founderName,
      ...NO_PREFERENCES,
      role: 'admin',
      unitIds: [],
      active: true,
      deactivations: 0,
      invitedAt: null,
      joinedAt: ctx.now,
      leftAt: null,
      deletionRequestedAt: null,
      erasedAt: null,
    });
  },
});

/** Contracts are left out, since each keeps its own currency. */
const hasAmounts = (ctx: Context): boolean =>
  ctx.mayLack('costLine') ||
  ctx.all('costLine').length > 0 ||
  ctx.all('maintenanceRecord').some(({ costCents }) => costCents > 0) ||
  ctx.all('asset').some(({ valueCents }) => valueCents !== null);

function currencyChangeDoubt(ctx: Context, currency: string | undefined): string | null {
  const old = ctx.organisation.currency;
  if (!currency || currency === old) return null;
  const doubts = [
    unknownCurrencyDoubt(currency),
    hasAmounts(ctx) &&
      t('Values and costs entered in {old} will be shown as {currency}, without being converted.', { old, currency }),
    ctx.all('contract').some((contract) => contract.currency === old) &&
      t('Existing contracts stay in {old}.', { old }),
  ];
  return doubts.filter(Boolean).join(' ') || null;
}

/**
 * Changes the organisation's settings. After a change of zone, orders keep their due day. A change of currency converts
 * no amounts.
 */
export const updateOrganisation = command({
  act: phrase("change the organisation's details"),
  roles: ADMINS,
  payload: field.shape({
    ...organisationFields,
    workingDays: workingDaysField,
    movesNeedApproval: field.flag("Technicians' moves need approval"),
    movesNeedReceipt: field.flag('Moves need a receipt'),
  }),
  run(ctx, id, { workingDays, ...changes }) {
    ctx.need('organisation', id);
    if (workingDays) setWorkingDays(ctx, workingDays);
    ctx.update('organisation', id, { ...changes, name: changes.name?.trim() });
  },
  doubt: (ctx, _id, { currency }) => currencyChangeDoubt(ctx, currency),
});
