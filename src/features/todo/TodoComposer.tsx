import SubmitIcon from '@material-symbols/svg-400/rounded/arrow_circle_up-fill.svg';
import UncheckedIcon from '@material-symbols/svg-400/rounded/circle.svg';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { countCodePoints, MAX_TODO_LENGTH, normalizeLine } from '@/domain/text';
import { getErrorMessage } from '@/shared/i18n/error-message';
import { PlainTextInput } from '@/shared/notes/PlainTextInput';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useStores } from '@/stores/stores-context';
import { MARKER_SIZE, rowLayout } from './row-layout';

type TodoComposerProps = {
  groupId: string;
  date: string | null;
  /** Holds the typed text, which outlives this row when the list unmounts it or another group takes the composer. */
  textRef: RefObject<string>;
  onClose: () => void;
};

/** Adds one ToDo after another without closing the keyboard. */
export function TodoComposer({ groupId, date, textRef, onClose }: TodoComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { todoStore, services } = useStores();
  const { requireAccess } = useFeatureAccess('todo');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(textRef.current);
  const [failure, setFailure] = useState<{ count: number; message: string | null }>({ count: 0, message: null });
  const length = countCodePoints(normalizeLine(text));
  const isTooLong = length > MAX_TODO_LENGTH;
  const errorMessage = isTooLong ? t('common.errors.textTooLong', { maxLength: MAX_TODO_LENGTH }) : failure.message;

  useAnnouncement(errorMessage);

  function changeText(nextText: string): void {
    textRef.current = nextText;
    setText(nextText);
  }

  // The input clears before the write, so that the next ToDo can be typed at once. A failure puts the text back.
  async function addTodo(): Promise<void> {
    const submittedText = textRef.current;
    inputRef.current?.clear();
    changeText('');
    try {
      await todoStore.getState().addTodo({ groupId, date, text: submittedText });
      setFailure(({ count }) => ({ count, message: null }));
      services.haptics.trigger('success');
    } catch (error) {
      changeText(`${submittedText} ${textRef.current}`.trim());
      setFailure(({ count }) => ({ count: count + 1, message: getErrorMessage(error, t) }));
      services.haptics.trigger('error');
    }
  }

  function submit(): void {
    if (textRef.current.trim() === '') onClose();
    else if (!isTooLong) requireAccess(() => void addTodo());
  }

  return (
    <View style={{ backgroundColor: colors.field }}>
      <View style={rowLayout.row}>
        <View style={rowLayout.marker}>
          <Icon source={UncheckedIcon} size={MARKER_SIZE} color="textDisabled" />
        </View>
        <PlainTextInput
          key={failure.count}
          ref={inputRef}
          label={t('todo.newTitle')}
          placeholder={t('todo.placeholder')}
          defaultValue={text}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={changeText}
          onSubmitEditing={submit}
          onBlur={() => textRef.current.trim() === '' && onClose()}
          style={styles.input}
        />
        <View style={styles.trailing}>
          <Text variant="microRegular" color={isTooLong ? 'danger' : 'textSecondary'} isTabular isCompact>
            {length}/{MAX_TODO_LENGTH}
          </Text>
          <IconButton
            icon={SubmitIcon}
            size={28}
            color="accent"
            label={t('common.add')}
            isDisabled={length === 0 || isTooLong}
            onPress={submit}
          />
        </View>
      </View>
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 15 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  error: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
