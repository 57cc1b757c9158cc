import { isArgumentElement, isLiteralElement, isPoundElement, parse } from '@formatjs/icu-messageformat-parser';
import { GettextExtractor, JsExtractors } from 'gettext-extractor';

const FIELDS = 'text filledText id date dateOrInstant decimal whole cents flag choice list ids'.split(' ');
const CODE = /^[a-z]\w*(\.\w+)+$/;

export const parsed = (text) => parse(text, { ignoreTag: true });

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
  for (const message of [...withCodes, ...labels, ...found(['t', 'phrase'], { text: 0 })]) {
    const same = byCode.get(message.code);
    if (same && same.text !== message.text) problems.push(`${message.files[0]}: "${message.code}" has two texts`);
    byCode.set(message.code, { ...message, files: [...(same?.files ?? []), ...message.files] });
  }
  return { messages: [...byCode.values()].sort((a, b) => (a.code < b.code ? -1 : 1)), problems };
}

/** The parameters of a message. Those that are shown as numbers, and the cases of a choice, must match too. */
function parametersOf(elements, found = new Set()) {
  for (const element of elements) {
    if (isLiteralElement(element) || isPoundElement(element)) continue;
    found.add(
      isArgumentElement(element)
        ? element.value
        : `${element.value}:${'options' in element && !('pluralType' in element) ? Object.keys(element.options).sort().join('|') : 'number'}`,
    );
    for (const { value } of Object.values(element.options ?? {})) parametersOf(value, found);
  }
  return found;
}

const signatureOf = (text) => [...parametersOf(parsed(text))].sort().join(', ');

/** What a language's file lacks or gets wrong. */
export function problemsWith(messages, catalogue) {
  return messages.flatMap(({ code, text }) => {
    if (!catalogue[code]) return `no translation of "${code}"`;
    try {
      const [wanted, given] = [signatureOf(text), signatureOf(catalogue[code])];
      return wanted === given ? [] : `"${code}" has the parameters (${wanted}), but its translation has (${given})`;
    } catch (error) {
      return `"${code}" or its translation is not valid ICU: ${error.message}`;
    }
  });
}
