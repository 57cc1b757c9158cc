import { run } from './steps.js';

await import('./build.js');
(await import('./ensure-browser.js')).ensureBrowser();

run('tsx e2e/support/write-pictures.ts');
