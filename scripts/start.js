await import('./build.js');
await import('../dist/cli.js');
