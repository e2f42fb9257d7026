import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { EmptyState } from './EmptyState';

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Draws the loading and error states of a database query, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isError) {
    return (
      <EmptyState
        icon={ErrorIcon}
        title={t('common.errors.loadFailedTitle')}
        message={t('common.errors.loadFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.isPending) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} style={styles.spinner} />;
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxxl },
});
