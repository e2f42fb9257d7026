import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NATIVE_LIBRARIES, type NativeLibrary } from './native-libraries';

type Manifest = { name: string; license: string; author?: string | { name: string } };
/** Hermes stores equal strings once, so paragraphs that many licences share add to the bundle only once. */
type Notice = { name: string; license: string; paragraphs: string[] };

const OUTPUT_PATH = 'src/features/settings/licenses.generated.json';
const SOURCE_MAP_PATHS = ['build/ios/index.bundle.map', 'build/android/index.bundle.map'];
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(mit-)?licen[cs]e|^(copyright)?notice/i;
const APACHE_TERMS_HEADING = 'TERMS AND CONDITIONS FOR USE, REPRODUCTION, AND DISTRIBUTION';

/** Installed copies of the standard licences, and the words with which the terms begin in each. */
const STANDARD_TERMS: Record<string, { path: string; firstWords: string }> = {
  'Apache-2.0': { path: 'node_modules/@material-symbols/svg-400/LICENSE', firstWords: 'Apache License' },
  'BSD-3-Clause': { path: 'node_modules/@sinonjs/commons/LICENSE', firstWords: 'Redistribution and use' },
  ISC: { path: 'node_modules/d3-shape/LICENSE', firstWords: 'Permission' },
  MIT: { path: 'node_modules/react/LICENSE', firstWords: 'Permission' },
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
function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .replace(/^[-=*]{4,}$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

/** Returns no paragraph for a `license` without standard terms. */
function readStandardTerms(license: string): string[] {
  const terms = STANDARD_TERMS[license];
  if (!terms) return [];
  const paragraphs = readParagraphs(terms.path);
  return paragraphs.slice(paragraphs.findIndex((paragraph) => paragraph.startsWith(terms.firstWords)));
}

/** For a package published without its licence file: the declared licence's standard terms under its author's name. */
function createStandardParagraphs({ name, license, author }: Manifest): string[] {
  const terms = readStandardTerms(license);
  if (terms.length === 0)
    throw new Error(`Package "${name}" declares the licence "${license}" but has no licence file`);
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return [`Copyright (c) ${authorName || `the ${name} authors`}`, ...terms];
}

function readPackageNotice(directory: string): Notice {
  const manifest = readJson<Manifest>(join(directory, 'package.json'));
  const { name, license } = manifest;
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => readParagraphs(join(directory, fileName)));
  if (paragraphs.length === 0) return { name, license, paragraphs: createStandardParagraphs(manifest) };
  // The Apache licence requires a copy of its terms, to which some licence files only link.
  const lacksTerms = license === 'Apache-2.0' && !paragraphs.includes(APACHE_TERMS_HEADING);
  return { name, license, paragraphs: lacksTerms ? [...paragraphs, ...readStandardTerms(license)] : paragraphs };
}

function createNativeNotice({ name, license, notice }: NativeLibrary): Notice {
  return { name, license, paragraphs: [...notice, ...readStandardTerms(license)] };
}

if (!SOURCE_MAP_PATHS.every(existsSync)) {
  console.error(`Run "npm run bundle" first: this script reads ${SOURCE_MAP_PATHS.join(' and ')}.`);
  process.exit(1);
}

const packageNoticesByName = new Map(
  listShippedPackageDirectories()
    .map(readPackageNotice)
    .map((notice) => [notice.name, notice]),
);
const notices: Notice[] = [
  { name: 'Pretendard JP', license: 'OFL-1.1', paragraphs: readParagraphs('assets/fonts/LICENSE.txt') },
  ...NATIVE_LIBRARIES.map(createNativeNotice),
  ...[...packageNoticesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en')),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${notices.length} notices`);
