import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ANDROID_SOURCE_DIRECTORY, listFiles, listMatches, PROJECT_ROOT, readText } from './project-files';

// The two scripts that React Native's Gradle plugin runs.
const COMBINE_SCHEMA_SCRIPT = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const GENERATE_SPECS_SCRIPT = 'node_modules/react-native/scripts/generate-specs-cli.js';

const { codegenConfig, dependencies } = JSON.parse(readText('package.json'));

function runNode(script: string, ...args: string[]) {
  return execFileSync(process.execPath, [script, ...args], { cwd: PROJECT_ROOT, encoding: 'utf8' });
}

function readFileByName(directory: string, name: string) {
  return readText(listFiles([directory], new RegExp(`/${name}$`))[0]!);
}

function hasPodspec(directory: string) {
  return readdirSync(directory).some((file) => file.endsWith('.podspec'));
}

describe('codegen', () => {
  let outputDirectory: string;

  /** Returns each method's signature without white space. */
  function listObjectiveCMethods(source: string) {
    return listMatches(source, /^- (\(void\)[^;{]+)/gm).map((signature) => signature.replace(/\s/g, ''));
  }

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'hinowa-codegen-'));
    const schemaFile = path.join(outputDirectory, 'schema.json');
    runNode(COMBINE_SCHEMA_SCRIPT, schemaFile, codegenConfig.jsSrcsDir);
    for (const platform of ['ios', 'android']) {
      runNode(
        GENERATE_SPECS_SCRIPT,
        `--platform=${platform}`,
        `--schemaPath=${schemaFile}`,
        `--outputDir=${path.join(outputDirectory, platform)}`,
        `--libraryName=${codegenConfig.name}`,
        `--libraryType=${codegenConfig.type}`,
        `--javaPackageName=${codegenConfig.android.javaPackageName}`,
      );
    }
  }, 120_000);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test.each(['HinowaBilling', 'HinowaWidget'])('the iOS class of %s implements the generated protocol', (name) => {
    const header = readFileByName(`${outputDirectory}/ios`, 'HinowaSpecs.h');
    const [protocol] = listMatches(header, new RegExp(`@protocol Native${name}Spec([^]+?)@end`, 'g'));
    const source = readFileByName('ios/Hinowa', `${codegenConfig.ios.modulesProvider[name]}.mm`);
    const implementedMethods = listObjectiveCMethods(source).filter((method) => method !== '(void)invalidate');
    expect(implementedMethods).toEqual(listObjectiveCMethods(protocol!));
  });

  test.each(['Billing', 'Widget'])('the Android %sModule overrides each generated method', (name) => {
    const spec = readFileByName(outputDirectory, `NativeHinowa${name}Spec.java`);
    const source = readFileByName(ANDROID_SOURCE_DIRECTORY, `${name}Module.kt`);
    const expectedMethods = listMatches(spec, /abstract void (\w+\(.*\));/g).map((signature) =>
      signature.replace(/(@Nullable )?(\w+) (\w+)/g, (_, nullable, type, id) => `${id}: ${type}${nullable ? '?' : ''}`),
    );
    const overriddenMethods = listMatches(source, /^ {2}override fun (\w+\(.*\))/gm);
    expect(overriddenMethods.filter((method) => method !== 'invalidate()')).toEqual(expectedMethods);
  });

  test('the C++ time-zone module extends the generated class', () => {
    const [baseClass] = listMatches(readText('cpp/TimeZoneModule.cpp'), /public react::(\w+)</g);
    expect(readFileByName(outputDirectory, 'HinowaSpecsJSI.h')).toContain(`class JSI_EXPORT ${baseClass} `);
  });
});

test('autolinking links every dependency that has a podspec on both platforms', () => {
  const config = JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));
  const nativePackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(path.join(PROJECT_ROOT, 'node_modules', name)),
  );
  const linkedPackages = Object.keys(config.dependencies).filter((name) => {
    const { ios, android } = config.dependencies[name].platforms;
    return ios && android;
  });
  expect(linkedPackages).toEqual(nativePackages);
}, 120_000);
