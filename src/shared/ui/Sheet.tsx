import { useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { useStores } from '@/stores/stores-context';
import { AppBar } from './AppBar';
import { useOverlayStore } from './overlay-store';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { TextButton } from './TextButton';
import { useConfirmDiscard } from './use-confirm';

type SheetProps = Pick<SheetPanelProps, 'children' | 'footer' | 'header' | 'contentStyle'> & {
  /** Shown in the default header, and announced in any case. */
  title: string;
  onClose: () => void;
  /** Makes every way of closing ask first. */
  hasUnsavedChanges?: boolean;
  /** The default header's leading button; "Cancel" unless given. */
  closeLabel?: string;
  headerTrailing?: ReactNode;
};

/**
 * A bottom sheet that is open while mounted, and animates out after it unmounts. `children` render in the
 * `OverlayHost`, so they see the app's providers but not those between it and this component, such as the route.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges,
  closeLabel,
  header,
  headerTrailing,
  ...panelProps
}: SheetProps): null {
  const { t } = useTranslation();
  const id = useId();
  const overlayStore = useOverlayStore();
  const { toastStore } = useStores();
  const confirmDiscard = useConfirmDiscard();

  async function closeIfConfirmed(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  const onRequestClose = (): void => void closeIfConfirmed();

  const closeButton = (
    <TextButton
      label={closeLabel ?? t('common.cancel')}
      variant="body"
      color="textSecondary"
      onPress={onRequestClose}
      style={styles.closeButton}
    />
  );
  const content = (
    <SheetPanel
      label={title}
      header={header ?? <AppBar title={title} leading={closeButton} trailing={headerTrailing} />}
      onRequestClose={onRequestClose}
      {...panelProps}
    />
  );

  useLayoutEffect(() => overlayStore.getState().showOverlay({ id, content, onRequestClose, hasUnsavedChanges }));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the header, and its Undo could overwrite what the user is about to save.
    toastStore.getState().dismissToast();
    return () => {
      Keyboard.dismiss();
      overlayStore.getState().hideOverlay(id);
    };
  }, [overlayStore, toastStore, id]);

  return null;
}

const styles = StyleSheet.create({
  closeButton: { paddingLeft: SPACING.md },
});
