import type { Language } from '@/domain/language';

export type DeviceLocale = {
  /** The supported language that best matches the device's preferred languages. */
  getLanguage(): Language;
  uses12HourClock(): boolean;
};
