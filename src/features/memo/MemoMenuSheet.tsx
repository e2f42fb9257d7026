import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { splitMemoTitle, type Memo } from '@/domain/memo';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { MenuSheet } from '@/shared/ui/MenuSheet';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useToday } from '@/stores/hooks';
import { useDeleteMemo } from './use-delete-memo';

export function MemoMenuSheet({ memo, onClose }: { memo: Memo; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const runAction = useRunAction();
  const deleteMemo = useDeleteMemo();
  const { requireAccess } = useFeatureAccess('memo');
  const deleteItem = {
    icon: DeleteIcon,
    label: t(memo.date === null ? 'memo.deleteMemo' : 'memo.deleteEntry'),
    isDestructive: true,
    onPress: () => requireAccess(() => runAction(() => deleteMemo(memo))),
  };

  return (
    <MenuSheet
      title={memo.date === null ? splitMemoTitle(memo.body).title : formatDateNear(memo.date, today)}
      items={[deleteItem]}
      onClose={onClose}
    />
  );
}
