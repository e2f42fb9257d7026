import ApplyIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import DuplicateIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import RenameIcon from '@material-symbols/svg-400/rounded/edit.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_vert.svg';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isTemplateEmpty, type Template } from '@/domain/template';
import { useCopyActions } from '@/shared/templates/use-copy-actions';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Button, BUTTON_HEIGHT } from '@/shared/ui/Button';
import { Divider } from '@/shared/ui/Divider';
import { IconButton } from '@/shared/ui/IconButton';
import { MenuSheet } from '@/shared/ui/MenuSheet';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { useToastClearance } from '@/shared/ui/use-toast-clearance';
import { useStores } from '@/stores/stores-context';
import { DefaultTodoList } from './DefaultTodoList';
import { TargetDatesSheet } from './TargetDatesSheet';
import { TemplateNameSheet } from './TemplateNameSheet';
import { TemplateSchedule } from './TemplateSchedule';
import { UsageCalendar } from './UsageCalendar';

export function TemplateDetail({ template, onDelete }: { template: Template; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  useToastClearance(BUTTON_HEIGHT + 2 * SPACING.sm);
  const navigation = useNavigation();
  const { templateStore } = useStores();
  const { applyTemplate } = useCopyActions();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'duplicate' | 'apply' | null>(null);

  const closeSheet = (): void => setSheet(null);
  const menuItems = [
    { icon: RenameIcon, label: t('common.rename'), onPress: () => setSheet('rename') },
    { icon: DuplicateIcon, label: t('templates.duplicate'), onPress: () => setSheet('duplicate') },
    { icon: DeleteIcon, label: t('templates.delete'), onPress: onDelete, isDestructive: true },
  ];

  async function openDuplicate(name: string): Promise<void> {
    const templateId = await templateStore.getState().duplicateTemplate(template.id, name);
    navigation.dispatch(StackActions.replace('TemplateDetail', { templateId }));
  }

  return (
    <Screen>
      <AppBar
        title={template.name}
        leading={<BackButton />}
        trailing={<IconButton icon={MoreIcon} label={t('common.more')} onPress={() => setSheet('menu')} />}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TemplateSchedule template={template} />
        <DefaultTodoList template={template} />
        <UsageCalendar templateId={template.id} />
      </ScreenScrollView>
      <Divider />
      <Button
        icon={ApplyIcon}
        label={t('templates.apply.action')}
        isDisabled={isTemplateEmpty(template)}
        onPress={() => setSheet('apply')}
        style={styles.applyButton}
      />
      {sheet === 'menu' && <MenuSheet title={template.name} items={menuItems} onClose={closeSheet} />}
      {sheet === 'rename' && (
        <TemplateNameSheet
          title={t('common.rename')}
          defaultValue={template.name}
          onSave={(name) => templateStore.getState().renameTemplate(template.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'duplicate' && (
        <TemplateNameSheet
          title={t('templates.duplicate')}
          defaultValue={t('templates.duplicateName', { name: template.name })}
          onSave={openDuplicate}
          onClose={closeSheet}
        />
      )}
      {sheet === 'apply' && (
        <TargetDatesSheet
          title={template.name}
          contents={template.blocks}
          getSubmitLabel={(count) => t('templates.apply.submit', { count })}
          writeCopy={(target) => applyTemplate(template, target)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  applyButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
