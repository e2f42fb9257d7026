import { useCallback, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from './Button';
import { useOverlayStore } from './overlay-store';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Returns a function that asks in a sheet, and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const id = useId();
  const overlayStore = useOverlayStore();

  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) =>
      new Promise((resolve) => {
        function answer(isConfirmed: boolean): void {
          overlayStore.getState().hideOverlay(id);
          resolve(isConfirmed);
        }
        const cancel = (): void => answer(false);
        const footer = (
          <>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
            <Button label={cancelLabel} variant="neutral" onPress={cancel} />
          </>
        );
        const content = (
          <SheetPanel label={title} footer={footer} contentStyle={styles.content} onRequestClose={cancel}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </SheetPanel>
        );
        Keyboard.dismiss();
        overlayStore.getState().showOverlay({ id, content, onRequestClose: cancel });
      }),
    [t, id, overlayStore],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
