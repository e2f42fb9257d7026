import './preview.css';
import { parsePreviewOptions } from './preview-options';
import { startApp } from './start-app';

const rootElement = document.getElementById('root')!;

void startApp(rootElement, parsePreviewOptions(location.search));
