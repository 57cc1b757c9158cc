// Brings the files in `languages` into line with the source. With --check it changes nothing, and fails on any gap.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { messagesInSource, problemsWith } from './catalogues.js';
import { root } from './steps.js';

const folder = join(root, 'languages');
const checking = process.argv.includes('--check');
const { messages, problems } = messagesInSource(root);

for (const name of readdirSync(folder).filter((each) => each.endsWith('.json'))) {
  const file = join(folder, name);
  const stored = readFileSync(file, 'utf8');
  const catalogue = JSON.parse(stored);
  // English needs only what has a code, so that stored and sent messages can be worded for the reader's country.
  const entries =
    name === 'en.json'
      ? messages.filter(({ code, text }) => code !== text).map(({ code, text }) => [code, text])
      : messages.map(({ code }) => [code, catalogue[code] ?? '']);
  const wanted = `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
  if (!checking) writeFileSync(file, wanted);
  else if (wanted !== stored) problems.push(`${name} is out of date. Run "npm run languages".`);
  if (name !== 'en.json') problems.push(...problemsWith(messages, catalogue).map((problem) => `${name}: ${problem}`));
}

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
