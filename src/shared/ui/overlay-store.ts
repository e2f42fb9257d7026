import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type Overlay = {
  id: string;
  content: ReactNode;
  onRequestClose: () => void;
  /** False from `hideOverlay` until the exit animation ends and `removeOverlay` runs. */
  isVisible: boolean;
};

export type OverlayState = {
  /** Bottom to top. */
  overlays: readonly Overlay[];
  /** Adds the overlay on top, or updates the one with the same `id` in place. */
  showOverlay(overlay: Omit<Overlay, 'isVisible'>): void;
  hideOverlay(id: string): void;
  removeOverlay(id: string): void;
};

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set) => ({
    overlays: [],
    showOverlay: (overlay) =>
      set(({ overlays }) => {
        const shown = { ...overlay, isVisible: true };
        const isNew = !overlays.some(({ id }) => id === shown.id);
        return {
          overlays: isNew ? [...overlays, shown] : overlays.map((other) => (other.id === shown.id ? shown : other)),
        };
      }),
    hideOverlay: (id) =>
      set(({ overlays }) => ({
        overlays: overlays.map((overlay) => (overlay.id === id ? { ...overlay, isVisible: false } : overlay)),
      })),
    removeOverlay: (id) => set(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) })),
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayHost');
  return store;
}
