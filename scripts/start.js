await import('./build.js');
// With no command, as in a plain `npm start`, it serves.
if (process.argv.length === 2) process.argv.push('serve');
await import('../dist/cli.js');
