import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { root } from './steps.js';

const LIBRARY = join(root, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const FONT = join(root, 'app/generated/Ionicons.ttf');

async function quotedWordsIn(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
}

/**
 * Makes a font of only the icons that the app names, and gives its path. The whole font would be a quarter of a
 * browser's first download. So an icon's name must be written out in the source, and never put together.
 */
export async function buildIconFont() {
  const named = await quotedWordsIn(join(root, 'app/src'));
  const glyphs = JSON.parse(await readFile(join(LIBRARY, 'glyphmaps/Ionicons.json'), 'utf8'));
  const used = Object.keys(glyphs).filter((name) => named.has(name));
  const whole = await readFile(join(LIBRARY, 'Fonts/Ionicons.ttf'));
  await mkdir(dirname(FONT), { recursive: true });
  await writeFile(FONT, await subsetFont(whole, String.fromCodePoint(...used.map((name) => glyphs[name]))));
  return FONT;
}
