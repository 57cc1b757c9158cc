import { whenStale } from './steps.js';

export async function buildWhatIsStale() {
  const shared = ['package-lock.json', 'core/src', 'languages'];
  await whenStale(
    'dist/.server-built',
    [...shared, 'server/src', 'package.json', 'scripts/build-server.js'],
    async () => (await import('./build-server.js')).buildServer(),
  );
  await whenStale(
    'dist/.web-built',
    [
      ...shared,
      'app/src',
      'app/public',
      'app/App.tsx',
      'app/index.ts',
      'app/app.json',
      'app/app.config.js',
      'app/assets',
      'app/babel.config.js',
      'app/metro.config.js',
      'scripts/build-web.js',
      'scripts/build-languages.js',
      'scripts/build-icon-font.js',
    ],
    async () => (await import('./build-web.js')).buildWeb(),
  );
}
