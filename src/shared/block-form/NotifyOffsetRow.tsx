import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { NOTIFY_OFFSETS, type NotifyOffset } from '@/domain/block';
import { PermissionBanner } from '@/shared/notifications/PermissionBanner';
import { ListRow } from '@/shared/ui/ListRow';
import { OptionSheet } from '@/shared/ui/OptionSheet';
import { getNotifyOffsetLabel } from './notify-offset-label';

type NotifyOffsetRowProps = {
  value: NotifyOffset | null;
  onChange: (value: NotifyOffset | null) => void;
  style?: StyleProp<ViewStyle>;
};

export function NotifyOffsetRow({ value, onChange, style }: NotifyOffsetRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('common.notifyOffset.title')}
        value={getNotifyOffsetLabel(value, t)}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('common.notifyOffset.title')}
          options={[null, ...NOTIFY_OFFSETS].map((offset) => ({
            value: offset,
            label: getNotifyOffsetLabel(offset, t),
          }))}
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
