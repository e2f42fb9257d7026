import { memo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BACKDROP_COLOR, SPACING } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { createOverlayStore, OverlayContext, useOverlayStore, type Overlay } from './overlay-store';
import { getSheetBottomInset } from './SheetPanel';
import { ToastHost } from './ToastHost';

/**
 * Draws sheets and toasts above `children`, in the app's own window. Native modals would need a gesture root each,
 * hide toasts, and fail on iOS when one opens while another is on screen.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  const insets = useSafeAreaInsets();
  const overlays = useStore(store, (state) => state.overlays);
  const topOverlay = overlays.filter((overlay) => overlay.isVisible).at(-1);

  return (
    <OverlayContext value={store}>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {/* Always mounted, because it learns of the keyboard only from events, and a sheet can open while it is up. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-getSheetBottomInset(insets)}
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <View style={[styles.fill, styles.passThrough]}>
          {overlays.map((overlay) => (
            <OverlayModal key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
          ))}
          <ToastHost isOverSheet={topOverlay !== undefined} />
        </View>
      </KeyboardAvoidingView>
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
        // The default backdrop is an unlabelled screen-reader stop.
        customBackdrop={
          <Pressable accessible={false} tabIndex={-1} onPress={overlay.onRequestClose} style={styles.backdrop} />
        }
        onBackButtonPress={overlay.onRequestClose}
        onModalHide={() => store.getState().removeOverlay(overlay.id)}
        style={styles.modal}
      >
        <View style={[styles.content, styles.passThrough, { paddingTop: insets.top + SPACING.sm }]}>
          {overlay.content}
        </View>
      </Modal>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  leaving: { pointerEvents: 'none' },
  modal: { margin: 0 },
  content: { flex: 1, justifyContent: 'flex-end' },
});
