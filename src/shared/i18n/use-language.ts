import { useStore } from 'zustand';
import { resolveLanguage, type Language } from '@/domain/language';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** The language on display. "System" follows the device, which can change it while the app is in the background. */
export function useLanguage(): Language {
  const { services, clockStore } = useStores();
  const setting = useSetting('language');
  useStore(clockStore, (state) => state.resyncCount);
  return resolveLanguage(setting, services.deviceLocale.getLanguage());
}
