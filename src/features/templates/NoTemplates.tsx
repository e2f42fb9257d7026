import TemplatesIcon from '@material-symbols/svg-400/rounded/bookmarks.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/ui/EmptyState';

export function NoTemplates({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TemplatesIcon}
      title={t('templates.empty.title')}
      message={t('templates.empty.message')}
      action={{ label: t('templates.empty.action'), onPress: onCreate }}
    />
  );
}
