import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import { useMemo, type ReactElement } from 'react';
import { NewerDatabaseError } from '@/database/migrate';
import type { Language } from '@/domain/language';
import { createI18n } from '@/shared/i18n/create-i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

type StartupErrorScreenProps = { error: unknown; language: Language; onRetry: () => void };

export function StartupErrorScreen({ error, language, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useMemo(() => createI18n(language), [language]);
  const isNewerDatabase = error instanceof NewerDatabaseError;

  return (
    <Screen>
      <EmptyState
        icon={ErrorIcon}
        title={t('common.errors.startupTitle')}
        message={t(isNewerDatabase ? 'common.errors.newerDatabaseMessage' : 'common.errors.startupMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
