/** `notice` precedes the standard terms of `license`, or is the whole text when the licence has none. */
export type NativeLibrary = { name: string; license: string; notice: string[] };

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright (C) The Android Open Source Project';

/**
 * What Gradle, CocoaPods and the native modules link, which no npm package lists. React Native's versions are in its
 * gradle/libs.versions.toml. Boost, {fmt} and the LLVM code in Hermes are absent: they ask for no notice in a binary.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX', license: 'Apache-2.0', notice: [ANDROID] },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    notice: ['Copyright 2006-2011, the V8 project authors. All rights reserved.'],
  },
  {
    name: 'dtoa',
    license: 'dtoa',
    notice: [
      'The author of this software is David M. Gay.',
      'Copyright (c) 1991, 2000, 2001 by Lucent Technologies.',
      'Permission to use, copy, modify, and distribute this software for any purpose without fee is hereby granted, provided that this entire notice is included in all copies of any software which is or includes a copy or modification of this software and in all copies of the supporting documentation for such software.',
      'THIS SOFTWARE IS BEING PROVIDED "AS IS", WITHOUT ANY EXPRESS OR IMPLIED WARRANTY. IN PARTICULAR, NEITHER THE AUTHOR NOR LUCENT MAKES ANY REPRESENTATION OR WARRANTY OF ANY KIND CONCERNING THE MERCHANTABILITY OF THIS SOFTWARE OR ITS FITNESS FOR ANY PARTICULAR PURPOSE.',
    ],
  },
  {
    name: 'EventBus',
    license: 'Apache-2.0',
    notice: ['Copyright (C) 2012-2021 Markus Junginger, greenrobot (https://greenrobot.org)'],
  },
  { name: 'fast_float', license: 'MIT', notice: ['Copyright (c) 2021 The fast_float authors'] },
  { name: 'fbjni', license: 'Apache-2.0', notice: ['Copyright (c) Facebook, Inc. and its affiliates.'] },
  { name: 'Folly', license: 'Apache-2.0', notice: [META] },
  { name: 'Fresco', license: 'MIT', notice: [META] },
  { name: 'glog', license: 'BSD-3-Clause', notice: ['Copyright (c) 2008, Google Inc. All rights reserved.'] },
  {
    name: 'Google Play Billing Library',
    license: 'Android Software Development Kit License',
    notice: ['Google LLC', 'https://developer.android.com/studio/terms'],
  },
  { name: 'Guava', license: 'Apache-2.0', notice: ['Copyright (C) The Guava Authors'] },
  { name: 'Hermes', license: 'MIT', notice: [META] },
  {
    name: 'Kotlin',
    license: 'Apache-2.0',
    notice: ['Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.'],
  },
  {
    name: 'kotlinx.coroutines',
    license: 'Apache-2.0',
    notice: ['kotlinx.coroutines library. Copyright 2016-2025 JetBrains s.r.o and contributors'],
  },
  { name: 'libc++', license: 'MIT', notice: ['Copyright (c) 2009-2014 by the contributors listed in CREDITS.TXT'] },
  {
    name: 'libjpeg-turbo',
    license: 'IJG',
    notice: ['This software is based in part on the work of the Independent JPEG Group.'],
  },
  { name: 'Material Components for Android', license: 'Apache-2.0', notice: [ANDROID] },
  {
    name: 'OkHttp',
    license: 'Apache-2.0',
    notice: [
      'Copyright 2019 Square, Inc.',
      'Note that publicsuffixes.gz is compiled from The Public Suffix List: https://publicsuffix.org/list/public_suffix_list.dat',
      'It is subject to the terms of the Mozilla Public License, v. 2.0: https://mozilla.org/MPL/2.0/',
    ],
  },
  { name: 'Okio', license: 'Apache-2.0', notice: ['Copyright 2013 Square, Inc.'] },
  {
    name: 'SocketRocket',
    license: 'BSD-3-Clause',
    notice: ['Copyright (c) 2016-present, Facebook, Inc. All rights reserved.'],
  },
  { name: 'SoLoader', license: 'Apache-2.0', notice: [META] },
  { name: 'SQLite', license: 'Public domain', notice: ['The author disclaims copyright to this source code.'] },
  { name: 'Yoga', license: 'MIT', notice: [META] },
];
