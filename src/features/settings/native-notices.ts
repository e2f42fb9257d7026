function createNotice(name: string, license: string, author: string, licenseUrl: string) {
  return { name, license, text: `${author}\n\n${license}\n${licenseUrl}` };
}

const APACHE_URL = 'https://www.apache.org/licenses/LICENSE-2.0';
const META = 'Meta Platforms, Inc. and affiliates';

/** The main libraries that Gradle, CocoaPods and the native modules link. `npm run generate:licenses` cannot see them. */
export const NATIVE_NOTICES = [
  createNotice('AndroidX', 'Apache-2.0', 'The Android Open Source Project', APACHE_URL),
  createNotice('Folly', 'Apache-2.0', META, APACHE_URL),
  createNotice('Fresco', 'MIT', META, 'https://github.com/facebook/fresco/blob/main/LICENSE'),
  createNotice(
    'Google Play Billing Library',
    'Android Software Development Kit License',
    'Google LLC',
    'https://developer.android.com/studio/terms',
  ),
  createNotice('Hermes', 'MIT', META, 'https://github.com/facebook/hermes/blob/main/LICENSE'),
  createNotice('Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin Programming Language contributors', APACHE_URL),
  createNotice('OkHttp', 'Apache-2.0', 'Square, Inc.', APACHE_URL),
  createNotice('SQLite', 'Public domain', 'The SQLite authors', 'https://www.sqlite.org/copyright.html'),
  createNotice('Yoga', 'MIT', META, 'https://github.com/facebook/yoga/blob/main/LICENSE'),
];
