import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { useTheme } from '@/shared/theme/use-theme';

const CLOSE_DRAG_DISTANCE = 80;

export type SheetPanelProps = PropsWithChildren<{
  label: string;
  header?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  onRequestClose: () => void;
}>;

/** The part of a sheet's bottom padding that only clears the home bar, and that the keyboard may therefore cover. */
export function getSheetBottomInset(insets: EdgeInsets): number {
  return Math.max(0, insets.bottom - SPACING.md);
}

/** The visible part of a sheet. Dragging its handle or header down asks to close it. */
export function SheetPanel({
  label,
  header,
  footer,
  contentStyle,
  onRequestClose,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const duration = useAnimationDuration();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onRequestClose);
      dragDistance.set(withTiming(0, { duration }));
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: SPACING.md + getSheetBottomInset(insets) },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          {header}
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        style={styles.scroll}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { borderColor: isOverflowing ? colors.divider : 'transparent' }]}>{footer}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
