import { getTimeZone } from 'react-native-localize';
import type { Clock } from '@/platform/clock';
import { createSystemClock } from '@/platform/system-clock';
import NativeHinowaTimeZone from './specs/NativeHinowaTimeZone';

export const clock: Clock = createSystemClock(() => {
  NativeHinowaTimeZone.resetCache();
  return getTimeZone();
});
