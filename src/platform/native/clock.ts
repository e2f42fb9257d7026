import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../clock';
import { createSystemClock } from '../system-clock';
import NativeHinowaTimeZone from './specs/NativeHinowaTimeZone';

export const clock: Clock = createSystemClock(() => {
  NativeHinowaTimeZone.resetCache();
  return getTimeZone();
});
