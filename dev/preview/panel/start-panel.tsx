import './panel.css';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';

export function startPanel(rootElement: HTMLElement): void {
  createRoot(rootElement).render(<PreviewPage />);
}
