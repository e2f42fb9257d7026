import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = { icon: IconSource; label: string; onPress: () => void; isDestructive?: boolean };

type MenuSheetProps = { title: string; items: readonly MenuItem[]; onClose: () => void };

/** Closes itself before it runs the chosen item. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} closeLabel={t('common.close')} onClose={onClose} contentStyle={styles.content}>
      {items.map(({ icon, label, onPress, isDestructive }) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          color={isDestructive ? 'danger' : 'text'}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: SPACING.xs },
});
