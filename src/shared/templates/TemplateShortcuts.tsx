import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTemplateEmpty } from '@/domain/template';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { useExclusiveAction } from '@/shared/ui/use-exclusive-action';
import { useStores } from '@/stores/stores-context';
import { useCopyActions } from './use-copy-actions';
import { useTemplates } from './use-templates';

const MAX_CHIP_COUNT = 6;

/** One chip for each template, which applies it to `date`. `date` must have no blocks. */
export function TemplateShortcuts({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useStores().sheetStore.getState();
  const { applyTemplate } = useCopyActions();
  const runExclusively = useExclusiveAction();
  const templates = useTemplates().filter((template) => !isTemplateEmpty(template));

  return (
    <View style={styles.chips}>
      {templates.slice(0, MAX_CHIP_COUNT).map((template) => (
        <Chip
          key={template.id}
          label={template.name}
          onPress={() => runExclusively(() => applyTemplate(template, { dates: [date], replaced: [] }))}
        />
      ))}
      {templates.length > MAX_CHIP_COUNT && (
        <Chip label={t('templates.apply.more')} onPress={() => openSheet({ kind: 'applyTemplate', date })} />
      )}
      {templates.length === 0 && (
        <Chip label={t('templates.empty.action')} onPress={() => navigation.navigate('Templates')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
