import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { IOS_SOURCE_DIRECTORIES, listFiles, listMatches, PROJECT_ROOT, readText } from './project-files';

type ProjectObject = {
  isa: string;
  name?: string;
  path: string;
  sourceTree: string;
  fileRef: string;
  files: string[];
  children?: string[];
  buildPhases: string[];
};

const projectText = readText('ios/Hinowa.xcodeproj/project.pbxproj');
const objects = parseProject(projectText).objects as unknown as Record<string, ProjectObject>;
const FONT_FILES = listFiles(['assets/fonts'], /\.otf$/);

function readPlist(file: string) {
  return plist.parse(readText(file)) as plist.PlistObject;
}

function listBuildPhases(targetName: string) {
  const target = Object.values(objects).find(({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName);
  return target!.buildPhases.map((id) => objects[id]!);
}

/** Returns the files of one build phase, with each localised file expanded to its variants. */
function listPhaseFiles(targetName: string, phaseType: string) {
  const phase = listBuildPhases(targetName).find(({ isa }) => isa === phaseType);
  return phase!.files
    .map((id) => objects[id]!.fileRef)
    .flatMap((id) => objects[id]!.children ?? [id])
    .map((id) => path.join('ios', objects[id]!.path))
    .sort();
}

test('every object id in the project is defined', () => {
  expect(listMatches(projectText, /\b([0-9A-F]{24})\b/g).filter((id) => !objects[id])).toEqual([]);
});

test('every file reference exists, except those that CocoaPods generates', () => {
  const missingPaths = Object.values(objects)
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map((reference) => reference.path)
    .filter((file) => !file.startsWith('Target Support Files/') && !existsSync(path.join(PROJECT_ROOT, 'ios', file)));
  expect(missingPaths).toEqual([]);
});

test('the app embeds the widget before its bundling script, which avoids a build cycle', () => {
  const phaseNames = listBuildPhases('Hinowa').map(({ name }) => name);
  const embedIndex = phaseNames.indexOf('Embed Foundation Extensions');
  expect(listPhaseFiles('Hinowa', 'PBXCopyFilesBuildPhase')).toEqual(['ios/HinowaWidget.appex']);
  expect(embedIndex).toBeLessThan(phaseNames.indexOf('Bundle React Native code and images'));
});

test.each(['', 'http://api.example.com'])('a release build fails when HINOWA_API_URL is %j', (apiUrl) => {
  const env = { CONFIGURATION: 'Release', HINOWA_API_URL: apiUrl };
  const { status, stderr } = spawnSync(path.join(PROJECT_ROOT, 'ios/bundle-javascript.sh'), { env, encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining('must be an https:// address') });
});

test('Info.plist registers every font', () => {
  expect(readPlist('ios/Hinowa/Info.plist').UIAppFonts).toEqual(FONT_FILES.map((file) => path.basename(file)));
});

test('Info.plist names a scene delegate that exists', () => {
  const [className] = listMatches(readText('ios/Hinowa/Info.plist'), /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  expect(readText('ios/Hinowa/SceneDelegate.swift')).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('the widget opens a URL whose scheme the app registers', () => {
  const schemes = listMatches(readText('ios/HinowaWidget/DayWidgetView.swift'), /"(\w+):\/\/day"/g);
  expect(readPlist('ios/Hinowa/Info.plist').CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: schemes }]);
});

test.each(['en', 'ja'])('the widget has each of its strings in %s', (language) => {
  const usedKeys = listFiles(['ios/HinowaWidget'], /\.swift$/).flatMap((file) =>
    listMatches(readText(file), /"(widget\.\w+)"/g),
  );
  const strings = readText(`ios/HinowaWidget/${language}.lproj/Localizable.strings`);
  expect(listMatches(strings, /^"(.+)" = ".+";$/gm).sort()).toEqual(usedKeys.sort());
});

test.each(['en', 'ja'])('the home-screen name in %s is Hinowa', (language) => {
  const strings = readText(`ios/Hinowa/${language}.lproj/InfoPlist.strings`);
  expect(listMatches(strings, /"CFBundleDisplayName" = "(.+)";/g)).toEqual(['Hinowa']);
});

test('every image that an asset catalog names exists', () => {
  const namedImages = listFiles(IOS_SOURCE_DIRECTORIES, /Contents\.json$/).flatMap((file) => {
    const images: { filename: string }[] = JSON.parse(readText(file)).images ?? [];
    return images.map(({ filename }) => path.join(path.dirname(file), filename));
  });
  expect(namedImages.sort()).toEqual(listFiles(IOS_SOURCE_DIRECTORIES, /\.png$/));
});

describe.each([
  { target: 'Hinowa', sharedDirectories: ['ios/Shared', 'cpp'], fontFiles: FONT_FILES },
  { target: 'HinowaWidget', sharedDirectories: ['ios/Shared'], fontFiles: [] },
])('the $target target', ({ target, sharedDirectories, fontFiles }) => {
  test('compiles every source file', () => {
    const sourceFiles = listFiles([`ios/${target}`, ...sharedDirectories], /\.(swift|mm|cpp)$/);
    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(sourceFiles);
  });

  test('copies every resource', () => {
    const resourceFiles = listFiles([`ios/${target}`], /\.(xcassets|storyboard|strings|xcprivacy)$/);
    expect(listPhaseFiles(target, 'PBXResourcesBuildPhase')).toEqual([...fontFiles, ...resourceFiles]);
  });

  test('is entitled to the App Group that holds the payload', () => {
    const groupIds = listMatches(readText('ios/Shared/WidgetStorage.swift'), /appGroupId = "(.+)"/g);
    const entitlements = readPlist(`ios/${target}/${target}.entitlements`);
    expect(entitlements).toEqual({ 'com.apple.security.application-groups': groupIds });
  });

  test('inherits its version from the project', () => {
    expect(readPlist(`ios/${target}/Info.plist`)).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`).NSPrivacyTracking).toBe(false);
  });
});
