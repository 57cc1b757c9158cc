import { ENTITIES, rulesOf } from '@fmm/core';
import { sql } from 'kysely';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { connect, migrate } from './database';
import { IN_MEMORY, sqliteEngine } from './sqlite-engine';

const sources = ['../../../core/src/', '../']
  .map((folder) => fileURLToPath(new URL(folder, import.meta.url)))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => folder + file))
  .filter((file) => /(?<!\.test)\.ts$/.test(file) && readFileSync(file, 'utf8').includes('.find('));

/** Each entity and field that a call of `find` may name, by the types of its arguments. */
function findsInSource(): string[] {
  const program = ts.createProgram(sources, { strict: true, target: ts.ScriptTarget.ESNext, noResolve: true });
  const checker = program.getTypeChecker();
  const literals = (argument) => {
    const type = checker.getTypeAtLocation(argument);
    return (type.isUnion() ? type.types : [type]).flatMap((each) => (each.isStringLiteral() ? [each.value] : []));
  };
  const found: string[] = [];
  const visit = (node) => {
    if (ts.isCallExpression(node) && node.expression.name?.text === 'find' && node.arguments.length === 3) {
      const [entities, fields] = node.arguments.slice(0, 2).map(literals);
      // A field that is named outright must come with entities that can be told, or nothing would be checked.
      if (ts.isStringLiteral(node.arguments[1])) expect(entities, node.getText()).not.toEqual([]);
      found.push(...entities.flatMap((entity) => fields.map((field) => `${entity}.${field}`)));
    }
    ts.forEachChild(node, visit);
  };
  for (const file of sources) visit(program.getSourceFile(file));
  return found;
}

const parentLinks = ENTITIES.flatMap(
  (entity) => rulesOf(entity).parents?.map(({ field }) => `${entity}.${field}`) ?? [],
);

test('each field that is given to `find` has an index', async () => {
  const connection = connect(sqliteEngine(IN_MEMORY, Buffer.alloc(32)));
  await migrate(connection);
  const names = async (query) => (await query.execute(connection.db)).rows.map(({ name }) => name);
  const columns = await names(sql`select t.name || '.' || c.name as name
    from sqlite_master t, pragma_table_info(t.name) c`);
  const indexed = await names(sql`select t.name || '.' || c.name as name
    from sqlite_master t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where (not i.partial or (select sql from sqlite_master where name = i.name) like '%) where "' || c.name || '" is not null')
      and (c.seqno = 0 or c.seqno = 1 and 'orgId' = (select name from pragma_index_info(i.name) where seqno = 0))`);
  await connection.db.destroy();

  const searched = new Set([...findsInSource(), ...parentLinks].filter((name) => columns.includes(name)));
  expect(searched).toContain('asset.tagKey');
  expect([...searched].filter((name) => !indexed.includes(name))).toEqual([]);
});
