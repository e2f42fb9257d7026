import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useSubmit } from './use-submit';

type TextPromptSheetProps = PropsWithChildren<{
  title: string;
  label: string;
  defaultValue?: string;
  placeholder?: string;
  lengthLimit: number;
  /** A rejection is shown beside the field and keeps the sheet open. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}>;

/** Asks for one line of text, such as a name. `children` appear below the field. */
export function TextPromptSheet({
  title,
  defaultValue = '',
  onSave,
  onClose,
  children,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const { submit, errorMessage, clearError } = useSubmit(async () => {
    await onSave(text);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={text !== defaultValue}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField
        {...fieldProps}
        autoFocus
        returnKeyType="done"
        defaultValue={defaultValue}
        error={errorMessage}
        onChangeText={(nextText) => {
          setText(nextText);
          clearError();
        }}
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
}
