import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { App } from '@/app/App';
import { AdPlaceholder } from '@/platform/native/AdPlaceholder';
import { createSystemClock } from '@/platform/system-clock';
import { loadScenario } from '../scenarios/load-scenario';
import { createFakeClock } from '../stand-ins/fake-clock';
import { createFakeServices } from '../stand-ins/fake-services';
import { createSqlJsDriver } from '../stand-ins/sql-js-driver';
import { simulateBackButton } from './back-button';
import { openPreviewStorage } from './browser-storage';
import { simulateFontScale } from './font-scale';
import { LAUNCH_MEASURE_NAME, type PreviewControls } from './preview-controls';
import type { PreviewOptions } from './preview-options';

function interceptFetch(isOffline: boolean): PreviewControls['network'] {
  const network = { isOffline };
  const fetchOnline = window.fetch;
  window.fetch = (...parameters) =>
    network.isOffline ? Promise.reject(new TypeError('Network request failed')) : fetchOnline(...parameters);
  return network;
}

export async function startApp(rootElement: HTMLElement, options: PreviewOptions): Promise<void> {
  const [sqlJs, storage] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openPreviewStorage(options.storage),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map((font) => font.load()),
  ]);
  const services = createFakeServices({
    clock: createFakeClock(options.now ?? createSystemClock(() => Intl.DateTimeFormat().resolvedOptions().timeZone)),
    sqliteDriver: createSqlJsDriver(new sqlJs.Database(storage.databaseFile), storage.saveDatabaseFile),
    createStorage: storage.createTextStorage,
    deviceLanguage: options.language,
    permission: options.permission ?? (options.scenario === 'first-launch' ? 'undetermined' : 'granted'),
    apiBaseUrl: import.meta.env.PREVIEW_API_URL ?? 'http://127.0.0.1:4000',
  });
  if (!storage.databaseFile) await loadScenario(services, options);
  services.appStore.setPurchaseResult(options.purchaseResult);
  window.previewControls = { ...services, network: interceptFetch(options.offline) };
  simulateBackButton();
  if (options.fontScale) simulateFontScale(options.fontScale);

  const start = performance.now();
  const hideLaunchScreen = (): void => void performance.measure(LAUNCH_MEASURE_NAME, { start });
  document.body.className = 'phone';
  createRoot(rootElement).render(<App services={{ ...services, AdSlot: AdPlaceholder, hideLaunchScreen }} />);
}
