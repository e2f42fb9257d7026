import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const IOS_SOURCE_DIRECTORIES = ['ios/Hinowa', 'ios/HinowaWidget', 'ios/Shared'];
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

/** Returns the matching files under `directories`, as paths relative to the project root. */
export function listFiles(directories: string[], pattern: RegExp) {
  return directories
    .flatMap((directory) =>
      readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' }).map((file) =>
        path.join(directory, file),
      ),
    )
    .filter((file) => pattern.test(file))
    .sort();
}

export function readText(file: string) {
  return readFileSync(path.resolve(PROJECT_ROOT, file), 'utf8');
}

/** Returns the first capture group of each match. */
export function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}
