import ClearIcon from '@material-symbols/svg-400/rounded/cancel-fill.svg';
import SearchIcon from '@material-symbols/svg-400/rounded/search.svg';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PlainTextInput } from '@/shared/notes/PlainTextInput';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';

export function SearchField({
  hasText,
  onChange,
}: {
  hasText: boolean;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChange('');
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.field }]}>
      <Icon source={SearchIcon} size={20} color="textSecondary" />
      <PlainTextInput
        ref={inputRef}
        role="searchbox"
        label={t('memo.search.label')}
        placeholder={t('memo.search.label')}
        autoFocus
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon={ClearIcon}
          size={18}
          color="textSecondary"
          label={t('memo.search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
});
