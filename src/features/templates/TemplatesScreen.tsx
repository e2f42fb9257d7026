import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import EmptyDayIcon from '@material-symbols/svg-400/rounded/circle.svg';
import PlannedDayIcon from '@material-symbols/svg-400/rounded/donut_large.svg';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useTemplates } from '@/shared/templates/use-templates';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { MenuSheet } from '@/shared/ui/MenuSheet';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { useLoadedBlocks } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { NoTemplates } from './NoTemplates';
import { TemplateCard } from './TemplateCard';
import { TemplateNameSheet } from './TemplateNameSheet';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { dayStore, sheetStore, templateStore } = useStores();
  const templates = useTemplates();
  const date = useStore(dayStore, (state) => state.selectedDate);
  const hasBlocks = useLoadedBlocks(date).length > 0;
  const [sheet, setSheet] = useState<'source' | 'name' | null>(null);

  const closeSheet = (): void => setSheet(null);
  const startCreating = (): void => setSheet(hasBlocks ? 'source' : 'name');
  const openTemplate = (templateId: string): void => navigation.navigate('TemplateDetail', { templateId });
  const sources = [
    {
      icon: PlannedDayIcon,
      label: t('templates.fromDay', { date: formatDate(date) }),
      onPress: () => sheetStore.getState().openSheet({ kind: 'saveTemplate', date }),
    },
    { icon: EmptyDayIcon, label: t('templates.fromNothing'), onPress: () => setSheet('name') },
  ];

  return (
    <Screen>
      <AppBar title={t('templates.title')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {templates.length === 0 && <NoTemplates onCreate={startCreating} />}
        {templates.map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            trailingIcon={ChevronRightIcon}
            onPress={() => openTemplate(template.id)}
          />
        ))}
      </ScreenScrollView>
      {templates.length > 0 && <FloatingAddButton label={t('templates.add')} onPress={startCreating} />}
      {sheet === 'source' && <MenuSheet title={t('templates.add')} items={sources} onClose={closeSheet} />}
      {sheet === 'name' && (
        <TemplateNameSheet
          title={t('templates.add')}
          onSave={async (name) => openTemplate(await templateStore.getState().createTemplate(name, []))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
