import { useCallback, useEffect, type RefObject } from 'react';
import { Keyboard, type FlatList } from 'react-native';

/**
 * Scrolls the composer's header to the top while the keyboard is open, so that the field and the new ToDos below it
 * are visible. `composerIndex` is -1 without a composer. Returns the list's `onLayout` handler: on Android the list
 * shrinks only after `keyboardDidShow`, and cannot scroll far enough until then.
 */
export function useComposerScroll(listRef: RefObject<FlatList<string> | null>, composerIndex: number): () => void {
  const scrollToComposer = useCallback(() => {
    if (composerIndex > 0 && Keyboard.isVisible()) listRef.current?.scrollToIndex({ index: composerIndex - 1 });
  }, [listRef, composerIndex]);

  useEffect(() => {
    // No keyboard event fires when the composer moves to another group.
    scrollToComposer();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToComposer);
    return () => subscription.remove();
  }, [scrollToComposer]);

  return scrollToComposer;
}
