import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import type { AiCommentState } from './use-ai-comment';

export function AiHeader({ title, state }: { title: string; state: AiCommentState }): ReactElement {
  const { t } = useTranslation();
  const { comment, availability, isGenerating, requestComment } = state;

  return (
    <View style={styles.header}>
      <Icon source={WandIcon} size={20} color="accent" />
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {comment && (
        <TextButton
          label={t('ai.regenerate')}
          variant="captionStrong"
          isDisabled={isGenerating || availability === 'noData'}
          onPress={requestComment}
        />
      )}
      {!comment && availability === 'locked' && <Badge label={t('common.premium')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
