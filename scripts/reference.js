// Gathers what /openapi.json takes from core's source: the commands' comments, and the types of records and replies.
// Neither exists at run time. With --check it changes nothing, and fails if the stored file is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  LiteralType,
  SchemaGenerator,
  UnionType,
} from 'ts-json-schema-generator';
import ts from 'typescript';
import { commandComments } from './command-comments.js';
import { root } from './steps.js';

const CORE = join(root, 'core/src/index.ts');
const STORED = join(root, 'server/src/openapi/from-source.json');

/** What the pattern captures in a folder's sources. */
function namesIn(folder, pattern) {
  const files = readdirSync(join(root, folder), { recursive: true }).filter((name) => /(?<!\.test)\.ts$/.test(name));
  const matches = files.flatMap((name) => [...readFileSync(join(root, folder, name), 'utf8').matchAll(pattern)]);
  return [...new Set(matches.map(([, name]) => name))].sort();
}

const config = {
  ...DEFAULT_CONFIG,
  path: CORE,
  tsconfig: join(root, 'core/tsconfig.json'),
  additionalProperties: true,
  skipTypeCheck: true,
  sortProps: false,
  topRef: false,
};
const program = createProgram(config);
const typeAt = (node) => program.getTypeChecker().getTypeAtLocation(node);
// The generator can't follow the spreads and calls from which a choice of words may be derived, but the compiler can.
const choices = {
  supportsNode: (node) => typeAt(node).isUnion() && typeAt(node).types.every((each) => each.isStringLiteral()),
  createType: (node) =>
    new UnionType(
      typeAt(node)
        .types.map(({ value }) => value)
        .sort()
        .map((word) => new LiteralType(word)),
    ),
};
const parser = createParser(program, config, (parsers) => parsers.addNodeParser(choices));

const types = {};
function schemaOf(name) {
  // A formatter that is used twice loses the definitions of recursive types.
  const generator = new SchemaGenerator(program, parser, createFormatter(config), config);
  const { $schema: _, definitions, ...schema } = generator.createSchema(name);
  Object.assign(types, definitions);
  return schema;
}

for (const name of namesIn('server/src', /\btyped\('([A-Z]\w+)'\)/g)) types[name] = schemaOf(name);

const records = namesIn('core/src/areas', /^export interface (\w+Records) /gm)
  .flatMap((area) => Object.entries(schemaOf(area).properties))
  .map(([entity, schema]) => [entity[0].toUpperCase() + entity.slice(1), schema]);
const isOwn = (field) => !(field in types.Stamped.properties);
for (const [name, schema] of records) {
  const { properties, required, ...rest } = schema.$ref ? types[name] : schema;
  types[name] = {
    ...rest,
    allOf: [{ $ref: '#/definitions/Stamped' }],
    properties: Object.fromEntries(Object.entries(properties).filter(([field]) => isOwn(field))),
    required: required.filter(isOwn),
  };
}

const ops = commandComments(ts.createProgram([CORE], { noLib: true, types: [] }));

/** The generator writes draft 7, whose references and tuples differ, and comments keep their line breaks. */
function forOpenApi(_key, value) {
  if (typeof value === 'string') return value.replace('#/definitions/', '#/components/schemas/').replace(/\s+/g, ' ');
  return Array.isArray(value?.items) ? { ...value, items: undefined, prefixItems: value.items } : value;
}

// A line for each entry, so that changes to different ones merge.
const lines = (entries) =>
  entries
    .map(([name, value]) => `    ${JSON.stringify(name)}: ${JSON.stringify(value, forOpenApi)}`)
    .sort()
    .join(',\n');
const wanted = `{\n  "ops": {\n${lines(ops)}\n  },\n  "types": {\n${lines(Object.entries(types))}\n  }\n}\n`;

if (!process.argv.includes('--check')) writeFileSync(STORED, wanted);
else if (wanted !== readFileSync(STORED, 'utf8')) {
  console.error('The API\'s reference is out of date. Run "npm run reference".');
  process.exitCode = 1;
}
