import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { buildIconFont } from './build-icon-font.js';
import { buildLanguages } from './build-languages.js';
import { AS_PROGRESS, EXPO_ENV, root, run } from './steps.js';

const web = join(root, 'dist/web');

/** Files that libraries would otherwise fetch from a CDN. */
const VENDORED = {
  'zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  'pdf-lib.min.mjs': '@cantoo/pdf-lib/dist/pdf-lib.esm.min.js',
  'pdf.min.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
};

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
  );
}

export async function buildWeb() {
  console.error('Building the web app…');
  run('npx expo export --platform web --output-dir dist', {
    cwd: join(root, 'app'),
    env: { ...EXPO_ENV, ICON_FONT: await buildIconFont() },
    stdio: AS_PROGRESS,
  });
  await rm(web, { recursive: true, force: true });
  await rename(join(root, 'app/dist'), web);
  for (const [name, source] of Object.entries(VENDORED))
    await cp(join(root, 'node_modules', source), join(web, 'vendor', name));
  const keepLanguages = await buildLanguages(web);
  await generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,wasm,png,svg,json}'],
    globIgnores: ['languages/**'],
    importScripts: [keepLanguages],
    swDest: join(web, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(auth|exports|health)\b/, /\.\w+$/],
    maximumFileSizeToCacheInBytes: 10_000_000,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  const files = await readdir(web, { recursive: true });
  await Promise.all(
    files.filter((name) => /\.(m?js|css|ttf|wasm|json)$/.test(name)).map((name) => precompress(join(web, name))),
  );
}
