import type { Translation } from '@/shared/i18n/translation';

export const en = {
  title: 'Categories',
  add: 'Add category',
  new: 'New category',
  edit: 'Edit category',
  name: 'Name',
  namePlaceholder: 'Commute, Chores…',
  color: 'Color',
  colorLabel: 'Color {{number}}',
  footnote: 'Tap a category to rename it or change its color. Drag the handle to reorder.',
  reorder: 'Reorder {{name}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  delete: 'Delete category',
  deleted: 'Deleted “{{name}}”',
  last: 'Your only category can’t be deleted.',
  archive: {
    title: 'Archive “{{name}}” instead?',
    message:
      'A block, preset, template or goal uses this category. Archiving keeps it in your history and templates, hides it in the block editor and pauses its goals. You can restore it any time.',
    confirm: 'Archive',
  },
  archived: 'Archived “{{name}}”',
  archivedTitle: 'Archived',
  archivedFootnote: 'These stay in your history and charts. After restoring one, resume its goals in Goals.',
  restore: 'Restore',
  restored: 'Restored “{{name}}”',
} as const;

export const ja: Translation<typeof en> = {
  title: 'カテゴリ',
  add: 'カテゴリを追加',
  new: '新しいカテゴリ',
  edit: 'カテゴリを編集',
  name: '名前',
  namePlaceholder: '移動、家事、家族など',
  color: '色',
  colorLabel: '色{{number}}',
  footnote: 'タップで名前と色を変更、右端のドラッグで並べ替えができます。',
  reorder: '{{name}}を並べ替え',
  moveUp: '上へ移動',
  moveDown: '下へ移動',
  delete: 'カテゴリを削除',
  deleted: '「{{name}}」を削除しました',
  last: '最後のカテゴリは削除できません。',
  archive: {
    title: '「{{name}}」をアーカイブしますか？',
    message:
      '予定やテンプレートなどで使われているため、削除せずにアーカイブします。過去の記録とテンプレートには残り、入力画面では選べなくなります。目標は一時停止します。いつでも復元できます。',
    confirm: 'アーカイブする',
  },
  archived: '「{{name}}」をアーカイブしました',
  archivedTitle: 'アーカイブ済み',
  archivedFootnote: '過去の記録やグラフには表示されます。復元後、目標は目標画面から再開できます。',
  restore: '復元',
  restored: '「{{name}}」を復元しました',
};
