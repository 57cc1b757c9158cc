import { addDays, assetsByTag, LABEL_STOCKS } from '@fmm/core';
import { foundTestTown, startDemo, startStandIn, TestClient, workbookOf, type StandIn } from '@fmm/server/testing';
import { execFileSync } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WEB_ROOT } from '../support/browser';
import { byPosition, codesIn, DOTS_PER_INCH, dotsOffPaper } from '../support/label-reading';
import { jumpTo, screenAddresses } from '../support/screen-addresses';
import { startFirefox, startWebKit } from './engines';
import { lineTo } from './line';
import { Visitor } from './visitor';

const NAMES = ['Cadeira giratória', 'Γραφείο', 'Шкаф', 'مكتب'];
const REGISTER = workbookOf({
  Register: [
    ['Asset tag', 'Description', 'Site'],
    ...Array.from({ length: 21 }, (_, at) => [`T${101 + at}`, NAMES[at % NAMES.length], 'Unit A']),
  ],
});
const today = new Date().toISOString().slice(0, 10);

describe.each([
  ['WebKit', startWebKit],
  ['Firefox', startFirefox],
])('%s', (_name, startEngine) => {
  async function arrive(server: StandIn, { token, user }: TestClient) {
    const [line, engine] = await Promise.all([lineTo(server.url), startEngine()]);
    onTestFinished(async () => {
      await engine.close();
      line.close();
      await server.stop();
    });
    await engine.open(line.url);
    await expect.poll(() => engine.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
    await engine.evaluate(
      `localStorage.session = ${JSON.stringify(JSON.stringify({ server: line.url, token, user }))}`,
    );
    await engine.reload();
    return { line, engine, person: new Visitor(engine) };
  }

  test('a register is imported; then, offline, labels are made, an asset is moved and a service is finished', async () => {
    const server = await startStandIn({ webRoot: WEB_ROOT });
    const { admin, unitA, unitB } = await foundTestTown(server);
    const boiler = await admin.add('equipment', { name: 'Boiler', unitId: unitA });
    const plan = { title: 'Check the pressure', intervalDays: 30, nextDueAt: today, assigneeId: admin.user.id };
    await admin.add('preventivePlan', { ...plan, targetType: 'equipment', targetId: boiler });
    const { line, engine, person } = await arrive(server, admin);
    await person.tap('Import your assets');
    await person.upload('Choose a file', 'register.xlsx', REGISTER);
    await person.tap('Import 21 rows', 'Show assets');
    await person.sees('T101');
    const assets = assetsByTag((await admin.records()).all('asset'));

    line.cut();
    await engine.open(`${line.url}/labels?unit=${unitA}`);
    await person.sees('21 labels on 1 sheet');
    const input = await person.download('Save as PDF');
    const sheet = execFileSync('pdftoppm', ['-png', '-r', String(DOTS_PER_INCH), '-'], { input, maxBuffer: Infinity });
    expect(dotsOffPaper(sheet, LABEL_STOCKS.l7160)).toBeLessThanOrEqual(1);
    expect(byPosition(await codesIn(sheet), LABEL_STOCKS.l7160)).toEqual(assets.map(({ qrValue }) => qrValue));

    await person.tap('Home', '21 assets');
    await person.type({ Search: 'T121' });
    await person.tap('T121', 'Move', 'Unit B');
    await person.type({ Reason: 'Needed at reception' });
    await person.tap('Move asset', 'Home', 'Work orders', 'Check the pressure', 'Start', 'Finish');
    await person.type({ Note: 'Pressure is 1.5 bar' });
    await person.tap('Finish order');
    await person.sees('Work done');
    await engine.reload();
    await person.sees('Pressure is 1.5 bar');
    await person.sees('changes pending');

    line.mend();
    const recorded = async () => (await admin.records()).all('maintenanceRecord');
    await expect.poll(recorded).toMatchObject([{ kind: 'preventive', notes: 'Pressure is 1.5 bar' }]);
    const done = await admin.records();
    expect(done.all('assetMovement')).toMatchObject([{ toUnitId: unitB, reason: 'Needed at reception' }]);
    expect(done.all('preventivePlan')).toMatchObject([{ nextDueAt: addDays(today, 30) }]);
  });

  test('every screen opens', async () => {
    const server = await startDemo('0', WEB_ROOT);
    const admin = await TestClient.signIn(server, 'admin@example.org');
    const { engine, person } = await arrive(server, admin);
    await person.sees('Sample Admin');
    for (const [path, address] of screenAddresses(await admin.records())) {
      if (path === '/') continue;
      await jumpTo(engine, address);
      expect(await engine.evaluate('document.body.innerText'), path).not.toContain('Something went wrong');
      await jumpTo(engine, '/');
      // WebKit lets a page change its address only 100 times in ten seconds.
      await pause(500);
    }
  });
});
