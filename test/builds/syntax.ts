import kotlin from '@tree-sitter-grammars/tree-sitter-kotlin';
import Parser from 'tree-sitter';
import swift from 'tree-sitter-swift';

function syntaxTree(file, source) {
  const parser = new Parser();
  parser.setLanguage(file.endsWith('.swift') ? swift : kotlin);
  return parser.parse(source).rootNode;
}

/** The lines of `source` that do not parse. This finds no error of types or names. */
export function syntaxErrors(file, source) {
  function linesOf(node) {
    const faulty = node.children.filter((child) => child.hasError);
    return faulty.length > 0 ? faulty.flatMap(linesOf) : [`${file}:${node.startPosition.row + 1}`];
  }
  const root = syntaxTree(file, source);
  return root.hasError ? linesOf(root) : [];
}
