import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOverlayStore } from './overlay-store';

/** Raises the toast by `height` while the calling control's screen is in view, so that the toast does not cover it. */
export function useToastClearance(height: number): void {
  const overlayStore = useOverlayStore();
  useFocusEffect(
    useCallback(() => {
      const { addToastClearance } = overlayStore.getState();
      addToastClearance(height);
      return () => addToastClearance(-height);
    }, [overlayStore, height]),
  );
}
