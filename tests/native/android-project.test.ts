import { existsSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { ANDROID_SOURCE_DIRECTORY, listFiles, listMatches, PROJECT_ROOT, readText } from './project-files';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const MANIFEST_FILE = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
const XML_FILES = listFiles([ANDROID_SOURCE_DIRECTORY], /\.xml$/);
const KOTLIN_FILES = listFiles([ANDROID_SOURCE_DIRECTORY], /\.kt$/);
/** A launcher refuses to inflate any other view that the widget layouts might use. */
const REMOTE_VIEW_TAGS = ['FrameLayout', 'LinearLayout', 'ImageView', 'TextView', 'TextClock', 'include'];

function listElements(file: string) {
  const throwError = (_level: string, message: string) => {
    throw new Error(`${file}: ${message}`);
  };
  const document = new DOMParser({ errorHandler: throwError }).parseFromString(readText(file), 'text/xml');
  return Array.from(document.getElementsByTagName('*'));
}

/** Returns the resources that `file` defines, as `type/name`. */
function listDefinedResources(file: string) {
  const type = path.basename(path.dirname(file)).split('-')[0];
  if (type === 'values') {
    const elements = listElements(file).filter((element) => element.parentNode?.nodeName === 'resources');
    return elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  }
  return [`${type}/${path.parse(file).name}`, ...listMatches(readText(file), /@\+(id\/\w+)/g)];
}

const definedResources = listFiles([RESOURCE_DIRECTORY], /\.(xml|png)$/).flatMap(listDefinedResources);

test.each(XML_FILES)('%s is well-formed', (file) => {
  expect(() => listElements(file)).not.toThrow();
});

test('every resource that XML references is defined', () => {
  const references = XML_FILES.flatMap((file) => listMatches(readText(file), /[">]@(\w+\/\w+)/g));
  // AppCompat defines the abc_ resources.
  expect(references.filter((name) => !definedResources.includes(name) && !name.includes('/abc_'))).toEqual([]);
});

test('every resource that Kotlin references is defined', () => {
  const references = KOTLIN_FILES.flatMap((file) => listMatches(readText(file), /(?<!\.)\bR\.(\w+\.\w+)/g));
  expect(references.filter((name) => !definedResources.includes(name.replace('.', '/')))).toEqual([]);
});

test('the notification icon is defined', () => {
  expect(definedResources).toContain('drawable/ic_notification');
});

test('every string has a Japanese translation', () => {
  expect(listDefinedResources(`${RESOURCE_DIRECTORY}/values-ja/strings.xml`)).toEqual(
    listDefinedResources(`${RESOURCE_DIRECTORY}/values/strings.xml`),
  );
});

test.each(['values', 'values-ja'])('the home-screen name in %s is Hinowa', (directory) => {
  const strings = readText(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`);
  expect(listMatches(strings, /name="app_name">(.+)</g)).toEqual(['Hinowa']);
});

test('every component in the manifest is a Kotlin class', () => {
  const classNames = KOTLIN_FILES.map(readText).flatMap((source) => {
    const [packageName] = listMatches(source, /^package (.+)$/gm);
    return listMatches(source, /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
  });
  const componentNames = listMatches(readText(MANIFEST_FILE), /android:name="(\.[\w.]+)"/g);
  expect(componentNames.filter((name) => !classNames.includes(`app.hinowa${name}`))).toEqual([]);
});

test('the widget opens a URL whose scheme the manifest registers', () => {
  const schemes = KOTLIN_FILES.flatMap((file) => listMatches(readText(file), /"(\w+):\/\/day"/g));
  expect(listMatches(readText(MANIFEST_FILE), /android:scheme="(\w+)"/g)).toEqual(schemes);
});

test('the widget layouts use only views that RemoteViews supports', () => {
  const tags = listFiles([`${RESOURCE_DIRECTORY}/layout`], /widget_/)
    .flatMap(listElements)
    .map(({ tagName }) => tagName);
  expect(tags.filter((tag) => !REMOTE_VIEW_TAGS.includes(tag))).toEqual([]);
});

test('CMake compiles every C++ file', () => {
  const jniDirectory = `${ANDROID_SOURCE_DIRECTORY}/jni`;
  const sources = listMatches(readText(`${jniDirectory}/CMakeLists.txt`), /(\.\.\/\S+\.cpp)/g);
  expect(sources.map((source) => path.join(jniDirectory, source))).toEqual(listFiles(['cpp'], /\.cpp$/));
});

test('Gradle packages the directory that holds the fonts', () => {
  const [assetDirectory] = listMatches(readText('android/app/build.gradle'), /assets\.srcDir\("(.+)"\)/g);
  expect(existsSync(path.join(PROJECT_ROOT, 'android/app', assetDirectory!, 'fonts/PretendardJP-Bold.otf'))).toBe(true);
});

test("Gradle resolves Notifee's core library from the npm package", () => {
  const [repositoryDirectory] = listMatches(readText('android/build.gradle'), /uri\("\$rootDir\/(.+)"\)/g);
  expect(existsSync(path.join(PROJECT_ROOT, 'android', repositoryDirectory!, 'app/notifee/core'))).toBe(true);
});

test('the release build is never signed with the debug key', () => {
  expect(readText('android/app/build.gradle')).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});
