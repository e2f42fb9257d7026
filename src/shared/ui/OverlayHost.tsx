import { memo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { createOverlayStore, OverlayContext, useOverlayStore, type Overlay } from './overlay-store';
import { ToastHost } from './ToastHost';

/**
 * Draws sheets and toasts above `children`, in the app's own window. Native modals would need a gesture root each,
 * hide toasts, and fail on iOS when one opens while another is on screen.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  const overlays = useStore(store, (state) => state.overlays);
  const topOverlay = overlays.filter((overlay) => overlay.isVisible).at(-1);

  return (
    <OverlayContext value={store}>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayModal key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
      ))}
      <ToastHost isOverSheet={topOverlay !== undefined} />
    </OverlayContext>
  );
}

const OverlayModal = memo(function OverlayModal({ overlay, isTop }: { overlay: Overlay; isTop: boolean }) {
  const store = useOverlayStore();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = Math.max(useAnimationDuration(), 1);

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !overlay.isVisible && styles.leaving]}
    >
      <Modal
        isVisible={overlay.isVisible}
        coverScreen={false}
        useNativeDriver
        useNativeDriverForBackdrop
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        backdropOpacity={0.45}
        animationInTiming={duration}
        animationOutTiming={duration}
        backdropTransitionInTiming={duration}
        backdropTransitionOutTiming={duration}
        onBackdropPress={overlay.onRequestClose}
        onBackButtonPress={overlay.onRequestClose}
        onModalHide={() => store.getState().removeOverlay(overlay.id)}
        style={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: insets.top + SPACING.sm }]}>
          {overlay.content}
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'none' },
  modal: { margin: 0 },
  content: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
