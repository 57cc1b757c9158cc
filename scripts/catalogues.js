import {
  isArgumentElement,
  isLiteralElement,
  isPoundElement,
  isSelectElement,
  parse,
} from '@formatjs/icu-messageformat-parser';
import { GettextExtractor, JsExtractors } from 'gettext-extractor';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIELDS = 'text filledText id date dateOrInstant decimal whole cents flag choice list ids'.split(' ');
const CODE = /^[a-z]\w*(\.\w+)+$/;

export const parsed = (text) => parse(text, { ignoreTag: true });

function permissionPrompts(root) {
  const file = join(root, 'app/app.json');
  const { infoPlist } = JSON.parse(readFileSync(file, 'utf8')).expo.ios;
  return Object.values(infoPlist).map((text) => ({ code: text, text, files: [file] }));
}

/** Each message of the source as `{ code, text, files }`, in the order of their codes, and what is wrong with them. */
export function messagesInSource(root) {
  const found = (names, positions) => {
    const extractor = new GettextExtractor();
    extractor
      .createJsParser([JsExtractors.callExpression(names, { arguments: positions })])
      .parseFilesGlob('{core,server,app}/src/**/*.{ts,tsx}', {
        cwd: root,
        absolute: true,
        ignore: ['**/*.test.*', '**/testing/**'],
      });
    return extractor
      .getMessages()
      .map(({ context, text, references }) => ({ code: context ?? text, text, files: references }));
  };
  const withCodes = found(['coded', 'reject', 'conflict'], { context: 0, text: 1 });
  // A field that only programs send is labelled with its own name, which no language changes.
  const labels = found(
    FIELDS.map((name) => `field.${name}`),
    { text: 0 },
  ).filter(({ text }) => /^[A-Z]/.test(text));

  const problems = withCodes
    .filter(({ code }) => !CODE.test(code))
    .map(({ code, files }) => `${files[0]}: "${code}" is no code like "asset.tagTaken"`);
  const byCode = new Map();
  for (const message of [...withCodes, ...labels, ...permissionPrompts(root), ...found(['t', 'phrase'], { text: 0 })]) {
    const same = byCode.get(message.code);
    if (same && same.text !== message.text) problems.push(`${message.files[0]}: "${message.code}" has two texts`);
    byCode.set(message.code, { ...message, files: [...(same?.files ?? []), ...message.files] });
  }
  return { messages: [...byCode.values()].sort((a, b) => (a.code < b.code ? -1 : 1)), problems };
}

/** The parameters of a message, each with how it is used, and the cases that its choices tell apart. */
function partsOf(elements, found = { parameters: new Set(), cases: new Set() }) {
  for (const element of elements) {
    if (isLiteralElement(element) || isPoundElement(element)) continue;
    const { value: name, options = {} } = element;
    const isChoice = isSelectElement(element);
    found.parameters.add(isArgumentElement(element) || isChoice ? name : `${name} as a number`);
    for (const [option, { value }] of Object.entries(options)) {
      if (isChoice) found.cases.add(`${name} ${option}`);
      partsOf(value, found);
    }
  }
  return found;
}

const listed = (names) => [...names].sort().join(', ');

/** What a language's file lacks or gets wrong. It may tell more cases apart than English does. */
export function problemsWith(messages, catalogue) {
  return messages.flatMap(({ code, text }) => {
    if (!catalogue[code]) return `no translation of "${code}"`;
    try {
      const [wanted, given] = [partsOf(parsed(text)), partsOf(parsed(catalogue[code]))];
      if (listed(wanted.parameters) !== listed(given.parameters))
        return `"${code}" has the parameters (${listed(wanted.parameters)}), but its translation has (${listed(given.parameters)})`;
      return [...wanted.cases]
        .filter((each) => !given.cases.has(each))
        .map((each) => `"${code}" lacks the case ${each}`);
    } catch (error) {
      return `"${code}" or its translation is not valid ICU: ${error.message}`;
    }
  });
}
