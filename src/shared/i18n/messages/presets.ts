import type { Translation } from '@/shared/i18n/translation';

export const en = {
  title: 'Presets',
  add: 'New preset',
  edit: 'Edit preset',
  note: 'Presets appear at the top of the block editor. One tap fills in the title, category, duration and notification.',
  archived: 'Hidden while its category is archived',
  notifiesAtStart: 'Notifies at start',
  notifiesBefore: 'Notifies {{minutes}} min before',
  empty: {
    title: 'No presets yet',
    message: 'Save the blocks that you add often, and fill in the editor with one tap.',
    action: 'Add a preset',
  },
} as const;

export const ja: Translation<typeof en> = {
  title: 'プリセット',
  add: 'プリセットを追加',
  edit: 'プリセットを編集',
  note: 'プリセットは予定の入力画面の上部に表示されます。タップするだけで、タイトル・カテゴリ・長さ・通知が入ります。',
  archived: 'カテゴリがアーカイブ中のため非表示',
  notifiesAtStart: '開始時に通知',
  notifiesBefore: '{{minutes}}分前に通知',
  empty: {
    title: 'プリセットはまだありません',
    message: 'よく使う予定を登録しておくと、\nワンタップで入力できます。',
    action: 'プリセットを追加',
  },
};
