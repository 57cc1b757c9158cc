import { REPORT_KINDS, type Entity, type Reader } from '@fmm/core';
import { readdirSync, readFileSync } from 'node:fs';

const ROUTES = new URL('../../app/src/navigation/routes/', import.meta.url);

const SHOWS: Record<string, Entity> = {
  assets: 'asset',
  transfers: 'transfer',
  'write-offs': 'writeOff',
  requests: 'moveRequest',
  custodians: 'custodian',
  handovers: 'handover',
  units: 'unit',
  counts: 'stocktake',
  campaigns: 'campaign',
  equipment: 'equipment',
  plans: 'preventivePlan',
  templates: 'planTemplate',
  rounds: 'round',
  visits: 'visit',
  'work-orders': 'workOrder',
  contracts: 'contract',
  budgets: 'budget',
  fleet: 'vehicle',
  routes: 'route',
  users: 'user',
};
const KINDS: Record<string, readonly string[]> = { reports: REPORT_KINDS, import: ['assets', 'equipment'] };

/** One of each kind of sheet and dialog: where it is, and the taps that bring it up. */
export const SHEETS: [path: string, ...taps: (string | RegExp)[]][] = [
  ['/audit-log', 'User'],
  ['/assets/:id', 'Move', 'Move asset'],
  ['/assets/:id', 'Status'],
  ['/transfers/:id', 'Sign', 'Save signature'],
  ['/plans/form', /^Equipment or vehicle/],
  ['/plans/:id', 'Postpone'],
  ['/plans/:id', 'Skip'],
  ['/plans', 'Select', 'Select all', 'Assign'],
  ['/plans', 'Select', 'Select all', 'Edit'],
  ['/users/form', /^Units/],
  ['/units', 'Add unit', 'Save'],
  ['/audit-log', /Signed in/],
  ['/settings', 'Contact support'],
  ['/settings', 'Request account deletion'],
];

/** An address for every screen in the app's route tables, by its path. A record's screen needs a record to show. */
export function screenAddresses(db: Reader): [path: string, address: string][] {
  const tables = readdirSync(ROUTES).map((file) => readFileSync(new URL(file, ROUTES), 'utf8'));
  return [...tables.join('').matchAll(/path: '([^'*]*)'/g)].flatMap(([, path = '']): [string, string][] => {
    const [area = ''] = path.split('/');
    if (path.includes(':kind')) return (KINDS[area] ?? []).map((kind) => [`/${area}/${kind}`, `/${area}/${kind}`]);
    const round = ['agenda/round', 'compliance/proof'].includes(path) && db.all('round').at(-1);
    if (round) return [[`/${path}`, `/${path}?unit=${round.unitId}&work=${encodeURIComponent(round.title)}`]];
    // An import is no record, so its number can't be found here.
    if (path.includes(':number')) return [];
    if (!path.includes(':id')) return [[`/${path}`, `/${path}`]];
    const record = db.all(SHOWS[area] as Entity).at(-1);
    return record ? [[`/${path}`, `/${path.replace(':id', record.id)}`]] : [];
  });
}

/** Goes to a screen as the browser's Forward button would, without a reload. Gives the time until it is painted. */
export function jumpTo(
  page: { evaluate<T>(expression: string): Promise<T> },
  address: string,
  patienceMs = 20_000,
): Promise<number> {
  return page.evaluate(`new Promise((painted, failed) => {
    const start = performance.now();
    const title = () => [...document.querySelectorAll('h1, h2')].find((each) => each.checkVisibility());
    const before = title();
    history.pushState(null, '', ${JSON.stringify(address)});
    dispatchEvent(new PopStateEvent('popstate'));
    const look = () => {
      if (title() && title() !== before) setTimeout(() => painted(performance.now() - start));
      else if (performance.now() - start > ${patienceMs})
        failed(new Error('No screen appeared at ' + ${JSON.stringify(address)} + '. The page says: ' + document.body.innerText));
      else requestAnimationFrame(look);
    };
    requestAnimationFrame(look);
  })`);
}
