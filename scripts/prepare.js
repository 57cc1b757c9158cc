// npm runs this after installing in a checkout, before packing, and when installing from a git address.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildWhatIsStale } from './builds.js';
import { install, noteInstalled, root } from './steps.js';

const hasTools = existsSync(join(root, 'node_modules/esbuild'));
await (hasTools && ['install', 'ci'].includes(process.env.npm_command) ? noteInstalled() : install());
await buildWhatIsStale();
