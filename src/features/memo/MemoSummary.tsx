import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateString } from '@/domain/calendar-date';
import { splitMemoTitle, type LatestMemo } from '@/domain/memo';
import { findExcerpt, type SearchTerm } from '@/domain/text-search';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Badge } from '@/shared/ui/Badge';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';

/** The two lines of a `MemoRow`: a title and a preview, which is the matching passage when there are search `terms`. */
export function MemoSummary({ memo, terms }: { memo: LatestMemo; terms: readonly SearchTerm[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const { title, rest } = splitMemoTitle(memo.body);
  const excerpt = findExcerpt(memo.body, terms);

  return (
    <>
      <View style={styles.titleLine}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {memo.date === null ? title : formatDateNear(memo.date, today)}
        </Text>
        {memo.isDraft && <Badge label={t('memo.draft')} />}
        <Text variant="caption" color="textSecondary" isCompact style={styles.detail}>
          {memo.date === null ? formatDateNear(toDateString(new Date(memo.updatedAt)), today) : t('memo.journal')}
        </Text>
      </View>
      {(excerpt || rest !== '') && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {excerpt ? (
            <>
              {excerpt.before}
              <Text variant="captionStrong" style={{ backgroundColor: colors.accentSubtle }}>
                {excerpt.match}
              </Text>
              {excerpt.after}
            </>
          ) : (
            rest
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  detail: { flexShrink: 0 },
});
