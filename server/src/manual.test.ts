import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const ROOT = new URL('../../', import.meta.url);
const inFolder = (folder) => readdirSync(new URL(folder, ROOT)).map((name) => `${folder}/${name}`);
const read = (file) => readFileSync(new URL(file, ROOT), 'utf8');
const prose = (file) => read(file).replace(/```[^]*?```/g, '');
const found = (file, pattern) => [...prose(file).matchAll(pattern)].map(([, text]) => text);

const MANUAL = inFolder('docs').filter((file) => file.endsWith('.md'));
const PAGES = ['README.md', 'CHANGELOG.md', 'LOOK.md', 'bench/README.md', ...MANUAL];
const GUIDES = MANUAL.filter((file) => !/\/(api|architecture|developing|performance|operating|phone-app)\./.test(file));

const linksOf = (page) =>
  found(page, /\]\(([^)\s]+)\)/g)
    .map((link) => ({ link, url: new URL(link, new URL(page, ROOT)) }))
    .filter(({ url }) => url.protocol === 'file:');

const anchorsOf = (page) =>
  found(page, /^#+ (.*)$/gm).map((heading) => `#${heading.replace(/[^\w -]/g, '').replaceAll(' ', '-')}`.toLowerCase());

const unlinked = (files, pages) => {
  const linked = pages.flatMap(linksOf).map(({ url }) => url.pathname);
  return files.filter((file) => !linked.includes(new URL(file, ROOT).pathname));
};

test('every link leads to a file, and to a heading that it has', () => {
  const broken = PAGES.flatMap((page) =>
    linksOf(page)
      .filter(({ url }) => !existsSync(url) || (url.hash && !anchorsOf(url).includes(url.hash)))
      .map(({ link }) => `${page}: ${link}`),
  );
  expect(broken).toEqual([]);
});

test('the README leads to every page, and some page shows each picture', () => {
  expect(unlinked(MANUAL, ['README.md'])).toEqual([]);
  expect(unlinked(inFolder('docs/pictures'), PAGES)).toEqual([]);
});

test('what a guide sets in bold is written in the app', () => {
  const messages = [
    ...Object.keys(JSON.parse(read('languages/es.json'))),
    ...Object.values(JSON.parse(read('languages/en.json'))),
  ].join('\n');
  const unknown = GUIDES.flatMap((page) =>
    found(page, /\*\*(.+?)\*\*/g)
      .filter((name) => !messages.includes(name))
      .map((name) => `${page}: ${name}`),
  );
  expect(unknown).toEqual([]);
});
