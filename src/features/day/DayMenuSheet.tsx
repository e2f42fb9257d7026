import PresetsIcon from '@material-symbols/svg-400/rounded/bolt.svg';
import SaveIcon from '@material-symbols/svg-400/rounded/bookmark_add.svg';
import TemplatesIcon from '@material-symbols/svg-400/rounded/bookmarks.svg';
import CopyIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import ClearIcon from '@material-symbols/svg-400/rounded/delete_sweep.svg';
import ApplyIcon from '@material-symbols/svg-400/rounded/donut_large.svg';
import SettingsIcon from '@material-symbols/svg-400/rounded/settings.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MenuSheet } from '@/shared/ui/MenuSheet';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useLoadedBlocks } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

export function DayMenuSheet({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { dayStore, sheetStore } = useStores();
  const { openSheet } = sheetStore.getState();
  const runUndoableAction = useUndoableAction();
  const blocks = useLoadedBlocks(date);

  function clearDay(): void {
    runUndoableAction(t('day.cleared', { date: formatDate(date) }), () => dayStore.getState().deleteBlocks(blocks));
  }

  const itemsForPlannedDay = [
    { icon: SaveIcon, label: t('day.saveTemplate'), onPress: () => openSheet({ kind: 'saveTemplate', date }) },
    { icon: CopyIcon, label: t('day.copyDay'), onPress: () => openSheet({ kind: 'copyDay', date }) },
    { icon: ClearIcon, label: t('day.clearDay'), onPress: clearDay, isDestructive: true },
  ];
  const items = [
    { icon: ApplyIcon, label: t('day.applyTemplate'), onPress: () => openSheet({ kind: 'applyTemplate', date }) },
    ...(blocks.length > 0 ? itemsForPlannedDay : []),
    { icon: TemplatesIcon, label: t('day.templates'), onPress: () => navigation.navigate('Templates') },
    { icon: PresetsIcon, label: t('day.presets'), onPress: () => navigation.navigate('Presets') },
    { icon: SettingsIcon, label: t('day.settings'), onPress: () => navigation.navigate('Settings') },
  ];

  return <MenuSheet title={formatDate(date)} items={items} onClose={onClose} />;
}
