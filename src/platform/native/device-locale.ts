import { findBestLanguageTag, uses24HourClock } from 'react-native-localize';
import { LANGUAGES } from '@/domain/language';
import type { DeviceLocale } from '@/platform/device-locale';

export const deviceLocale: DeviceLocale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  uses12HourClock: () => !uses24HourClock(),
};
