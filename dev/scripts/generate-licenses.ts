import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

type Manifest = { name: string; license: string; author?: string | { name: string } };
type Notice = { name: string; license: string; text: string };

const OUTPUT_PATH = 'src/features/settings/licenses.generated.json';
const SOURCE_MAP_PATHS = ['build/ios/index.bundle.map', 'build/android/index.bundle.map'];
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(mit-)?licen[cs]e|^(copyright)?notice/i;
const STANDARD_TERMS_PATHS: Record<string, string> = {
  MIT: 'node_modules/react/LICENSE',
  ISC: 'node_modules/d3-shape/LICENSE',
};

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** The direct dependencies, which include the native modules, and every package with a module in a release bundle. */
function listShippedPackageDirectories(): string[] {
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>('package.json');
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap((path) => readJson<{ sources: string[] }>(path).sources).flatMap(
    (source) => source.replaceAll('\\', '/').match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  return [...new Set([...bundledDirectories, ...Object.keys(dependencies).map((name) => `node_modules/${name}`)])];
}

/** Drops ruled lines and joins hard-wrapped ones into paragraphs, which a phone wraps to its own width. */
function readParagraphs(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .replace(/^[-=*]{4,}$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** For a package published without its licence file: the declared licence's standard terms under its author's name. */
function createStandardText({ name, license, author }: Manifest): string {
  const termsPath = STANDARD_TERMS_PATHS[license];
  if (!termsPath) throw new Error(`Package "${name}" declares the licence "${license}" but has no licence file`);
  const text = readParagraphs(termsPath);
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return `Copyright (c) ${authorName || `the ${name} authors`}\n\n${text.slice(text.indexOf('Permission '))}`;
}

function readPackageNotice(directory: string): Notice {
  const manifest = readJson<Manifest>(join(directory, 'package.json'));
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readParagraphs(join(directory, fileName)));
  return { name: manifest.name, license: manifest.license, text: texts.join('\n\n') || createStandardText(manifest) };
}

if (!SOURCE_MAP_PATHS.every(existsSync)) {
  console.error(`Run "npm run bundle" first: this script reads ${SOURCE_MAP_PATHS.join(' and ')}.`);
  process.exit(1);
}

const noticesByName = new Map(
  listShippedPackageDirectories()
    .map(readPackageNotice)
    .map((notice) => [notice.name, notice]),
);
const notices: Notice[] = [
  { name: 'Pretendard JP', license: 'OFL-1.1', text: readParagraphs('assets/fonts/LICENSE.txt') },
  ...[...noticesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en')),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${notices.length} notices`);
