import ts from 'typescript';

const OP_NAME = /^[a-z]\w* [a-z]\w*$/;

/** Each op in an area's `…Commands` table, with the node that carries its command's comment. */
export function commandDeclarations(program) {
  const checker = program.getTypeChecker();
  const declarationOf = (identifier) => {
    const symbol = checker.getSymbolAtLocation(identifier);
    return (symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol).valueDeclaration;
  };
  return program
    .getSourceFiles()
    .flatMap((file) => file.statements.filter(ts.isVariableStatement))
    .flatMap((statement) => statement.declarationList.declarations)
    .flatMap(({ name, initializer }) => (name.text?.endsWith('Commands') && initializer?.properties) || [])
    .filter((entry) => ts.isPropertyAssignment(entry) && OP_NAME.test(entry.name.text))
    .map((entry) => [entry.name.text, ts.isIdentifier(entry.initializer) ? declarationOf(entry.initializer) : entry]);
}

/** What each command's comment says that it does, and what its `@param` tags say of the payload's fields. */
export function commandComments(program) {
  return commandDeclarations(program).flatMap(([name, node]) => {
    const { comment, tags = [] } = ts.getJSDocCommentsAndTags(node).find(ts.isJSDoc) ?? {};
    const fields = tags
      .filter(ts.isJSDocParameterTag)
      .map((tag) => [tag.name.text, ts.getTextOfJSDocComment(tag.comment)]);
    return comment ? [[name, { does: ts.getTextOfJSDocComment(comment), fields: Object.fromEntries(fields) }]] : [];
  });
}
