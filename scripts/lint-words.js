const MARKED = /^(t|phrase|coded|reject|conflict)$/;
const NAVIGATES = /^(navigate|push|replace|popTo)$/;
const IS_WORDS = "/^[A-Z][a-z'-]*( |[.?:…]|$)|[a-z]{2,} [a-z]+ [a-z]{2,}/";
const HAS_WORDS = '/[A-Za-z]{2,} | [a-z]{2,}/';

/** Where text is no sentence for a user, or is marked for translation already. */
const EXEMPT = [
  `CallExpression[callee.name=${MARKED}] > *`,
  `CallExpression[callee.object.name='field'] > :first-child`,
  `CallExpression[callee.object.name=/^nav/][callee.property.name=${NAVIGATES}] > *`,
  'CallExpression[callee.object.name=/^(log|console)$/] *',
  "CallExpression[callee.object.property.name='log'] *",
  'NewExpression[callee.name=/^(Error|RegExp|SetupError)$/] *',
  'TaggedTemplateExpression > * > TemplateElement',
  'TSLiteralType *',
  'Property > .key',
  "Property[key.name='opens'] > .value",
].join(', ');

const message = 'Words for a person go through t, phrase or coded, so that they can be translated.';

/** Entries for ESLint's `no-restricted-syntax`. */
export const UNTRANSLATED_WORDS = [
  { selector: `Literal[value=${IS_WORDS}][value.length>1]:not(${EXEMPT})`, message },
  { selector: `TemplateElement[value.cooked=${HAS_WORDS}]:not(${EXEMPT})`, message },
  { selector: 'JSXText[value=/[A-Za-z]{2}/]', message },
  {
    selector: "CallExpression[callee.name='t']:not(:function *)",
    message: 'This would keep the language that was spoken at the start. Use phrase here, and t where it is shown.',
  },
];
