import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AI_REPORT_REASONS, type AiComment, type AiReportReason } from '@/domain/ai-comment';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import { useTheme } from '@/shared/theme/use-theme';
import { Banner } from '@/shared/ui/Banner';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { useStores } from '@/stores/stores-context';

/** A successful report deletes `comment`, which unmounts this sheet with it. */
export function AiReportSheet({ comment, onClose }: { comment: AiComment; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { aiStore, toastStore } = useStores();
  const report = useMutation({
    mutationFn: (reason: AiReportReason) => aiStore.getState().reportComment(comment, reason),
    onSuccess: () => toastStore.getState().showToast({ message: t('ai.report.sent') }),
  });

  return (
    <Sheet title={t('ai.report.sheetTitle')} onClose={onClose}>
      {report.error && <Banner isError message={getRequestErrorMessage(report.error, t)} />}
      <RowGroup footnote={t('ai.report.explanation')}>
        {AI_REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`ai.report.reasons.${reason}`)}
            disabled={report.isPending}
            trailing={
              report.isPending && report.variables === reason && <ActivityIndicator color={colors.accent} aria-hidden />
            }
            onPress={() => report.mutate(reason)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
