import TemplatesIcon from '@material-symbols/svg-400/rounded/bookmarks.svg';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '@/domain/template';
import type { RootParamList } from '@/shared/navigation/routes';
import { useTemplates } from '@/shared/templates/use-templates';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useStores } from '@/stores/stores-context';
import { TemplateDetail } from './TemplateDetail';

export function TemplateDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templateId } = useRoute<RouteProp<RootParamList, 'TemplateDetail'>>().params;
  const { templateStore } = useStores();
  const runUndoableAction = useUndoableAction();
  // Keeps the content on screen from the deletion until the screen has closed.
  const [deletedTemplate, setDeletedTemplate] = useState<Template>();
  const template = useTemplates().find(({ id }) => id === templateId) ?? deletedTemplate;

  function deleteTemplate(deleted: Template): void {
    setDeletedTemplate(deleted);
    runUndoableAction(t('templates.deleted', { name: deleted.name }), async () => {
      const undo = await templateStore.getState().deleteTemplate(deleted.id);
      navigation.goBack();
      return undo;
    });
  }

  if (template) {
    return <TemplateDetail template={template} onDelete={() => deleteTemplate(template)} />;
  }
  return (
    <Screen>
      <AppBar title={t('templates.title')} leading={<BackButton />} />
      <EmptyState icon={TemplatesIcon} title={t('templates.missing.title')} message={t('templates.missing.message')} />
    </Screen>
  );
}
