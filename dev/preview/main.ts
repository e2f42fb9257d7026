import './preview.css';
import { suppressGhostClicks } from './ghost-clicks';
import { parsePreviewOptions } from './preview-options';

/** Room for the phone and the panel. The phone's own frame is narrower, so it always starts the app. */
const MIN_PANEL_WINDOW_WIDTH = 760;

const rootElement = document.getElementById('root')!;

if (document.documentElement.clientWidth >= MIN_PANEL_WINDOW_WIDTH) {
  const { startPanel } = await import('./panel/start-panel');
  startPanel(rootElement);
} else {
  const { startApp } = await import('./start-app');
  suppressGhostClicks();
  await startApp(rootElement, parsePreviewOptions(location.search));
}
