import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { NOTIFY_OFFSETS, type NotifyOffset } from '@/domain/block';
import { PermissionBanner } from '@/shared/notifications/PermissionBanner';
import { ListRow } from '@/shared/ui/ListRow';
import { OptionSheet } from '@/shared/ui/OptionSheet';

type NotifyOffsetRowProps = {
  value: NotifyOffset | null;
  onChange: (value: NotifyOffset | null) => void;
  style?: StyleProp<ViewStyle>;
};

export function NotifyOffsetRow({ value, onChange, style }: NotifyOffsetRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getLabel(offset: NotifyOffset | null): string {
    if (offset === null) return t('common.notifyOffset.none');
    return offset === 0 ? t('common.notifyOffset.atStart') : t('common.notifyOffset.before', { minutes: offset });
  }

  return (
    <>
      <ListRow
        title={t('common.notifyOffset.title')}
        value={getLabel(value)}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('common.notifyOffset.title')}
          options={[null, ...NOTIFY_OFFSETS].map((offset) => ({ value: offset, label: getLabel(offset) }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        >
          <PermissionBanner />
        </OptionSheet>
      )}
    </>
  );
}
