import { REPORT_KINDS, type Entity, type Reader } from '@fmm/core';
import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

const ROUTES = new URL('../../app/src/navigation/routes/', import.meta.url);

const SHOWS: Record<string, Entity> = {
  assets: 'asset',
  transfers: 'transfer',
  counts: 'stocktake',
  equipment: 'equipment',
  plans: 'preventivePlan',
  templates: 'planTemplate',
  'work-orders': 'workOrder',
  contracts: 'contract',
  budgets: 'budget',
  fleet: 'vehicle',
  routes: 'route',
  users: 'user',
};
const KINDS: Record<string, readonly string[]> = { reports: REPORT_KINDS, import: ['assets', 'equipment'] };

/** An address for every screen in the app's route tables, by its path. A record's screen needs a record to show. */
export function screenAddresses(db: Reader): [path: string, address: string][] {
  const tables = readdirSync(ROUTES).map((file) => readFileSync(new URL(file, ROUTES), 'utf8'));
  return [...tables.join('').matchAll(/path: '([^'*]*)'/g)].flatMap(([, path = '']): [string, string][] => {
    const [area = ''] = path.split('/');
    if (path.includes(':kind')) return (KINDS[area] ?? []).map((kind) => [`/${area}/${kind}`, `/${area}/${kind}`]);
    if (!path.includes(':id')) return [[`/${path}`, `/${path}`]];
    const record = db.all(SHOWS[area] as Entity).at(-1);
    return record ? [[`/${path}`, `/${path.replace(':id', record.id)}`]] : [];
  });
}

/** Goes to a screen as the browser's Forward button would, without a reload. Gives the time until it is painted. */
export function jumpTo(page: Page, address: string): Promise<number> {
  return page.evaluate(`new Promise((painted) => {
    const start = performance.now();
    const title = () => [...document.querySelectorAll('h1, h2')].find((each) => each.checkVisibility());
    const before = title();
    history.pushState(null, '', ${JSON.stringify(address)});
    dispatchEvent(new PopStateEvent('popstate'));
    const look = () => {
      const shown = title() && title() !== before;
      if (shown || performance.now() - start > 20000) setTimeout(() => painted(performance.now() - start));
      else requestAnimationFrame(look);
    };
    requestAnimationFrame(look);
  })`);
}
