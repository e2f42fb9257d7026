import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type Overlay = {
  id: string;
  content: ReactNode;
  onRequestClose: () => void;
  hasUnsavedChanges?: boolean;
  /** False from `hideOverlay` until the exit animation ends and `removeOverlay` runs. */
  isVisible: boolean;
};

export type OverlayState = {
  /** Bottom to top. */
  overlays: readonly Overlay[];
  /** The height of the controls at the bottom of the screen in view. */
  toastClearance: number;
  addToastClearance(height: number): void;
  /** Adds the overlay on top, or updates the one with the same `id` in place. */
  showOverlay(overlay: Omit<Overlay, 'isVisible'>): void;
  hideOverlay(id: string): void;
  removeOverlay(id: string): void;
  /** Closes every overlay and returns true, or closes none and returns false when one has unsaved changes. */
  closeOverlays(): boolean;
};

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    overlays: [],
    toastClearance: 0,
    addToastClearance: (height) => set(({ toastClearance }) => ({ toastClearance: toastClearance + height })),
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
    closeOverlays() {
      const visibleOverlays = get().overlays.filter((overlay) => overlay.isVisible);
      if (visibleOverlays.some((overlay) => overlay.hasUnsavedChanges)) return false;
      for (const overlay of visibleOverlays.reverse()) overlay.onRequestClose();
      return true;
    },
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayHost');
  return store;
}
