import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { TextPromptSheet } from '@/shared/ui/TextPromptSheet';

type TemplateNameSheetProps = Omit<ComponentProps<typeof TextPromptSheet>, 'label' | 'placeholder' | 'lengthLimit'>;

export function TemplateNameSheet(props: TemplateNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...props}
      label={t('templates.name')}
      placeholder={t('templates.namePlaceholder')}
      lengthLimit={MAX_NAME_LENGTH}
    />
  );
}
