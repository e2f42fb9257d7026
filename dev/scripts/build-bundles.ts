import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function findHermesc(): string {
  const executablePath = HERMESC_PATHS[process.platform];
  if (!executablePath) throw new Error(`hermes-compiler has no executable for platform "${process.platform}"`);
  return join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', executablePath);
}

function assertNoDevModules(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.map((path) => relative('.', path)).filter((path) => path.startsWith(`dev${sep}`));
  if (devModules.length > 0) throw new Error(`The release bundle contains dev modules: ${devModules.join(', ')}`);
}

function buildBundle(platform: string): void {
  const outputDirectory = resolve('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  const bundleOptions = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  };
  const bundleArguments = Object.entries(bundleOptions).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...bundleArguments], {
    stdio: 'inherit',
  });
  assertNoDevModules(sourceMapPath);

  execFileSync(findHermesc(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  console.log(`${relative('.', bytecodePath)}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

PLATFORMS.forEach(buildBundle);
