import { commands, ROLES } from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

// Written out here, and not taken from the code, so that a change to either side fails.
const ANYONE = ['stranger', 'admin', 'manager', 'technician', 'driver', 'viewer'];
const MEMBERS = ['admin', 'manager', 'technician', 'driver', 'viewer'];
const WRITERS = ['admin', 'manager', 'technician', 'driver'];
const MAINTAINERS = ['admin', 'manager', 'technician'];
const DRIVING = ['admin', 'manager', 'driver'];
const READERS = ['admin', 'manager', 'viewer'];
const MANAGERS = ['admin', 'manager'];
const ADMINS = ['admin'];
const SERVER = [];

const OPS = [
  [SERVER, 'organisation', 'create reopen'],
  [ADMINS, 'organisation', 'update close'],
  [ADMINS, 'unit', 'create update archive restore'],
  [ADMINS, 'user', 'create update renew delete'],
  [MEMBERS, 'user', 'leave rename chooseLanguage chooseSummary requestDeletion keep'],
  [MANAGERS, 'user', 'setHours'],
  [SERVER, 'user', 'join erase'],
  [MEMBERS, 'supportMessage', 'create'],
  [ADMINS, 'supportMessage', 'close'],

  [MAINTAINERS, 'asset', 'create update status move loan'],
  [MANAGERS, 'asset', 'delete reverse'],
  [MAINTAINERS, 'asset', 'updateMany'],
  [MANAGERS, 'asset', 'deleteMany reinstate'],
  [MAINTAINERS, 'assetField', 'create'],
  [MANAGERS, 'assetField', 'update delete'],
  [MANAGERS, 'writeOff', 'create reverse'],
  [MAINTAINERS, 'transfer', 'create receive refuse recall'],
  [MEMBERS, 'moveNotice', 'delete'],
  [SERVER, 'importMemory', 'save undo'],
  [MAINTAINERS, 'moveRequest', 'create withdraw'],
  [MANAGERS, 'moveRequest', 'approve decline'],
  [WRITERS, 'moveRequest', 'read'],
  [MAINTAINERS, 'paper', 'sign keep'],
  [ADMINS, 'letterhead', 'create'],
  [MAINTAINERS, 'custodian', 'create'],
  [MANAGERS, 'custodian', 'update retire restore'],
  [MAINTAINERS, 'handover', 'create'],
  [MANAGERS, 'unit', 'appoint'],
  [MAINTAINERS, 'unit', 'placeAssets renameRoom'],
  [MAINTAINERS, 'stocktake', 'create scan unscan correctRooms'],
  [MAINTAINERS, 'asset', 'found'],
  [MANAGERS, 'campaign', 'create update close delete'],
  [MANAGERS, 'stocktake', 'close accept delete'],

  [WRITERS, 'attachment', 'create update withdraw'],
  [MANAGERS, 'attachment', 'delete'],
  [SERVER, 'attachment', 'store fail'],

  [MAINTAINERS, 'equipment', 'create update tag'],
  [MANAGERS, 'equipment', 'delete'],
  [MAINTAINERS, 'equipment', 'replaceMeter'],
  [MAINTAINERS, 'vehicle', 'replaceMeter'],
  [WRITERS, 'meterReading', 'create'],
  [MANAGERS, 'meterReading', 'correct void'],
  [WRITERS, 'odometerReading', 'create'],
  [MANAGERS, 'odometerReading', 'correct void'],

  [WRITERS, 'workOrder', 'create update'],
  [MAINTAINERS, 'workOrder', 'status reassign answer'],
  [MANAGERS, 'workOrder', 'delete'],
  [WRITERS, 'comment', 'create'],
  [MAINTAINERS, 'costLine', 'create delete'],
  [MAINTAINERS, 'maintenanceRecord', 'create'],
  [MANAGERS, 'maintenanceRecord', 'delete'],
  [MANAGERS, 'notice', 'delete'],

  [MANAGERS, 'preventivePlan', 'create update delete skip postpone pause resume unrecord'],
  [MAINTAINERS, 'preventivePlan', 'open record'],
  [SERVER, 'preventivePlan', 'catchUp'],
  [MAINTAINERS, 'preventivePlan', 'check notFound uncheck'],
  [MAINTAINERS, 'round', 'create'],
  [MAINTAINERS, 'visit', 'create update'],
  [MANAGERS, 'visit', 'delete'],
  [MANAGERS, 'unit', 'nameLead'],
  [MANAGERS, 'planTemplate', 'create update delete apply'],
  [MANAGERS, 'holiday', 'create delete'],

  [MANAGERS, 'contract', 'create update status delete'],
  [MANAGERS, 'contractAdjustment', 'create delete'],
  [MANAGERS, 'budget', 'create update status close unclose delete'],
  [MANAGERS, 'expense', 'create update delete'],

  [MANAGERS, 'vehicle', 'create update delete'],
  [MANAGERS, 'route', 'create update delete'],
  [DRIVING, 'routeRun', 'create status correct'],
].flatMap(([roles, entity, ops]) => ops.split(' ').map((op) => [`${entity} ${op}`, roles]));

