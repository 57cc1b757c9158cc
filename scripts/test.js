import { run } from './steps.js';

await import('./build.js');
(await import('./ensure-browser.js')).ensureBrowser();

for (const script of ['lint', 'types', 'test:screens', 'test:unit', 'test:e2e']) run(`npm run ${script}`);
