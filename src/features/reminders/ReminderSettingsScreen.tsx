import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminder-settings';
import { PermissionBanner } from '@/shared/notifications/PermissionBanner';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { ReminderCard } from './ReminderCard';
import { ReminderEditorSheet } from './ReminderEditorSheet';

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [editedKind, setEditedKind] = useState<ReminderKind | null>(null);

  return (
    <Screen>
      <AppBar title={t('reminders.title')} leading={<BackButton />} />
      <ScreenScrollView>
        <PermissionBanner ignoresBlockSwitch />
        {REMINDER_KINDS.map((kind) => (
          <ReminderCard key={kind} kind={kind} onEdit={() => setEditedKind(kind)} />
        ))}
      </ScreenScrollView>
      {editedKind && <ReminderEditorSheet kind={editedKind} onClose={() => setEditedKind(null)} />}
    </Screen>
  );
}
