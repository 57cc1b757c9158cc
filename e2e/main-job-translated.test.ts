import { addDays } from '@fmm/core';
import { workbookOf } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { SMALL_PHONE } from './support/accessibility';
import { newId, setUpApp, TestClient } from './support/harness';
import { translatorFor } from './support/translations';
import { upload } from './support/upload';

const app = setUpApp();

const REGISTER = workbookOf({
  Sample: [
    ['Plaqueta', 'Descrição', 'Unidade', 'Valor'],
    ['000001', 'Mesa', 'Escola', 1234.5],
    ['000002', 'Armario', 'Escola', 71_000],
  ],
});

test.each([
  ['pt-BR', 'pt-BR', '71.000,00'],
  ['es', 'es-PE', '71,000.00'],
])('the main job, and a service with a failed step, in %s', async (tag, locale, shownValue) => {
  const say = translatorFor(tag, locale);
  const founder = await TestClient.signIn(app.server, `${newId()}@example.org`);
  const phone = await app.visit(founder, '/', { locale, viewport: SMALL_PHONE });
  const picture = (name: string) => phone.screenshot(`${tag}-${name}`);
  await phone.fill({ [say('Organisation name')]: 'Sample Town', [say('First unit')]: 'Central' });
  await picture('1-create');
  await phone.tap(say('Create organisation'));
  await phone.tap(say('Import your assets'));
  await upload(phone, say('Choose a file'), 'register.xlsx', REGISTER);
  await phone.tap(say('Create {count, plural, one {# unit} other {# units}}', { count: 1 }));
  const importRows = say('Import {count, plural, one {# row} other {# rows}}', { count: 2 });
  await phone.sees(importRows);
  await picture('2-import');
  await phone.tap(importRows);
  await phone.tap(say('Show assets'));
  await phone.sees('Armario');

  await phone.goOffline(say('Offline'));
  await phone.page.reload();
  await phone.tap('000002');
  await phone.sees(shownValue);
  await phone.tap(say('Move'));
  await phone.choose(say('Destination'), 'Central');
  await phone.fill({ [say('Reason')]: 'Reforma' });
  await picture('3-move');
  await phone.tap(say('Move asset'));
  await phone.sees(say('{count, plural, one {# change pending} other {# changes pending}}', { count: 1 }));
  await picture('4-moved');
  await phone.goOnline(say('Offline'));
  const moved = await founder.records();
  const { id: unitId } = moved.find('unit', 'name', 'Central')[0];
  expect(moved.all('organisation')).toMatchObject([{ language: tag }]);
  expect(moved.find('asset', 'tag', '000002')).toMatchObject([{ unitId, valueCents: 7_100_000 }]);

  const targetId = await founder.add('equipment', { name: 'Extintor 1', unitId });
  await phone.open('/plans');
  await phone.tap(say('Apply a template'));
  await phone.choose(say('Template'), say('Extinguisher inspection'));
  await phone.tap(new RegExp(`^${say('Machines')}`));
  await phone.tap('Extintor 1');
  await phone.tap(say('optionSheet.done'));
  await phone.fill({ [say('First due date')]: addDays(app.server.services.now().slice(0, 10), 2) });
  await picture('5-template');
  await phone.tap(say('Create plans'));
  await expect.poll(async () => (await founder.records()).all('workOrder'), { timeout: 30_000 }).toHaveLength(1);
  await phone.open(`/equipment/${targetId}`);
  await phone.goOffline(say('Offline'));
  await phone.tap(say('work.start'));
  const answers = (code: string) => phone.page.getByRole('group').getByRole('button', { name: say(code), exact: true });
  for (const step of [0, 1, 2, 3]) await phone.tap(answers('answer.pass').nth(step));
  await phone.tap(
    phone.page
      .getByRole('group', { name: say('The gauge is in the green') })
      .getByRole('button', { name: say('answer.fail') }),
  );
  await picture('6-failing');
  await phone.tap(say('Mark as failed'));
  await picture('7-checklist');
  await phone.tap(say('order.finish'));
  await phone.fill({ [say('Note')]: 'Manómetro' });
  await picture('8-finish');
  await phone.tap(say('Finish order'));
  await phone.sees(say('Order finished'));
  await phone.goOnline(say('Offline'));

  const [corrective] = (await founder.records()).find('workOrder', 'type', 'corrective');
  await phone.open(`/work-orders/${corrective.id}`);
  await phone.sees(say('The gauge is in the green'));
  await picture('9-corrective');
  await phone.open('/');
  await phone.sees('Sample Town');
  await picture('10-home');
});
