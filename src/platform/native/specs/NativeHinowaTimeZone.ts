import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Synchronously discards the UTC offsets that Hermes caches for `Date`. */
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HinowaTimeZone');
