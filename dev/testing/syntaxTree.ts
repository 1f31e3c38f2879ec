// Parses Kotlin, Swift and TypeScript without a compiler.
import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

// Only the first call in a process takes effect, so it names every language.
registerDynamicLanguage({ kotlin, swift });

function getLanguage(path: string): string {
  if (path.endsWith('.kt')) return 'kotlin';
  return path.endsWith('.swift') ? 'swift' : 'TypeScript';
}

const flattenTree = (node: SgNode): SgNode[] => [node, ...node.children().flatMap(flattenTree)];

export const listSyntaxNodes = (path: string, source = readFileSync(path, 'utf8')): SgNode[] =>
  flattenTree(parse(getLanguage(path), source).root());

/** The parser marks what it could not read as `ERROR`, and inserts an empty node for a missing token. */
export const listSyntaxErrors = (path: string, source?: string): string[] =>
  listSyntaxNodes(path, source)
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()}`);
