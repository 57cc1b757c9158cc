import { build, stop } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { root } from './steps.js';

/** Writes a file under a name that changes with its content, and gives its address. */
async function publish(web, name, ending, content) {
  const file = `/languages/${name}.${createHash('md5').update(content).digest('hex')}.${ending}`;
  await writeFile(join(web, file), content);
  return file;
}

async function publishLanguage(web, name) {
  const tag = basename(name, '.json');
  const catalogue = JSON.parse(await readFile(join(root, 'languages', name), 'utf8'));
  const file = await publish(web, tag, 'json', JSON.stringify(catalogue));
  return { tag, name: catalogue['language.ownName'] || tag, file };
}

/** Adds the languages to the web app, and gives the address of the service worker's script that keeps them. */
export async function buildLanguages(web) {
  await mkdir(join(web, 'languages'));
  const names = (await readdir(join(root, 'languages'))).filter((name) => name.endsWith('.json')).sort();
  const list = JSON.stringify(await Promise.all(names.map((name) => publishLanguage(web, name))));

  const page = join(web, 'index.html');
  const listed = `<script id="languages" type="application/json">${list}</script></head>`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', listed));

  const { outputFiles } = await build({
    entryPoints: [join(root, 'app/src/services/languages/keep-languages.worker.ts')],
    define: { LANGUAGES: list },
    bundle: true,
    minify: true,
    write: false,
  });
  await stop();
  return publish(web, 'keep-languages', 'js', outputFiles[0].text);
}
