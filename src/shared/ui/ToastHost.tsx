import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DARK_COLORS, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useStores } from '@/stores/stores-context';
import { useOverlayStore } from './overlay-store';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRunAction } from './use-run-action';

const MESSAGE_DURATION_MS = 3500;
const ERROR_OR_UNDO_DURATION_MS = 8000;
const TOAST_BACKGROUND = '#34373d';

/** Sits above the keyboard, the tab bar and the add button. Over a sheet it moves to the top, clear of its buttons. */
export function ToastHost({ isOverSheet }: { isOverSheet: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const { toast, dismissToast } = useStore(useStores().toastStore);
  const clearance = useStore(useOverlayStore(), (state) => state.toastClearance);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.undo || toast.isError ? ERROR_OR_UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, isError, undo } = toast;

  return (
    <View
      role="status"
      style={[
        styles.toast,
        isOverSheet ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + clearance + SPACING.sm },
      ]}
    >
      <Touchable accessibilityHint={t('common.close')} onPress={dismissToast} style={styles.message}>
        <Text style={isError ? styles.errorText : styles.messageText}>{message}</Text>
      </Touchable>
      {undo && (
        <Touchable
          onPress={() => {
            dismissToast();
            runAction(undo);
          }}
          style={styles.undo}
        >
          <Text variant="bodyStrong" isCompact style={styles.undoText}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: TOAST_BACKGROUND,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  messageText: { color: DARK_COLORS.text },
  errorText: { color: DARK_COLORS.danger },
  undo: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  undoText: { color: DARK_COLORS.accent },
});
