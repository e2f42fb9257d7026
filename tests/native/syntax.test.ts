import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORIES, listFiles, readText } from './project-files';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error by wrapping tokens in an ERROR node or by inserting an empty token. */
function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

test.each(listFiles(IOS_SOURCE_DIRECTORIES, /\.swift$/))('%s parses as Swift', (file) => {
  expect(listSyntaxErrors(parse('swift', readText(file)).root())).toEqual([]);
});

test.each(listFiles([ANDROID_SOURCE_DIRECTORY], /\.kt$/))('%s parses as Kotlin', (file) => {
  expect(listSyntaxErrors(parse('kotlin', readText(file)).root())).toEqual([]);
});

test.each([
  ['swift', 'func run() { print(1 }'],
  ['kotlin', 'fun run() { println(1 }'],
])('the %s check reports a missing parenthesis', (language, source) => {
  expect(listSyntaxErrors(parse(language, source).root())).not.toEqual([]);
});
