import { join } from 'node:path';
import { EXPO_ENV, root, run } from './steps.js';

// The phone bundles catch imports that only the web accepts, and their bytecode syntax that Hermes doesn't.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasHermesCompiler)
  console.warn('Hermes has no compiler for this processor, so the phone bundles stay JavaScript.');
const form = hasHermesCompiler ? '' : '--no-bytecode --no-minify';
run(`npx expo export --platform android --platform ios ${form} --output-dir .expo/phone-bundles`, {
  cwd: join(root, 'app'),
  env: EXPO_ENV,
});