const ROUTES = Object.entries({
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'GET /auth/options': ANYONE,
  'GET /auth/return': ANYONE,
  'POST /auth/google': ANYONE,
  'POST /auth/link': ANYONE,
  'POST /auth/mail-link': ANYONE,
  'POST /auth/revoke': ANYONE,
  'GET /calendar/:token/agenda.ics': ANYONE,
  'GET /exports/organisation.zip': ANYONE,
  'GET /auth/me': MEMBERS,
  'POST /auth/join': MEMBERS,
  'POST /auth/erase': MEMBERS,
  'GET /auth/sessions': MEMBERS,
  'POST /auth/sessions/end': MEMBERS,
  'POST /organisations': MEMBERS,
  'GET /sync': MEMBERS,
  'POST /sync/ops': MEMBERS,
  'GET /events': MEMBERS,
  'GET /attachments/:id': MEMBERS,
  'GET /history/record': MEMBERS,
  'GET /history/records': MEMBERS,
  'GET /history/orders': MEMBERS,
  'GET /history/locations': MEMBERS,
  'GET /history/counts': MEMBERS,
  'GET /history/campaign': READERS,
  'GET /history/report': READERS,
  'GET /history/compliance': READERS,
  'GET /history/proof': READERS,
  'GET /calendar/holidays': MEMBERS,
  'GET /calendar/feed': MEMBERS,
  'POST /calendar/feed': MEMBERS,
  'POST /calendar/feed/revoke': MEMBERS,
  'POST /attachments': WRITERS,
  'GET /imports': MANAGERS,
  'POST /imports/:number/undo': MANAGERS,
  'POST /imports/assets': MANAGERS,
  'POST /imports/equipment': MANAGERS,
  'POST /imports/vehicles': MANAGERS,
  'POST /budgets/extract': MANAGERS,
  'GET /audit': ADMINS,
  'POST /imports/people': ADMINS,
  'GET /invitations/mail': ADMINS,
  'GET /users/:id/access': ADMINS,
  'POST /users/:id/link': ADMINS,
  'POST /users/:id/sessions/end': ADMINS,
  'POST /users/:id/erase': ADMINS,
  'POST /exports': ADMINS,
  'GET /server/health': ADMINS,
  'POST /server/key-copy': ADMINS,
  // Last, since it ends the sessions.
  'POST /auth/logout': MEMBERS,
});

const served = [];
const people = {};
let server;

beforeAll(async () => {
  const noteRoute = ({ method, url }) => void (method !== 'HEAD' && served.push(`${method} ${url}`));
  server = await startStandIn({ prepare: (app) => void app.addHook('onRoute', noteRoute) });
  const { admin, unitA } = await foundTestTown(server);
  for (const role of ROLES) people[role] = role === 'admin' ? admin : await admin.invite(role, [unitA]);
});
afterAll(() => server.stop());

test('every op and every route has its row', () => {
  expect(Object.keys(commands).sort()).toEqual(OPS.map(([name]) => name).sort());
  expect(served.sort()).toEqual(ROUTES.map(([name]) => name).sort());
});

// An op on nothing gets past the role's check only to fail on its payload or its record, so it changes nothing.
test.each(OPS)('%s is for %j', async (name, roles) => {
  const letIn = [];
  for (const role of ROLES) {
    const [{ result, reason }] = await people[role].send([name, newId(), { probe: true }]);
    expect(result).toBe('rejected');
    if (!reason.startsWith('Your role')) letIn.push(role);
  }
  expect(letIn).toEqual(roles);
});

test.each(ROUTES)('%s is for %j', async (name, roles) => {
  const [method, path] = name.replace(/:\w+/, newId()).split(' ');
  const letIn = [];
  for (const who of ANYONE) {
    const headers = who === 'stranger' ? {} : { authorization: `Bearer ${people[who].token}` };
    const { status, body } = await fetch(server.url + path, { method, headers });
    await body?.cancel();
    expect(status).toBeLessThan(500);
    if (status !== (who === 'stranger' ? 401 : 403)) letIn.push(who);
  }
  expect(letIn).toEqual(roles);
});
