import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTemplateEmpty, type Template } from '@/domain/template';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useCopyActions } from '@/shared/templates/use-copy-actions';
import { useTemplates } from '@/shared/templates/use-templates';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { NoTemplates } from './NoTemplates';
import { TemplateCard } from './TemplateCard';
import { useCopyFlow } from './use-copy-flow';

export function ApplyTemplateSheet({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const templates = useTemplates().filter((template) => !isTemplateEmpty(template));
  const { applyTemplate } = useCopyActions();
  const { startCopy, conflictSheet } = useCopyFlow(onClose);

  function selectTemplate(template: Template): void {
    startCopy({ contents: template.blocks, dates: [date], writeCopy: (target) => applyTemplate(template, target) });
  }

  function openTemplates(): void {
    onClose();
    navigation.navigate('Templates');
  }

  if (templates.length === 0) {
    return (
      <Sheet title={t('templates.apply.title')} onClose={onClose}>
        <NoTemplates onCreate={openTemplates} />
      </Sheet>
    );
  }

  return (
    <>
      <Sheet title={t('templates.apply.title')} onClose={onClose}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('templates.apply.hint', { date: formatDate(date) })}
        </Text>
        {templates.map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            trailingIcon={AddIcon}
            onPress={() => selectTemplate(template)}
          />
        ))}
        <TextButton label={t('templates.apply.manage')} onPress={openTemplates} />
      </Sheet>
      {conflictSheet}
    </>
  );
}
