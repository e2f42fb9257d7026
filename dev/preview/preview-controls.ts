import type { FakeServices } from '../stand-ins/fake-services';

/** What the panel and the browser tests can change and inspect in a running preview. */
export type PreviewControls = FakeServices & { network: { isOffline: boolean } };

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

/** The `performance.measure` entry that spans from the first render of <App> to `hideLaunchScreen`. */
export const LAUNCH_MEASURE_NAME = 'launch';
